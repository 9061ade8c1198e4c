import {DAY_MS} from '@village/contract/time/days';

import {grantOperator} from '../../src/accounts/store';
import {now} from '../../src/db/values';
import {transact} from '../../src/db/write';
import {saveDraft} from '../../src/imports/drafts';
import {listen} from '../device';
import {tableOf} from '../imports';
import {aFoundCat} from '../posts';
import {BODIES, DIRECTORY_FILE} from './bodies';
import {SECRETS} from './secrets';

const PEOPLE = {
  guest: async get => (await get('village')).guest,
  resident: async get => (await get('village')).resident(),
  author: async get => (await get('village')).resident(),
  correspondent: async get => (await get('village')).resident(),
  operator: async get => (await get('village')).operator,
  publisher: async get => (await get('village')).publisher(await get('entry')),
  otherPublisher: async get => newPublisher(await get('village')),
  neighbourOperator: async get => (await get('neighbour')).operator,
  neighbourPublisher: async get => newPublisher(await get('neighbour')),
};

const newPublisher = async village => village.publisher(await village.entry());

const made =
  (role, path, fields = async () => ({})) =>
  async get =>
    (await get(role)).create(path, {
      ...BODIES[path]?.(),
      ...(await fields(get)),
    });

const under = (parent, parentPath, role, path) => async get =>
  (await get(role)).create(
    `${parentPath}/${(await get(parent)).id}/${path}`,
    BODIES[path](),
  );

const ofEntry = async get => ({entryId: (await get('entry')).id});

const hidden = (type, role, path, secret) => async get => {
  const fields = async () => ({...(await ofEntry(get)), title: secret.text});
  const item = await made(role, path, fields)(get);
  await (await get('operator')).put(`hidden-items/${type}/${item.id}`, {});
  return item;
};

async function postThenEdit(get, path, fields, changes) {
  const post = await made('author', path, () => fields)(get);
  return (await (await get('author')).patch(`${path}/${post.id}`, changes))
    .body;
}

const byPhone = ({text}) => ({contactMode: 'phone', phone: text});

const withPhoneWithdrawn = (get, path, fields = {}) =>
  postThenEdit(
    get,
    path,
    {...fields, ...byPhone(SECRETS.withdrawnPhone)},
    {contactMode: 'message'},
  );

/** A post in its last days, when it can be renewed. */
const ending = path => async (get, site) => {
  const post = await made('author', path)(get);
  await site.db
    .updateTable('posts')
    .set({expiresAt: now(DAY_MS)})
    .where('id', '=', post.id)
    .execute();
  return post;
};

const {hiddenPost, hiddenPublication} = SECRETS;

const draft = async (get, site) => {
  const {slug} = await get('village');
  return saveDraft(site.db, slug, 'liste', await tableOf(DIRECTORY_FILE));
};

const RECORDS = {
  village: (_get, site) => site.village(),
  stranger: (_get, site) => site.village(),
  async neighbour(get, site) {
    const neighbour = await site.village();
    await site.link(await get('village'), neighbour);
    return neighbour;
  },
  async deputy(get, site) {
    const {slug, resident} = await get('village');
    const deputy = await resident();
    await transact(site.db, trx => grantOperator(trx, slug, deputy.id));
    return deputy;
  },
  entry: made('operator', 'entries'),
  async deletedEntry(get) {
    const village = await get('village');
    const entry = await village.entry({name: SECRETS.deletedEntry.text});
    await village.operator.delete(`entries/${entry.id}`);
    return entry;
  },
  inactiveEntry: async get => (await get('village')).entry({active: false}),
  neighbourEntry: async get => (await get('neighbour')).entry(),
  correction: under('entry', 'entries', 'author', 'corrections'),
  lostfound: get =>
    withPhoneWithdrawn(get, 'lostfound', {chip: SECRETS.chip.text}),
  match: async get =>
    (await get('correspondent')).create('lostfound', aFoundCat()),
  sighting: under('lostfound', 'lostfound', 'correspondent', 'sightings'),
  classified: get => withPhoneWithdrawn(get, 'classifieds'),
  resolvedLostfound: get =>
    postThenEdit(get, 'lostfound', byPhone(SECRETS.formerPhone), {
      status: 'resolved',
    }),
  endingLostfound: ending('lostfound'),
  endingClassified: ending('classifieds'),
  event: made('publisher', 'events', ofEntry),
  announcement: made('publisher', 'announcements', ofEntry),
  deal: made('publisher', 'deals', ofEntry),
  townHallEvent: made('operator', 'events'),
  townHallAnnouncement: made('operator', 'announcements'),
  hiddenLostfound: hidden('lostfound', 'author', 'lostfound', hiddenPost),
  hiddenClassified: hidden('classified', 'author', 'classifieds', hiddenPost),
  hiddenEvent: hidden('event', 'publisher', 'events', hiddenPublication),
  hiddenDeal: hidden('deal', 'publisher', 'deals', hiddenPublication),
  hiddenAnnouncement: hidden(
    'announcement',
    'publisher',
    'announcements',
    hiddenPublication,
  ),
  number: made('operator', 'numbers'),
  poll: made('operator', 'polls'),
  async push(get) {
    const {operator, slug} = await get('village');
    await operator.create('pushes', {
      ...BODIES.pushes(),
      topic: `${slug}:alerts`,
    });
    return (await operator.items('pushes'))[0];
  },
  outsideVillage: made('operator', 'outside-villages'),
  invitation: made('publisher', 'invitations', ofEntry),
  operatorInvitation: made('operator', 'invitations'),
  request: made('author', 'publisher-requests', async get => ({
    ...(await ofEntry(get)),
    message: SECRETS.request.text,
  })),
  report: made('correspondent', 'reports', async get => ({
    itemType: 'classified',
    itemId: (await get('classified')).id,
    reason: SECRETS.complaint.text,
  })),
  conversation: made('correspondent', '/me/conversations', async get => ({
    itemType: 'lostfound',
    itemId: (await get('lostfound')).id,
    body: SECRETS.message.text,
  })),
  photo: async get => ({
    id: (await (await get('author')).photo()).split('/').pop(),
  }),
  draft,
  async appliedImport(get, site) {
    const {id} = await draft(get, site);
    const operator = await get('operator');
    await operator.post(`imports/${id}/apply`, {});
    return (await operator.get('last-import')).body.last;
  },
  /** A guest's phone that listens to the village. */
  async device(get) {
    const {guest, slug} = await get('village');
    return listen(guest, [`${slug}:alerts`, `${slug}:lostfound`]);
  },
};

const MAKERS = {...PEOPLE, ...RECORDS};

/** A village, its neighbour, their people and records: each is made when first asked for by name. */
export function newScene(site) {
  const known = {};
  const get = name => (known[name] ??= MAKERS[name](get, site));
  return get;
}

/** A scene with one of everything, the phone first so that it hears of the rest. */
export async function fullScene(site) {
  const get = newScene(site);
  for (const name of ['device', ...Object.keys(MAKERS)]) {
    await get(name);
  }
  return get;
}
