import {text as readText} from 'node:stream/consumers';

import {API_PREFIX, splitRoute} from '@village/contract/api';

/** In a rule, stands for something of the scene: by default, the id of the record of that name. */
export const ref =
  (name, pick = record => record.id) =>
  async ({get}) =>
    pick(await get(name));

async function resolve(value, context) {
  if (typeof value === 'function') {
    return resolve(await value(context), context);
  }
  if (Array.isArray(value)) {
    return Promise.all(value.map(item => resolve(item, context)));
  }
  if (value?.constructor !== Object) {
    return value;
  }
  const resolved = {};
  for (const [key, item] of Object.entries(value)) {
    resolved[key] = await resolve(item, context);
  }
  return resolved;
}

/** The valid request that a rule describes, as one person of a scene makes it. */
export async function requestFor(rule, role, get, site) {
  const person = await get(role);
  const {params, query, body, headers, file} = rule;
  const parts = await resolve(
    {params, query, body, headers, file},
    {get, person, site},
  );
  return {
    ...splitRoute(rule.name),
    ...parts,
    person,
    params: {slug: (await get('village')).slug, ...parts.params},
  };
}

export async function multipart(parts) {
  const form = new FormData();
  parts.forEach(part => form.append(...part));
  const encoded = new Response(form);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: {'content-type': encoded.headers.get('content-type')},
  };
}

export const fileField = bytes => ['file', new Blob([bytes]), 'upload'];

/** Path parameters go as they are, so that they can be malformed. */
export async function send(app, request) {
  const {method, path, params, query, person, file} = request;
  const {body, headers} = file
    ? await multipart([fileField(file)])
    : {body: request.body};
  const search = new URLSearchParams(
    Object.entries(query ?? {}).flatMap(([key, value]) =>
      [value].flat().map(item => [key, item]),
    ),
  );
  const token = person.session?.accessToken;
  const reply = await app.inject({
    method,
    url: `${API_PREFIX}${path.replace(/:(\w+)/g, (_, name) => params[name])}?${search}`,
    payload: body,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...headers,
      ...request.headers,
    },
    payloadAsStream: true,
  });
  const isEndless = reply.headers['content-type']?.includes('event-stream');
  return {
    status: reply.statusCode,
    text: isEndless ? '' : await readText(reply.stream()),
  };
}
