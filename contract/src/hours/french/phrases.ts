import {Scanner, ensure, sticky} from '../scanner';
import type {Selector, Span} from '../schedule';
import {MONTH, readNamedDay, readSeason} from './dates';
import {readDays} from './days';
import {readSpan} from './times';

/** What separates a phrase from the one before it, weakest first. */
const LINKS = ['none', 'comma', 'and', 'stop'] as const;
export type Link = (typeof LINKS)[number];

export type DayPart = 'morning' | 'noon' | 'afternoon' | 'evening';

type Meaning =
  | {kind: 'days' | 'season'; selector: Selector}
  | {kind: 'times'; spans: Span[]; namesParts?: boolean}
  | {kind: 'part'; part: DayPart}
  | {kind: 'closed' | 'appointment' | 'walkIn' | 'except' | 'holidaysToo'};

export type Phrase = Meaning & {link: Link};

const word = (source: string) => sticky(`(?:${source})(?![a-z])`);

const BOOKING = 'rendez[- ]?vous|rdv|r\\.d\\.v\\.?|rv';

const KEYWORDS: [RegExp, Meaning][] = [
  [word(`(?:avec (?:ou|et) )?sans (?:${BOOKING})`), {kind: 'walkIn'}],
  [word(`sur (?:${BOOKING}|reservation)`), {kind: 'appointment'}],
  [
    word(
      '(?:jours? de )?(?:fermee?s?|fermetures?|repos|conges?)|pause(?: dejeuner| meridienne)?',
    ),
    {kind: 'closed'},
  ],
  [word("sauf|sf|hors|hormis|excepte|a l'exception"), {kind: 'except'}],
  [
    word(
      '(?:y compris|meme) (?:les )?jours feries|jours feries (?:inclus|compris)',
    ),
    {kind: 'holidaysToo'},
  ],
  [word("(?:toute|reste de) l'annee"), {kind: 'season', selector: {}}],
  [word('matins?|matinees?'), {kind: 'part', part: 'morning'}],
  [word('apres[- ]?midis?|aprem'), {kind: 'part', part: 'afternoon'}],
  [word('soirs?|soirees?'), {kind: 'part', part: 'evening'}],
];
const NOON = word('midis?');

const SEPARATORS: [RegExp, Link][] = [
  [/[\n;.|!*\u2022\u00b7]/y, 'stop'],
  [word('ouverte?s?|ouvertures?'), 'stop'],
  [word('et|ou|ainsi que|puis|aussi|egalement'), 'and'],
  [/[&+]/y, 'and'],
  [/[,/()-]/y, 'comma'],
];

const FILLER = sticky(
  `[:=]|[ld]'|(?:${[
    'toute la journee|journee continue|en continu|sans interruption|non[- ]?stop',
    'au public|au mois|tous|toutes|chaque|uniquement|seulement|exclusivement|inclus',
    'nous sommes|nous vous accueillons|vous accueille|est|sont',
    'nos|notre|votre|horaires?|heures|hebdomadaires?|annuel(?:le)?s?',
    'mairie|secretariat|accueil|magasin|boutique|cabinet|consultations?|permanences?',
    'du public',
    'les?|la|du|des?|en',
  ].join('|')})(?![a-z])`,
);

/** Passes only as a title: further on, it starts the hours of another place. */
const PLACE = word(
  'vente (?:directe )?a la ferme|vente directe|marche|boulangerie|pharmacie|bibliotheque|mediatheque|dechett?erie|agence|bureau|salon|garage|restaurant|atelier',
);

/** "Été" names no dates, so it only passes as the title of some. */
const SEASON_TITLE = sticky(
  `(?:ete|hiver|(?:haute|basse|hors) saison|saison)[ :(,-]*(?=(?:du |de |d'|en )?(?:\\d\\d?(?: ?er)? ?)?(?:${MONTH}|/\\d\\d))`,
);

function readMeaning(scanner: Scanner): Meaning | undefined {
  const keyword = KEYWORDS.find(([pattern]) => scanner.take(pattern));
  if (keyword) {
    return keyword[1];
  }
  const season = readSeason(scanner);
  if (season) {
    // In "nov-mar", "mar" is more likely March than Tuesday.
    ensure(!scanner.peek(/- ?mar(?![a-z])/y));
    return {kind: 'season', selector: season};
  }
  const days = readNamedDay(scanner) ?? readDays(scanner);
  if (days) {
    return {kind: 'days', selector: days};
  }
  const span = readSpan(scanner);
  if (span) {
    return {kind: 'times', spans: [span]};
  }
  return scanner.take(NOON) ? {kind: 'part', part: 'noon'} : undefined;
}

function scan(text: string): Phrase[] {
  const scanner = new Scanner(text);
  const phrases: Phrase[] = [];
  let link: Link = 'stop';
  while (!scanner.done) {
    scanner.take(SEASON_TITLE);
    const meaning = readMeaning(scanner);
    if (meaning) {
      phrases.push({...meaning, link});
      link = 'none';
    } else if (
      !scanner.take(FILLER) &&
      !(phrases.length === 0 && scanner.take(PLACE))
    ) {
      const found = SEPARATORS.find(([pattern]) => scanner.take(pattern));
      ensure(found);
      link = LINKS.indexOf(found[1]) > LINKS.indexOf(link) ? found[1] : link;
    }
  }
  return phrases;
}

/** In "9h-12h le matin, l'après-midi 14h-18h" the parts of the day add nothing. */
function isLabel(phrase: Phrase, after?: Phrase): boolean {
  if (phrase.kind !== 'part') {
    return false;
  }
  return after?.link === 'none'
    ? after.kind === 'times'
    : phrase.link === 'none';
}

/** Cuts a text into the phrases of opening hours; any other word ends the reading. */
export function readPhrases(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  scan(text).forEach((phrase, index, all) => {
    const last = phrases[phrases.length - 1];
    if (phrase.kind === 'times' && last?.kind === 'times') {
      ensure(last.spans.every(([, to]) => to <= (phrase.spans[0]?.[0] ?? 0)));
      last.spans = [...last.spans, ...phrase.spans];
    } else if (last?.kind === 'times' && isLabel(phrase, all[index + 1])) {
      last.namesParts = true;
    } else {
      phrases.push(phrase);
    }
  });
  return phrases;
}
