import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {keyOn, readShelf} from './keys';
import {splitText} from './splitText';

export interface SavedReply {
  body: unknown;
  etag: string | null;
  /** When the server last vouched for it, which is also its last use online. */
  savedAt: number;
  /** It leaves the device with the account that read it. */
  personal: boolean;
}

/** Stored apart from the body, so that making room reads no body. */
interface Label extends Omit<SavedReply, 'body'> {
  length: number;
  parts: number;
}

/** A reply never displaces one of a higher rank. */
export type RankOf = (url: string) => number;

/** A character takes 3 bytes at most, and Android cannot read back 2 MB. */
const PART_LENGTH = 500_000;
/** In characters. A browser offers about 5 million. */
export const MAX_LENGTH = Platform.OS === 'web' ? 4_500_000 : 12_000_000;
export const MAX_REPLIES = 400;

let lastJob: Promise<unknown> = Promise.resolve();

/** Runs jobs one at a time. A storage fault only means that nothing is saved. */
function inTurn<Result>(job: () => Promise<Result>) {
  const result = lastJob.then(job).catch(() => undefined);
  lastJob = result;
  return result;
}

const partKey = (url: string, index: number) => keyOn('part', `${index}${url}`);

const partKeys = (url: string, {parts}: Label) =>
  Array.from({length: parts}, (_, index) => partKey(url, index));

async function readLabel(url: string): Promise<Label | null> {
  return JSON.parse(
    (await AsyncStorage.getItem(keyOn('reply', url))) ?? 'null',
  );
}

async function remove(url: string): Promise<void> {
  const label = await readLabel(url);
  if (label) {
    await AsyncStorage.multiRemove([
      ...partKeys(url, label),
      keyOn('reply', url),
    ]);
  }
}

async function tryToWrite(url: string, label: Label, parts: string[]) {
  try {
    await remove(url);
    await AsyncStorage.multiSet([
      [keyOn('reply', url), JSON.stringify(label)],
      ...parts.map((part, index): [string, string] => [
        partKey(url, index),
        part,
      ]),
    ]);
    return true;
  } catch {
    await remove(url);
    return false;
  }
}

const fits = (labels: Label[]) =>
  labels.length <= MAX_REPLIES &&
  labels.reduce((sum, {length}) => sum + length, 0) <= MAX_LENGTH;

export function loadReply(url: string): Promise<SavedReply | undefined> {
  return inTurn(async () => {
    const label = await readLabel(url);
    if (!label) {
      return undefined;
    }
    const parts = await AsyncStorage.multiGet(partKeys(url, label));
    const json = parts.map(([, part]) => part).join('');
    const {etag, savedAt, personal, length} = label;
    if (json.length !== length) {
      await remove(url);
      return undefined;
    }
    return {body: JSON.parse(json), etag, savedAt, personal};
  });
}

/** Makes room by dropping the lowest rank first, then the least recently used. */
export function saveReply(url: string, reply: SavedReply, rankOf: RankOf) {
  return inTurn(async () => {
    const {body, ...facts} = reply;
    const json = JSON.stringify(body);
    const parts = splitText(json, PART_LENGTH);
    const label = {...facts, length: json.length, parts: parts.length};

    const others = (await readShelf<Label>('reply'))
      .filter(([other]) => other !== url)
      .map(([other, its]) => ({...its, url: other, rank: rankOf(other)}))
      .sort((a, b) => a.rank - b.rank || a.savedAt - b.savedAt);
    const rank = rankOf(url);
    const kept = [label, ...others.filter(other => other.rank > rank)];
    const spare = others.filter(other => other.rank <= rank);
    if (!fits(kept)) {
      return;
    }
    while (!(
      fits([...kept, ...spare]) && (await tryToWrite(url, label, parts))
    )) {
      const oldest = spare.shift();
      if (!oldest) {
        return;
      }
      await remove(oldest.url);
    }
  });
}

/** Records that a saved reply is still right. False when it is not saved. */
export async function confirmReply(url: string, {etag, savedAt}: SavedReply) {
  const confirmed = await inTurn(async () => {
    const label = await readLabel(url);
    if (label?.etag !== etag) {
      return false;
    }
    await AsyncStorage.setItem(
      keyOn('reply', url),
      JSON.stringify({...label, savedAt}),
    );
    return true;
  });
  return confirmed ?? false;
}

export function dropReply(url: string) {
  return inTurn(() => remove(url));
}

export function dropPersonalReplies() {
  return inTurn(async () => {
    for (const [url, {personal}] of await readShelf<Label>('reply')) {
      if (personal) {
        await remove(url);
      }
    }
  });
}
