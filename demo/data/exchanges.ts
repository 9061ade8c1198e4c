import type {ListedReason} from '@village/contract/moderation/reasons';
import type {PostType} from '@village/contract/posts/post';

import {DUBIOUS_AD} from './classifieds';
import {FOUND_CAT} from './lostFound';
import type {PersonId} from './people';

interface AboutPost {
  itemType: PostType;
  /** Its title. */
  post: string;
}

type Line = [author: PersonId, body: string];

export const CONVERSATIONS: (AboutPost & {messages: [Line, ...Line[]]})[] = [
  {
    itemType: 'lostfound',
    post: FOUND_CAT,
    messages: [
      [
        'camille',
        'Bonjour, je crois que c’est ma Noisette ! A-t-elle une petite entaille à l’oreille ?',
      ],
      [
        'paul',
        'Bonjour, oui, à l’oreille gauche. Elle va bien, je lui ai laissé de l’eau et des croquettes.',
      ],
      ['camille', 'Quel soulagement ! Je peux passer ce soir avec sa caisse ?'],
      [
        'paul',
        'Bien sûr, à partir de 18 h. C’est la ferme juste après le gué.',
      ],
    ],
  },
  {
    itemType: 'classified',
    post: 'Fauteuil en velours vert',
    messages: [['lucie', 'Bonjour, le fauteuil est-il toujours disponible ?']],
  },
];

export const ABUSE_REPORTS: (AboutPost & {
  by: PersonId;
  reason: ListedReason;
})[] = [
  {by: 'hugo', itemType: 'classified', post: DUBIOUS_AD, reason: 'scam'},
  {by: 'odette', itemType: 'classified', post: DUBIOUS_AD, reason: 'scam'},
];
