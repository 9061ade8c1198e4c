import {createHash} from 'node:crypto';

import {DAY_MS} from '@village/contract/time/days';
import sharp from 'sharp';

import {now} from '../../src/db/values';
import {aFoundCat, aLostCat, anAd} from '../posts';

const LISTS = [
  'entries',
  'events',
  'announcements',
  'deals',
  'numbers',
  'polls',
  'lostfound',
  'classifieds',
  'pushes',
  'reports',
  'publisher-requests',
  'corrections',
  'links',
];

/** A reply as it is recorded: JSON as it is, a picture by its digest. */
export function recorded(type, bytes) {
  return type.includes('json')
    ? JSON.parse(bytes)
    : createHash('sha256').update(bytes).digest('hex');
}

async function aPhoto() {
  const picture = sharp({
    create: {width: 64, height: 48, channels: 3, background: 'coral'},
  });
  const form = new FormData();
  form.append('file', new Blob([await picture.jpeg().toBuffer()]), 'photo.jpg');
  return form;
}

/** Puts a little of everything in a served site, through the API and the CLI. */
export async function fillSite(api) {
  const village = await api.addVillage();
  const neighbour = await api.addVillage({name: 'Pont-des-Saules', lat: 47.76});
  await api.cli('link', village.slug, neighbour.slug);
  const {slug, operator} = village;
  const [marie, paul] = [await api.signUp('Marie'), await api.signUp('Paul')];
  const post = (as, path, body, id = undefined) =>
    api.call(`POST /villages/:slug/${path}`, {as, params: {slug, id}, body});
  const day = plusDays => now(plusDays * DAY_MS).slice(0, 10);

  const {id: entryId} = await api.addEntry(village, {
    phone: '02 61 91 00 01',
    hours: 'Tu-Su 07:00-13:00',
  });
  const club = await api.addEntry(village, {
    kind: 'association',
    name: 'Chœur des Saules',
    category: 'Musique',
  });
  await api.addPublisher(village, {id: entryId}, marie);
  await post(paul, 'publisher-requests', {
    entryId: club.id,
    message: 'Je suis le trésorier du chœur.',
  });
  await post(
    paul,
    'entries/:id/corrections',
    {changes: {phone: '02 61 91 00 02'}},
    entryId,
  );
  await post(marie, 'events', {
    entryId,
    title: 'Fête du pain',
    description: 'Visite du fournil et dégustation.',
    startAt: now(3 * DAY_MS),
  });
  await post(operator, 'announcements', {
    title: 'Travaux',
    body: 'La rue du Lavoir est fermée jeudi.',
  });
  await post(marie, 'deals', {
    entryId,
    title: 'Un croissant offert',
    code: 'MOULIN',
    validFrom: day(-1),
    validTo: day(9),
  });
  await post(operator, 'numbers', {
    group: 'Santé',
    label: 'Pharmacie',
    phone: '02 61 91 00 03',
  });
  await post(operator, 'pushes', {
    topic: `${slug}:alerts`,
    title: 'Coupure d’eau',
    body: 'Jeudi matin.',
  });
  const poll = await post(operator, 'polls', {
    question: 'Quel jour de marché ?',
    options: [{label: 'Jeudi'}, {label: 'Samedi'}],
    opensAt: now(-DAY_MS),
    closesAt: now(7 * DAY_MS),
  });
  await post(
    operator,
    'polls/:id/votes',
    {optionId: poll.options[1].id},
    poll.id,
  );

  const {url: photo} = await post(marie, 'photos', await aPhoto());
  const report = await post(marie, 'lostfound', aLostCat({photos: [photo]}));
  await post(paul, 'lostfound', aFoundCat());
  await post(
    paul,
    'lostfound/:id/sightings',
    {seenAt: now(), place: 'Derrière l’église'},
    report.id,
  );
  const ad = await post(paul, 'classifieds', anAd({priceCents: 4500}));
  await post(marie, 'reports', {
    itemType: 'classified',
    itemId: ad.id,
    reason: 'Déjà vendue.',
  });
  await api.call('POST /me/conversations', {
    as: paul,
    body: {
      itemType: 'lostfound',
      itemId: report.id,
      body: 'Elle est chez moi.',
    },
  });

  const under = path => `/api/v1/villages/${slug}/${path}`;
  const reads = [
    ...LISTS.map(list => [operator, under(list)]),
    ...['sightings', 'matches'].map(list => [
      marie,
      under(`lostfound/${report.id}/${list}`),
    ]),
    ...['', '/posts', '/conversations'].map(path => [
      marie,
      `/api/v1/me${path}`,
    ]),
    [marie, photo],
  ];

  /** What those people are answered by the server at that address. */
  const readAll = url =>
    Promise.all(
      reads.map(async ([{email, password, accessToken}, path]) => {
        const reply = await fetch(url + path, {
          headers: {authorization: `Bearer ${accessToken}`},
        });
        if (!reply.ok) {
          throw new Error(`${path} answered ${reply.status}.`);
        }
        const bytes = Buffer.from(await reply.arrayBuffer());
        return {
          as: {email, password},
          path,
          reply: recorded(reply.headers.get('content-type'), bytes),
        };
      }),
    );
  return {village, report, readAll};
}
