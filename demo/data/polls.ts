import type {PollInput} from '@village/contract/polls/poll';

import {dayIn} from '../../e2e/support/days';
import type {PersonId} from './people';

interface DemoPoll extends Omit<PollInput, 'options'> {
  answers: {label: string; voters: PersonId[]}[];
}

export const POLLS: DemoPoll[] = [
  {
    question: 'Quel jour pour le marché du soir ?',
    opensAt: `${dayIn(-40)}T08:00:00Z`,
    closesAt: `${dayIn(-12)}T18:00:00Z`,
    answers: [
      {label: 'Le mercredi', voters: ['odette', 'president']},
      {label: 'Le jeudi', voters: ['bernard', 'paul', 'ines']},
      {
        label: 'Le vendredi',
        voters: ['camille', 'baker', 'chloe', 'hugo', 'karim', 'lucie'],
      },
    ],
  },
  {
    question: 'Que faire du pré derrière le lavoir ?',
    opensAt: `${dayIn(-4)}T08:00:00Z`,
    closesAt: `${dayIn(17)}T18:00:00Z`,
    answers: [
      {label: 'Une aire de jeux', voters: ['chloe', 'karim', 'lucie', 'hugo']},
      {label: 'Un verger partagé', voters: ['ines', 'odette', 'paul']},
      {label: 'Un parcours de santé', voters: ['bernard']},
    ],
  },
];
