import {picture} from '../client';
import {BODIES} from './bodies';
import {
  curatedRules,
  entryId,
  on,
  postRules,
  publicList,
  publicationRules,
} from './collectionRules';
import {ref} from './requests';
import {
  AUTHOR,
  EVERYONE,
  MANAGERS,
  OPERATOR,
  PUBLISHERS,
  SIGNED_IN,
} from './roles';

const ofReport = params => ({
  allows: AUTHOR,
  params: {id: ref('lostfound'), ...params},
});

/** What residents read in a village, and who writes it. */
export const CONTENT_RULES = {
  'GET ~': {allows: EVERYONE},
  'GET ~/home': {allows: EVERYONE},
  'POST ~/photos': {allows: SIGNED_IN, file: () => picture().toBuffer()},

  'GET ~/entries': publicList,
  'GET ~/managed-entries': {allows: OPERATOR},
  'POST ~/entries': {allows: OPERATOR, body: BODIES.entries},
  'GET ~/entries/:id': [on('entry', EVERYONE), on('inactiveEntry', OPERATOR)],
  'PATCH ~/entries/:id': on('entry', MANAGERS, {description: 'Dès 6 ans.'}),
  'DELETE ~/entries/:id': on('entry', OPERATOR),
  'POST ~/entries/:id/restore': on('deletedEntry', OPERATOR),
  'POST ~/entries/:id/confirm-hours': on('entry', MANAGERS),
  'POST ~/entries/:id/corrections': on('entry', SIGNED_IN, {
    changes: {address: '5 rue du Four'},
  }),
  'GET ~/corrections': [
    {allows: PUBLISHERS},
    {allows: PUBLISHERS, query: {entryId}},
  ],
  'POST ~/corrections/:id/accept': on('correction', MANAGERS),
  'DELETE ~/corrections/:id': on('correction', MANAGERS),

  ...postRules('lostfound', 'lostfound', 'resolvedLostfound'),
  ...postRules('classifieds', 'classified'),
  'GET ~/lostfound/:id/poster': on('lostfound', EVERYONE),
  'GET ~/lostfound/:id/matches': ofReport(),
  'DELETE ~/lostfound/:id/matches/:otherId': ofReport({otherId: ref('match')}),
  'GET ~/lostfound/:id/sightings': ofReport(),
  'POST ~/lostfound/:id/sightings': on('lostfound', SIGNED_IN, () => ({
    ...BODIES.sightings(),
    note: '',
  })),
  'DELETE ~/lostfound/:id/sightings/:sightingId': ofReport({
    sightingId: ref('sighting'),
  }),

  ...publicationRules('events', 'event', 'townHallEvent'),
  ...publicationRules('announcements', 'announcement', 'townHallAnnouncement'),
  ...publicationRules('deals', 'deal'),
  'GET ~/calendar.ics': {allows: EVERYONE},
  'GET ~/events/:id/event.ics': on('event', EVERYONE),

  ...curatedRules('numbers', 'number', {label: 'Pharmacie de garde'}),
  'POST ~/national-numbers': {allows: OPERATOR},
  'PUT ~/number-order': {allows: OPERATOR, body: {ids: [ref('number')]}},

  ...curatedRules('polls', 'poll', {question: 'Quel jour, déjà ?'}),
  'POST ~/polls/:id/votes': on('poll', SIGNED_IN, {
    optionId: ref('poll', poll => poll.options[0].id),
  }),
};
