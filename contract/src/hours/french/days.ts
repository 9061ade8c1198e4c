import {weekdayRange} from '../ranges';
import {ensure, sticky, type Scanner} from '../scanner';
import {WEEKDAYS, type Selector} from '../schedule';

const STEMS = ['lu', 'ma', 'me', 'je', 've', 'sa', 'di'];

const WEEKDAY =
  '(?:(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)s?(?![a-z])|(?:lun?|mar?|me(?:rc?)?|jeu?|ve(?:nd?)?|sam?|dim?)(?![a-z])\\.?)';
const ORDINAL =
  '(?:[1-5] ?(?:er|eme|e|nd)s?|premiers?|deuxiemes?|seconds?|troisiemes?|quatriemes?|derniers?)(?![a-z])';
const ORDINAL_STEMS: Record<string, number> = {
  pre: 1,
  deu: 2,
  sec: 2,
  tro: 3,
  qua: 4,
  der: -1,
};

const RANGE = sticky(
  `(${WEEKDAY}) ?(?:au? |jusqu'au |-?> ?|\u2192 ?)(${WEEKDAY})`,
);
// A dash before "mardi au samedi" parts two items instead of joining them.
const DASHED = sticky(`${WEEKDAY}(?: ?- ?${WEEKDAY}(?! ?au? [a-z]))*`);
// Other initials are left alone: M is Tuesday or Wednesday.
const INITIALS = /l ?(?:-|au) ?([vsd])(?![a-z'])/y;
const NTH = sticky(
  `(${ORDINAL}(?: ?(?:,|et) (?:les? )?${ORDINAL})*) (${WEEKDAY})(?: matins?)? (?:du|de chaque) mois`,
);

const GROUPS: [RegExp, Selector][] = [
  [
    /t(?:ou)?s les j(?:ou)?rs(?! feries| ouvr)(?: de la semaine)?|tlj(?![a-z])|7 ?(?:jours?|j)? ?(?:\/|sur) ?7(?: ?(?:jours?|j)(?![a-z]))?|chaque jour|autres jours/y,
    {weekdays: WEEKDAYS},
  ],
  [/(?:en )?semaine(?![a-z])|jours ouvres/y, {weekdays: [0, 1, 2, 3, 4]}],
  [/week[- ]?ends?|w-?e(?![a-z])(?! ?-)/y, {weekdays: [5, 6]}],
  [/(?:jours? |j\. ?)?ferie(?:e?s)?(?![a-z])|jf(?![a-z])/y, {holiday: true}],
];

const weekdayNumber = (name = '') => STEMS.indexOf(name.trim().slice(0, 2));

function between(from?: string, to?: string): Selector {
  ensure(weekdayNumber(from) !== weekdayNumber(to));
  return {weekdays: weekdayRange(weekdayNumber(from), weekdayNumber(to))};
}

/** One item of a list of days: "lundi", "mar-sam", "1er samedi du mois". */
export function readDays(scanner: Scanner): Selector | undefined {
  const nth = scanner.take(NTH);
  if (nth) {
    const ordinals = nth[1]?.match(new RegExp(ORDINAL, 'g')) ?? [];
    return {
      weekdays: [weekdayNumber(nth[2])],
      nth: ordinals.map(
        word => ORDINAL_STEMS[word.slice(0, 3)] ?? parseInt(word, 10),
      ),
    };
  }
  const initials = scanner.take(INITIALS);
  if (initials) {
    return between(
      'lu',
      STEMS.find(stem => stem[0] === initials[1]),
    );
  }
  const range = scanner.take(RANGE);
  if (range) {
    return between(range[1], range[2]);
  }
  const dashed = scanner.take(DASHED)?.[0].split('-');
  if (dashed) {
    // Two days make a range; "lundi - mardi - jeudi" is a list.
    return dashed.length === 2
      ? between(...dashed)
      : {weekdays: dashed.map(weekdayNumber)};
  }
  return GROUPS.find(([name]) => scanner.take(name))?.[1];
}
