import type {PollInput} from '@village/contract/polls/poll';

import {instantIn} from '../../e2e/support/days';
import type {PersonId} from './people';

interface DemoPoll extends Omit<PollInput, 'options'> {
  answers: {label: string; voters: PersonId[]}[];
}

export const POLLS: DemoPoll[] = [
  {
    question: 'Quel jour pour le marché du soir ?',
    opensAt: instantIn(-40),
    closesAt: instantIn(-12),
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
    opensAt: instantIn(-4),
    closesAt: instantIn(17),
    answers: [
      {label: 'Une aire de jeux', voters: ['chloe', 'karim', 'lucie', 'hugo']},
      {label: 'Un verger partagé', voters: ['ines', 'odette', 'paul']},
      {label: 'Un parcours de santé', voters: ['bernard']},
    ],
  },
];
