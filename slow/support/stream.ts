import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {get} from 'node:http';

import {DEVICE_HEADER} from '@village/contract/notifications/device';
import {createParser} from 'eventsource-parser';
import {onTestFinished} from 'vitest';

/** A device that keeps what it receives, and resumes on any server as the app does. */
export async function registeredDevice(api, topics) {
  const token = randomUUID();
  await api.call('POST /devices', {body: {token, platform: 'android', topics}});
  const received = [];
  return {
    token,
    titles: () => received.map(({title}) => title.fr),
    async connect(server) {
      const after = received.at(-1)?.sequence ?? 0;
      const request = get(
        `${server.url}/api/v1/devices/current/stream?after=${after}`,
        {
          headers: {[DEVICE_HEADER]: token},
        },
      );
      onTestFinished(() => request.destroy());
      const parser = createParser({
        onEvent: ({event, data}) =>
          event === 'notification' && received.push(JSON.parse(data)),
      });
      const [response] = await once(request, 'response');
      response
        .setEncoding('utf8')
        .on('data', text => parser.feed(text))
        .on('error', () => {});
    },
  };
}
