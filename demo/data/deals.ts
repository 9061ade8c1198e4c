import type {DealInput} from '@village/contract/deals/deal';

import {dayIn} from '../../e2e/support/days';

export const DEALS: (Omit<DealInput, 'entryId'> & {entry: string})[] = [
  {
    entry: 'Boulangerie du Moulin',
    title: 'Le cinquième croissant offert',
    conditions: 'Du mardi au vendredi, une fois par jour et par foyer.',
    code: 'CROISSANT',
    validFrom: dayIn(-3),
    validTo: dayIn(11),
  },
  {
    entry: 'Auberge de la Roue',
    title: 'Le dessert offert le midi',
    conditions: 'Pour tout menu du jour, sur réservation.',
    code: 'ROUE',
    validFrom: dayIn(-6),
    validTo: dayIn(24),
  },
  {
    entry: 'Atelier Petit Braquet',
    title: '20 % de remise sur la révision',
    conditions: 'Freins, vitesses et pneus. Pièces non comprises.',
    code: 'BRAQUET20',
    validFrom: dayIn(-1),
    validTo: dayIn(30),
  },
  {
    entry: 'Fleurs de Saison',
    title: 'Une rose en plus dans le bouquet',
    conditions: 'Dès 15 € d’achat, en montrant cette offre.',
    code: null,
    validFrom: dayIn(0),
    validTo: dayIn(14),
  },
];
