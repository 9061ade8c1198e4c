import {resetLink} from '../../src/accounts/passwordReset';
import {userById} from '../../src/accounts/store';
import {newId, now} from '../../src/db/values';
import {newToken} from '../../src/signing';
import {setupLink} from '../../src/villages/setup';
import {PASSWORD} from '../site';
import {alerts} from './collectionRules';
import {ref} from './requests';
import {CORRESPONDENTS, EVERYONE, NOBODY, SIGNED_IN, except} from './roles';

const tokenIn = link => new URL(link).searchParams.get('token');
const newAccount = () => ({
  email: `${newId()}@example.org`,
  password: PASSWORD,
  displayName: 'Camille',
});

/** Whoever holds an account's password or token acts for it: the caller's, or a guest's own. */
const account = ({person, get}) => (person.session ? person : get('resident'));
const ofAccount = pick => async context =>
  pick(await account(context), context.site);
const email = ofAccount(person => person.email);
const refreshToken = ofAccount(person => person.session.refreshToken);
const resetToken = ofAccount(async ({id}, {db, context}) =>
  tokenIn(resetLink(context, await userById(db, id))),
);

const withProof = body => ({allows: EVERYONE, body, signsIn: true});
const own = (body = undefined) => ({allows: SIGNED_IN, body});
const favourite = {
  allows: SIGNED_IN,
  params: {id: ref('entry')},
  ignoresUnknownIds: true,
};
const block = {
  allows: SIGNED_IN,
  params: {userId: async ({site}) => (await site.user()).id},
};
const conversation = (body = undefined) => ({
  allows: CORRESPONDENTS,
  params: {id: ref('conversation')},
  body,
});
const device = {
  allows: EVERYONE,
  headers: ref('device', phone => phone.headers),
};

/** The routes that belong to no village. */
export const ACCOUNT_RULES = {
  'GET /health': {allows: EVERYONE},
  'GET /openapi.json': {allows: EVERYONE},
  'GET /villages': {allows: EVERYONE},
  'GET /photos/:id': {allows: EVERYONE, params: {id: ref('photo')}},
  // The right link, on a server that already has a village.
  'POST /setup': {
    allows: NOBODY,
    body: {
      token: ({site}) => tokenIn(setupLink(site.context)),
      village: {slug: 'neuf', name: 'Neuf', insee: '72068', lat: 47, lng: 1},
      operator: newAccount,
    },
  },

  'POST /auth/sign-up': withProof(newAccount),
  'POST /auth/sign-in': withProof({email, password: PASSWORD}),
  'POST /auth/refresh': withProof({refreshToken}),
  'POST /auth/sign-out': withProof({refreshToken}),
  'POST /auth/forgotten-password': {allows: EVERYONE, body: {email}},
  'POST /auth/reset-password': withProof({
    token: resetToken,
    password: PASSWORD,
  }),

  'GET /me': own(),
  'PATCH /me': own({displayName: 'Camille'}),
  // Each of these operators is the last of their village.
  'DELETE /me': {
    allows: except(SIGNED_IN, 'operator', 'neighbourOperator'),
    body: {password: PASSWORD},
    refusal: 409,
  },
  'PUT /me/password': own({password: PASSWORD, newPassword: `${PASSWORD}!`}),
  'GET /me/posts': own(),
  'POST /me/favourites': own({entryIds: [ref('entry')]}),
  'PUT /me/favourites/:id': favourite,
  'DELETE /me/favourites/:id': favourite,
  'GET /me/blocks': own(),
  'PUT /me/blocks/:userId': block,
  'DELETE /me/blocks/:userId': {...block, ignoresUnknownIds: true},

  'GET /me/conversations': own(),
  'GET /me/conversations/unread': own(),
  'POST /me/conversations': {
    allows: except(SIGNED_IN, 'author'),
    body: {itemType: 'classified', itemId: ref('classified'), body: 'Bonjour'},
    refusal: 409,
  },
  'GET /me/conversations/:id': conversation(),
  'GET /me/conversations/:id/messages': conversation(),
  'POST /me/conversations/:id/messages': conversation({body: 'Merci'}),
  'POST /me/conversations/:id/read': conversation(() => ({upTo: now()})),

  'POST /me/notifications/read': own({ids: [ref('push')]}),
  'GET /me/notification-settings': own(),
  'PUT /me/notification-settings': own({byEmail: false}),
  'POST /devices': {
    allows: EVERYONE,
    body: {
      token: () => newToken(),
      platform: 'android',
      topics: [alerts],
    },
  },
  'GET /devices/current/notifications': device,
  'GET /devices/current/missed': device,
  'GET /devices/current/stream': device,
};
