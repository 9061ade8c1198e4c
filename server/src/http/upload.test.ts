import {once} from 'node:events';
import {Agent, request} from 'node:http';
import {text} from 'node:stream/consumers';

import {API_PREFIX} from '@village/contract/api';
import {beforeAll, expect, onTestFinished, test} from 'vitest';

import {useSite} from '../../test/site';
import {fileField, multipart} from '../../test/walk/requests';

const site = useSite();
let origin;

beforeAll(async () => {
  origin = await site.app.listen({port: 0, host: '127.0.0.1'});
});

/** An operator whose uploads follow one another on a single connection. */
async function uploader(path) {
  const {slug, operator} = await site.village();
  const agent = new Agent({keepAlive: true, maxSockets: 1});
  onTestFinished(() => agent.destroy());
  const authorization = `Bearer ${operator.session.accessToken}`;
  return async ({body, headers}) => {
    const sent = request(`${origin}${API_PREFIX}/villages/${slug}/${path}`, {
      method: 'POST',
      agent,
      headers: {...headers, authorization},
    });
    const [reply] = await once(sent.end(body), 'response');
    await text(reply);
    return reply.statusCode;
  };
}

test.each(['photos', 'imports'])(
  'an upload to %s that stops short is refused',
  async path => {
    const upload = await uploader(path);
    const whole = await multipart([fileField('Nom\nCafé\n'.repeat(50))]);
    expect(await upload({...whole, body: whole.body.subarray(0, -60)})).toBe(
      422,
    );
  },
);

test('a connection still serves after an upload is refused halfway', async () => {
  const upload = await uploader('photos');
  const fields = Array.from({length: 20}, (_, index) => [`f${index}`, 'x']);
  const crowded = await multipart([
    ...fields,
    fileField(Buffer.alloc(2 ** 22)),
  ]);
  expect(await upload(crowded)).toBe(422);
  expect(await upload(crowded)).toBe(422);
});
