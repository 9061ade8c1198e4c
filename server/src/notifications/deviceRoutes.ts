import {
  afterQuerySchema,
  deviceSchema,
} from '@village/contract/notifications/schemas';

import type {Context} from '../context';
import {wholePage} from '../db/paging';
import type {Api} from '../http/api';
import {listedFor, missedBy} from './deliveries';
import {deviceIdOf, registerDevice, requireDeviceId} from './devices';
import {Hub} from './hub';

export function deviceRoutes(api: Api, {db}: Context): void {
  const hub = new Hub(db);
  api.app.addHook('preClose', () => hub.close());

  api.route(
    'POST /devices',
    {
      summary: 'Registers a device, or changes its topics and its account',
      access: 'anyone',
      body: deviceSchema,
    },
    ({body, caller, request}) => registerDevice(db, body, caller, request.ip),
  );

  api.route(
    'GET /devices/current/notifications',
    {
      summary:
        'Lists the notifications of the device named by X-Device-Token, and the caller’s own',
      access: 'anyone',
    },
    async ({request, caller}) =>
      wholePage(await listedFor(db, deviceIdOf(request), caller?.id)),
  );

  api.route(
    'GET /devices/current/missed',
    {
      summary:
        'Gives the device named by X-Device-Token what it missed and is still of use',
      access: 'anyone',
      query: afterQuerySchema,
    },
    async ({request, query: {after = 0}}) =>
      wholePage(await missedBy(db, await requireDeviceId(db, request), after)),
  );

  api.route(
    'GET /devices/current/stream',
    {
      summary:
        'Sends the device named by X-Device-Token what it missed, then what comes, as server-sent events',
      access: 'anyone',
      query: afterQuerySchema,
    },
    async ({request, reply, query: {after = 0}}) =>
      hub.open(await requireDeviceId(db, request), after, reply),
  );
}
