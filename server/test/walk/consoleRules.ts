import {BODIES, DIRECTORY_FILE} from './bodies';
import {alerts, entryId, hiddenOne, on} from './collectionRules';
import {ref} from './requests';
import {
  AUTHOR_OR_OPERATOR,
  EVERYONE,
  MANAGERS,
  OPERATOR,
  PUBLISHERS,
  SIGNED_IN,
  except,
} from './roles';

const operator = (parts = {}) => ({allows: OPERATOR, ...parts});
/** What it names is no record of the village, so a neighbour may do the same in their own. */
const ofAnyVillage = parts => operator({...parts, suitsAnyVillage: true});
const slugOf = name => ref(name, village => village.slug);
const tokens = ['invitation', 'operatorInvitation'].map(name => ({
  token: ref(name, invitation => invitation.token),
}));
const target = ref('neighbourEntry', entry => `entry:${entry.id}`);
const terms = {page: 'terms'};
const barred = {params: {userId: ref('resident')}};

const eachItem = (nameOf, body = undefined) =>
  ['lostfound', 'classified', 'event', 'announcement', 'deal'].map(itemType =>
    operator({params: {itemType, itemId: ref(nameOf(itemType))}, body}),
  );

/** Running a village: its page, imports, moderation, people, pushes and neighbours. */
export const CONSOLE_RULES = {
  'PATCH ~': operator({body: {welcome: 'Bienvenue'}}),
  'GET ~/hosting': operator(),
  'GET ~/queues': operator(),
  'GET ~/legal/:page': {allows: EVERYONE, params: terms, suitsAnyVillage: true},
  'PUT ~/legal/:page': ofAnyVillage({
    params: terms,
    body: {fr: 'Restons courtois entre voisins.'},
  }),
  'DELETE ~/legal/:page': ofAnyVillage({params: terms}),

  'POST ~/imports': operator({file: Buffer.from(DIRECTORY_FILE)}),
  'GET ~/imports/:id': on('draft', OPERATOR),
  'POST ~/imports/:id/preview': on('draft', OPERATOR, {}),
  'POST ~/imports/:id/apply': on('draft', OPERATOR, {}),
  'POST ~/imports/:id/undo': {...on('appliedImport', OPERATOR), refusal: 409},
  'GET ~/last-import': operator(),
  'GET ~/export': operator(),

  'POST ~/reports': {
    allows: except(SIGNED_IN, 'author'),
    body: {itemType: 'classified', itemId: ref('classified'), reason: 'scam'},
    refusal: 409,
  },
  'GET ~/reports': operator(),
  'GET ~/reports/:id': on('report', OPERATOR),
  'PATCH ~/reports/:id': on('report', OPERATOR, {hidden: true}),
  'DELETE ~/reports/:id': on('report', OPERATOR),
  'GET ~/hidden-items': operator(),
  'GET ~/hidden-items/:itemType/:itemId': {
    allows: AUTHOR_OR_OPERATOR,
    params: {itemType: 'classified', itemId: ref(hiddenOne('classified'))},
  },
  'PUT ~/hidden-items/:itemType/:itemId': eachItem(type => type, {}),
  'DELETE ~/hidden-items/:itemType/:itemId': eachItem(hiddenOne),
  'GET ~/bars': operator(),
  'PUT ~/bars/:userId': ofAnyVillage(barred),
  'DELETE ~/bars/:userId': ofAnyVillage({...barred, ignoresUnknownIds: true}),

  'GET ~/publisher-requests': {allows: SIGNED_IN},
  'POST ~/publisher-requests': {
    allows: except(SIGNED_IN, 'publisher'),
    body: {entryId},
    refusal: 409,
  },
  'GET ~/publisher-requests/:id': on('request', AUTHOR_OR_OPERATOR),
  'PATCH ~/publisher-requests/:id': on('request', OPERATOR, {
    status: 'approved',
  }),
  'DELETE ~/publisher-requests/:id': on('request', AUTHOR_OR_OPERATOR),
  'GET ~/team': [{allows: MANAGERS, query: {entryId}}, operator()],
  'DELETE ~/team/:userId': [
    {allows: MANAGERS, params: {userId: ref('publisher')}, query: {entryId}},
    operator({params: {userId: ref('deputy')}}),
  ],
  'POST ~/invitations': [
    {allows: MANAGERS, body: {entryId}},
    operator({body: {}}),
  ],
  'DELETE ~/invitations/:id': [
    on('invitation', MANAGERS),
    on('operatorInvitation', OPERATOR),
  ],
  'GET ~/offer': tokens.map(query => ({allows: EVERYONE, query})),
  'POST ~/offer/acceptance': tokens.map(body => ({allows: SIGNED_IN, body})),

  'GET ~/pushes': operator(),
  'POST ~/pushes': operator({body: {...BODIES.pushes(), topic: alerts}}),
  'DELETE ~/pushes/:id': on('push', OPERATOR),
  'GET ~/push-quota': {allows: PUBLISHERS},

  'GET ~/network': {allows: EVERYONE},
  'GET ~/network/others': {allows: EVERYONE},
  'GET ~/app-sheet.pdf': {allows: EVERYONE},
  'GET ~/links': operator(),
  'PUT ~/links/:otherSlug': ofAnyVillage({
    params: {otherSlug: slugOf('stranger')},
  }),
  'DELETE ~/links/:otherSlug': ofAnyVillage({
    params: {otherSlug: slugOf('neighbour')},
  }),
  'POST ~/outside-villages': operator({body: BODIES['outside-villages']}),
  'PUT ~/outside-villages/:id': on(
    'outsideVillage',
    OPERATOR,
    BODIES['outside-villages'],
  ),
  'DELETE ~/outside-villages/:id': on('outsideVillage', OPERATOR),
  'GET ~/exclusions': operator(),
  'POST ~/exclusions': ofAnyVillage({
    body: {village: slugOf('neighbour'), target},
  }),
  'DELETE ~/exclusions/:target': ofAnyVillage({
    params: {target},
    ignoresUnknownIds: true,
  }),
};
