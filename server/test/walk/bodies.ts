import {DAY_MS} from '@village/contract/time/days';

import {now} from '../../src/db/values';
import {aLostCat, anAd} from '../posts';
import {SECRETS} from './secrets';

const inDays = days => now(days * DAY_MS);

/** A valid body for each of a village's collections. */
export const BODIES = {
  entries: () => ({
    kind: 'association',
    name: 'Judo club',
    category: 'Sport',
    hours: 'Mo-Fr 09:00-12:00',
    closure: {from: inDays(10).slice(0, 10), until: inDays(12).slice(0, 10)},
    socialLinks: ['https://example.org/judo'],
    activities: [{name: 'Judo', weekday: 3}],
    volunteerCalls: [{text: 'Tenir la buvette', until: inDays(9).slice(0, 10)}],
  }),
  lostfound: () => aLostCat(),
  classifieds: () => anAd(),
  events: () => ({
    title: 'Fête du pain',
    description: 'Cuisson au four communal, toute la journée.',
    startAt: inDays(2),
  }),
  announcements: () => ({
    title: 'Fournée du dimanche',
    body: 'Le fournil ouvre aussi le dimanche matin.',
  }),
  deals: () => ({
    title: 'Un croissant offert',
    code: SECRETS.dealCode.text,
    validFrom: inDays(-2).slice(0, 10),
    validTo: inDays(7).slice(0, 10),
  }),
  numbers: () => ({group: 'health', label: 'Pharmacie', phone: '0261910001'}),
  polls: () => ({
    question: 'Quel jour pour le marché ?',
    options: [{label: 'Samedi'}, {label: 'Dimanche'}],
    opensAt: inDays(-1),
    closesAt: inDays(7),
  }),
  pushes: () => ({title: 'Coupure d’eau', body: 'À 14 h.'}),
  sightings: () => ({
    seenAt: now(),
    place: 'Rue du Lavoir',
    note: SECRETS.sighting.text,
  }),
  corrections: () => ({
    changes: {address: '3 rue du Four'},
    note: SECRETS.correction.text,
  }),
  'outside-villages': () => ({
    name: 'Roche-Ailleurs',
    lat: 47.8,
    lng: 0.6,
    website: 'https://example.org',
  }),
};

export const DIRECTORY_FILE = 'Nom;Catégorie\nCafé des Amis;Café\n';
