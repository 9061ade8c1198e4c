import {createParser} from 'eventsource-parser';
import Fastify from 'fastify';
import {afterEach, expect, test, vi} from 'vitest';

import {listen} from '../../test/device';
import {announce, tell, titles} from '../../test/notices';
import {useSite} from '../../test/site';
import {buildServer} from '../http/server';
import {Hub} from './hub';

const site = useSite();
const apps = [];
const eventually = check => vi.waitFor(check, {timeout: 10_000});

afterEach(() => Promise.all(apps.splice(0).map(app => app.close())));

/** Another server, which shares nothing with the site but its database. */
async function startServer(app = undefined) {
  app ??= (await buildServer(site.context)).app;
  apps.push(app);
  return {app, url: await app.listen({port: 0, host: '127.0.0.1'})};
}

async function connect(server, phone, after = 0) {
  const stream = {events: [], notifications: []};
  const parser = createParser({
    onEvent({event, data}) {
      stream.events.push(event);
      if (event === 'notification') {
        stream.notifications.push(JSON.parse(data));
      }
    },
  });
  const reply = await fetch(
    `${server.url}/api/v1/devices/current/stream?after=${after}`,
    {headers: phone.headers},
  );
  stream.ended = reply.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({write: text => parser.feed(text)}));
  return stream;
}

const hasGot = (stream, expected) =>
  eventually(() => expect(titles(stream.notifications)).toEqual(expected));

test('a stream gives what was missed, then what comes, across a restart', async () => {
  const v = await site.village();
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  await announce(site, v, 'alerts', 'Missed');
  const server = await startServer();
  const first = await connect(server, phone);
  await announce(site, v, 'alerts', 'Live\n\nevent: replaced');
  await hasGot(first, ['Missed', 'Live\n\nevent: replaced']);

  await server.app.close();
  await first.ended;
  await announce(site, v, 'alerts', 'While down');
  const after = first.notifications.at(-1).sequence;
  await hasGot(await connect(await startServer(), phone, after), [
    'While down',
  ]);
});

test('simultaneous writers lose and repeat nothing for devices that connect meanwhile', async () => {
  const v = await site.village();
  const servers = [await startServer(), await startServer()];
  const phones = await Promise.all(
    Array.from({length: 6}, () => listen(v.guest, [`${v.slug}:alerts`])),
  );
  const streams = [];
  const writes = [];
  for (const [index, phone] of phones.entries()) {
    for (let n = 0; n < 10; n++) {
      writes.push(announce(site, v, 'alerts', `Alert ${index}.${n}`));
    }
    streams.push(await connect(servers[index % 2], phone));
  }
  await Promise.all(writes);

  const inOrder = titles(await phones[0].received());
  expect(new Set(inOrder).size).toBe(60);
  await Promise.all(streams.map(stream => hasGot(stream, inOrder)));
});

test('an open stream follows a sign-out and a topic switched off', async () => {
  const v = await site.village();
  const marie = await v.resident();
  const phone = await listen(marie, [`${v.slug}:alerts`, `${v.slug}:deals`]);
  const stream = await connect(await startServer(), phone);
  await tell(site, v, marie, 'Signed in');
  await hasGot(stream, ['Signed in']);

  await phone.register([`${v.slug}:alerts`]);
  await marie.post('/auth/sign-out', {
    refreshToken: marie.session.refreshToken,
  });
  await tell(site, v, marie, 'Signed out');
  await announce(site, v, 'deals', 'Switched off');
  await announce(site, v, 'alerts', 'Still on');
  await hasGot(stream, ['Signed in', 'Still on']);
});

test('a device’s newer stream takes the place of its older one', async () => {
  const v = await site.village();
  const phone = await listen(v.guest, [`${v.slug}:alerts`]);
  const server = await startServer();
  const older = await connect(server, phone);
  const newer = await connect(server, phone);
  await older.ended;
  expect(older.events.at(-1)).toBe('replaced');

  await announce(site, v, 'alerts', 'Once');
  await hasGot(newer, ['Once']);
});

test.each([
  {inAll: 1, perAddress: 9},
  {inAll: 9, perAddress: 1},
])('past the limits %o a stream is refused until one closes', async limits => {
  const hub = new Hub(site.db, limits);
  const app = Fastify({forceCloseConnections: true})
    .addHook('preClose', () => hub.close())
    .get('/:id', ({params}, reply) => hub.open(params.id, 0, reply));
  const {url} = await startServer(app);

  const first = await fetch(`${url}/first`);
  expect((await fetch(`${url}/second`)).status).toBe(429);
  await first.body.cancel();
  await eventually(async () =>
    expect((await fetch(`${url}/second`)).status).toBe(200),
  );
});
