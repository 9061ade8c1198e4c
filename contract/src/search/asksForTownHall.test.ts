import {expect, it} from 'vitest';

import {asksForTownHall} from './asksForTownHall';

it.each(['mairie', 'la Mairie', 'mair', 'acte de naissance', 'town hall'])(
  '“%s” asks for the town hall',
  query => expect(asksForTownHall(query)).toBe(true),
);

it.each(['', 'pa', 'pain', 'pharmacie', 'marché', 'maison', 'électricien'])(
  '“%s” does not',
  query => expect(asksForTownHall(query)).toBe(false),
);
