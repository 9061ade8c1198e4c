import type {CorrectionInput} from '@village/contract/upkeep/correction';

import type {PersonId} from './people';

interface AboutEntry {
  by: PersonId;
  entry: string;
}

export const PUBLISHER_REQUESTS: (AboutEntry & {
  message: string;
  approved: boolean;
})[] = [
  {
    by: 'baker',
    entry: 'Boulangerie du Moulin',
    message: 'Je suis le boulanger, je voudrais publier mes offres.',
    approved: true,
  },
  {
    by: 'president',
    entry: 'Judo club de Valmoulin',
    message: 'Je préside le club depuis septembre.',
    approved: true,
  },
  {
    by: 'chloe',
    entry: 'Salon Chloé Coiffure',
    message:
      'Bonjour, c’est mon salon. J’aimerais tenir mes horaires à jour moi-même.',
    approved: false,
  },
];

export const CORRECTIONS: (AboutEntry & CorrectionInput)[] = [
  {
    by: 'bernard',
    entry: 'Déchèterie',
    changes: {hours: 'Mo,We,Fr,Sa 09:00-12:00,14:00-17:00; PH off'},
    note: 'Elle ouvre aussi le vendredi, c’est affiché au portail.',
  },
  {
    by: 'lucie',
    entry: 'Pizza Nino',
    changes: {phone: '06 39 98 00 10'},
    note: 'Il prend les commandes sur son portable.',
  },
];
