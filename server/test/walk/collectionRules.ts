import {BODIES} from './bodies';
import {ref} from './requests';
import {
  AUTHOR,
  AUTHOR_OR_OPERATOR,
  EVERYONE,
  MANAGERS,
  OPERATOR,
  PUBLISHERS,
  SIGNED_IN,
} from './roles';

export const entryId = ref('entry');
export const alerts = ref('village', ({slug}) => `${slug}:alerts`);

/** A call on one record of the scene. */
export const on = (record, allows, body = undefined) => ({
  allows,
  params: {id: ref(record)},
  body,
});

/** A list of the village, and the same with its neighbours' items. */
export const publicList = [
  {allows: EVERYONE},
  {allows: EVERYONE, query: {scope: 'nearby'}},
];

const capitalised = name => name[0].toUpperCase() + name.slice(1);
export const hiddenOne = record => `hidden${capitalised(record)}`;
const retitled = {title: 'Un autre titre'};

/** A resident's lost/found reports or ads. */
export function postRules(path, record, ...alsoPublic) {
  return {
    [`GET ~/${path}`]: publicList,
    [`POST ~/${path}`]: {allows: SIGNED_IN, body: BODIES[path]},
    [`GET ~/${path}/:id`]: [
      ...[record, ...alsoPublic].map(name => on(name, EVERYONE)),
      on(hiddenOne(record), AUTHOR_OR_OPERATOR),
    ],
    [`PATCH ~/${path}/:id`]: [
      on(record, AUTHOR, retitled),
      on(record, OPERATOR, {status: 'hidden'}),
    ],
    [`DELETE ~/${path}/:id`]: on(record, AUTHOR),
    [`POST ~/${path}/:id/renew`]: on(`ending${capitalised(record)}`, AUTHOR),
  };
}

/** What an entry publishes. `townHall` names the town hall's own, where it can have one. */
export function publicationRules(path, record, townHall = undefined) {
  const create = (allows, owner) => ({
    allows,
    body: () => ({...BODIES[path](), entryId: owner}),
  });
  const change = body => [
    on(record, MANAGERS, body),
    ...(townHall ? [on(townHall, OPERATOR, body)] : []),
  ];
  return {
    [`GET ~/${path}`]: publicList,
    [`GET ~/managed-${path}`]: [
      {allows: PUBLISHERS},
      {allows: PUBLISHERS, query: {entryId}},
    ],
    [`POST ~/${path}`]: [
      create(MANAGERS, entryId),
      ...(townHall ? [create(OPERATOR, null)] : []),
    ],
    [`GET ~/${path}/:id`]: [
      on(record, EVERYONE),
      on(hiddenOne(record), MANAGERS),
    ],
    [`PATCH ~/${path}/:id`]: change(retitled),
    [`DELETE ~/${path}/:id`]: change(undefined),
  };
}

/** What everyone reads and the operator alone writes. */
export function curatedRules(path, record, changes) {
  return {
    [`GET ~/${path}`]: {allows: EVERYONE},
    [`POST ~/${path}`]: {allows: OPERATOR, body: BODIES[path]},
    [`GET ~/${path}/:id`]: on(record, EVERYONE),
    [`PATCH ~/${path}/:id`]: on(record, OPERATOR, changes),
    [`DELETE ~/${path}/:id`]: on(record, OPERATOR),
  };
}
