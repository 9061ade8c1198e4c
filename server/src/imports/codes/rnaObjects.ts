import type {CategoryId} from '@village/contract/directory/categories';

import {byCode, byLongestStart} from './byCode';

/** The RNA's object codes: three digits for a theme, six for a subject. */
const RNA_OBJECTS = byCode({
  'local-life': '001 002 003 004 009 014 032 034',
  culture: '005 006 016 009007',
  music: '006030',
  dance: '006040 006045 011045',
  theatre: '006070 006115',
  arts: '006020 006025 006090',
  games: '007',
  festivities: '007040 009030 009035 009045 009050',
  animals: '007045 007050 017300',
  seniors: '009040 021015 021020',
  youth: '007080 009005 009015 009020 009025 018005 019005 021005',
  heritage: '010',
  sport: '011',
  football: '011075',
  'team-sport': '011065 011070 011080 011085 011090',
  'racket-sport': '011030 011165 011170',
  'martial-arts': '011060 011140 011145 011150',
  fitness: '007085 011105 011110 011120',
  hiking: '011115',
  boules: '011035',
  'hunting-fishing': '013',
  parents: '015 002010',
  'health-club': '017 018',
  solidarity: '019 020 021 014035',
  economy: '022 023 030',
  environment: '024 007070',
  firefighters: '036',
  veterans: '038',
  faith: '040',
});

/** Themes so wide that the association's title says more. */
const CATCH_ALL = /^(?:007|009|014|036|038)000$/;

/** A spreadsheet drops the code's leading zeros. */
export function rnaTheme(cell: string): {
  theme?: CategoryId;
  isCatchAll: boolean;
} {
  const code = cell
    .replace(/[.,]0{1,2}$/, '')
    .replace(/\D/g, '')
    .slice(0, 6)
    .padStart(6, '0');
  return {
    theme: byLongestStart(RNA_OBJECTS, code),
    isCatchAll: CATCH_ALL.test(code),
  };
}
