import {
  DEVICE_HEADER,
  type Device,
  type DeviceRegistration,
} from '@village/contract/notifications/device';
import {deviceToken} from '@village/contract/notifications/schemas';
import {DAY_MS} from '@village/contract/time/days';
import type {FastifyRequest} from 'fastify';

import type {Caller} from '../accounts/caller';
import type {Db, Trx} from '../db/tables';
import {spend} from '../db/throttle';
import {now} from '../db/values';
import {transact} from '../db/write';
import {invalid, notFound, tooFast} from '../http/refusals';
import {digest} from '../signing';
import {updateAccountTopics} from './accountTopics';
import {lastSequence} from './sequence';
import {accountAudience, type Audience, type DeviceRow} from './tables';

/** A mobile network puts many phones behind one address. */
const NEW_DEVICES_PER_ADDRESS = {limit: 5000, windowMs: DAY_MS};

function findDevice(db: Db, id: string): Promise<DeviceRow | undefined> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export function deviceIdOf(request: FastifyRequest): string {
  const {value, error} = deviceToken
    .required()
    .validate(request.headers[DEVICE_HEADER]);
  if (error) {
    throw invalid(DEVICE_HEADER, {
      fr: 'Le jeton de l’appareil est absent ou incorrect.',
      en: 'The device’s token is missing or malformed.',
    });
  }
  return digest(value);
}

export async function requireDeviceId(
  db: Db,
  request: FastifyRequest,
): Promise<string> {
  const device = await findDevice(db, deviceIdOf(request));
  if (!device) {
    throw notFound({
      fr: 'Cet appareil n’est pas inscrit.',
      en: 'This device is not registered.',
    });
  }
  return device.id;
}

async function compare(db: Db, deviceId: string, wanted: Set<Audience>) {
  const rows = await db
    .selectFrom('subscriptions')
    .select('audience')
    .where('deviceId', '=', deviceId)
    .execute();
  const held = new Set(rows.map(row => row.audience));
  return {
    added: [...wanted].filter(audience => !held.has(audience)),
    removed: [...held].filter(audience => !wanted.has(audience)),
  };
}

async function subscribe(
  trx: Trx,
  deviceId: string,
  wanted: Set<Audience>,
  resumeFrom = Infinity,
) {
  const {added, removed} = await compare(trx, deviceId, wanted);
  if (removed.length > 0) {
    await trx
      .deleteFrom('subscriptions')
      .where('deviceId', '=', deviceId)
      .where('audience', 'in', removed)
      .execute();
  }
  if (added.length > 0) {
    const since = Math.min(resumeFrom, await lastSequence(trx));
    await trx
      .insertInto('subscriptions')
      .values(added.map(audience => ({deviceId, audience, since})))
      .execute();
  }
  return {added, removed};
}

/** An app registers each time it connects, and mostly has nothing new to say. */
async function isUpToDate(
  db: Db,
  known: DeviceRow,
  {sessionId, platform}: DeviceRow,
  wanted: Set<Audience>,
): Promise<boolean> {
  const {added, removed} = await compare(db, known.id, wanted);
  return (
    known.sessionId === sessionId &&
    known.platform === platform &&
    known.updatedAt > now(-DAY_MS) &&
    added.length + removed.length === 0
  );
}

/** Sets a device's topics, and ties it to the caller's session or, for a guest, to none. */
export async function registerDevice(
  db: Db,
  {token, platform, topics, after}: DeviceRegistration,
  caller: Caller | undefined,
  address: string,
): Promise<Device> {
  const row: DeviceRow = {
    id: digest(token),
    platform,
    sessionId: caller?.sessionId ?? null,
    updatedAt: now(),
  };
  const wanted = new Set<Audience>(topics);
  const device = {userId: caller?.id ?? null, platform, topics};
  if (caller) {
    wanted.add(accountAudience(caller.id));
  }

  const known = await findDevice(db, row.id);
  if (known && (await isUpToDate(db, known, row, wanted))) {
    return {...device, updatedAt: known.updatedAt};
  }
  await transact(db, async trx => {
    const allowance = {key: `devices ${address}`, ...NEW_DEVICES_PER_ADDRESS};
    if (!known && !(await spend(trx, allowance))) {
      throw tooFast();
    }
    await trx
      .insertInto('devices')
      .values(row)
      .onConflict(clash => clash.column('id').doUpdateSet(row))
      .execute();
    // A device that has a position but no row was lost to a restore or a purge.
    const resumeFrom = !known && after ? after : undefined;
    const changes = await subscribe(trx, row.id, wanted, resumeFrom);
    if (caller) {
      const hasJustSignedIn = known?.sessionId !== caller.sessionId;
      await updateAccountTopics(
        trx,
        caller.id,
        hasJustSignedIn ? {added: topics, removed: []} : changes,
      );
    }
  });
  return {...device, updatedAt: row.updatedAt};
}
