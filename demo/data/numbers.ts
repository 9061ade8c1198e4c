import type {
  NUMBER_GROUPS,
  NumberInput,
} from '@village/contract/numbers/number';

import {dayIn} from '../../e2e/support/days';

type DemoNumber = Partial<NumberInput> &
  Pick<NumberInput, 'label' | 'phone'> & {group: keyof typeof NUMBER_GROUPS};

export const NUMBERS: DemoNumber[] = [
  {
    group: 'health',
    label: 'Pharmacie de garde',
    phone: '02 61 91 10 02',
    note: 'Pharmacie des Saules, à Pont-des-Saules',
    validFrom: `${dayIn(-2)}T08:00:00Z`,
    validTo: `${dayIn(5)}T08:00:00Z`,
  },
  {
    group: 'health',
    label: 'Maison de santé',
    phone: '02 61 91 00 21',
    note: '7 rue des Écoles',
  },
  {group: 'health', label: 'Vétérinaire', phone: '02 61 91 00 25'},
  {group: 'town hall', label: 'Accueil de la mairie', phone: '02 61 91 00 00'},
  {
    group: 'town hall',
    label: 'Élu d’astreinte',
    phone: '06 39 98 00 90',
    note: 'Le soir et le week-end, en cas d’urgence',
  },
  {group: 'town hall', label: 'Cantine et garderie', phone: '02 61 91 00 91'},
  {
    group: 'utilities',
    label: 'Service des eaux',
    phone: '02 61 91 00 92',
    note: 'Fuites et coupures, jour et nuit',
  },
  {group: 'utilities', label: 'Fourrière animale', phone: '02 61 91 00 93'},
];
