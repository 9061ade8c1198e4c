import type {Colour} from '@village/contract/lostfound/details';
import {entries, type Entry} from './meaning';

const colours = (table: Partial<Record<Colour, string>>) =>
  entries<Colour>(table, colour => ({colour}));

const COMMON = colours({
  black: 'noir, noiraud, ebene, black',
  white: 'blanc, blanche, ivoire, white',
  grey: 'gris, grisatre, anthracite, cendre, gris souris, gris bleu, bleu gris, grey, gray',
  brown: 'marron, brun, chocolat, noisette, chatain, cognac, brown',
  beige:
    'beige, creme, sable, ecru, blond, champagne, taupe, blanc casse, cream',
  red: 'rouge, bordeaux, grenat, red, burgundy',
  yellow: 'jaune, moutarde, yellow',
  green: 'vert, kaki, green',
  blue: 'bleu, marine, turquoise, bleu ciel, blue, navy',
  purple: 'violet, mauve, lilas, prune, parme, purple',
  pink: 'rose, fuchsia, fushia, pink',
});

export const COAT_COLOURS: Entry[] = [
  ...COMMON,
  ...colours({
    ginger: `roux, rousse, rouquin, orange, fauve, caramel, abricot, feu, alezan, cannelle,
      ginger, tan`,
    beige: 'dore, miel, isabelle',
    brown: 'bai, foie',
    grey: 'argente, merle, bleu merle, chartreux, silver',
    tabby: 'tigre, raye, rayure, zebre, marbre, bringe, tabby, striped, stripe',
    tortoiseshell: 'ecaille, ecaille tortue, tortie, tortoiseshell',
    tricolour:
      'tricolore, trois couleur, 3 couleur, calico, tricolor, tricolour',
  }),
  [
    'caramel, noisette, chocolat, cannelle, miel, prune, abricot, isabelle, rose, ginger, marine',
    {nameLike: true},
  ],
];

export const OBJECT_COLOURS: Entry[] = [
  ...COMMON,
  ...colours({
    brown: 'camel, caramel, fauve, ecaille, ecaille tortue, roux, tan',
    orange: 'orange, corail',
    gold: 'dore, en or, plaque or, or jaune, or rose, or, gold, golden',
    silver: 'argente, en argent, or blanc, or gris, chrome, argent, silver',
  }),
  ['or, argent', {metal: true}],
];
