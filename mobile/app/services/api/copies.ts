import {followedVillages, homeSlug} from '../../common/homeVillage';
import {readPreference} from '../../common/preferences';
import {
  confirmReply,
  dropPersonalReplies,
  dropReply,
  loadReply,
  saveReply,
  type SavedReply,
} from '../storage/savedReplies';

const MAX_IN_MEMORY = 60;

/** The latest replies, already parsed, oldest first. */
const inMemory = new Map<string, Promise<SavedReply | undefined>>();
let accountEra = 0;

/** Above all the important numbers, and the village record that they need. */
function rankOf(url: string): number {
  const [, slug, rest] = /^\/villages\/([^/?]+)([^?]*)/.exec(url) ?? [];
  const isHome = slug === homeSlug();
  if (!slug || !(isHome || readPreference(followedVillages).includes(slug))) {
    return 0;
  }
  const isVital = rest === '' || rest === '/numbers';
  return (isVital ? 3 : 1) + Number(isHome);
}

function remember(url: string, copy: Promise<SavedReply | undefined>) {
  inMemory.delete(url);
  inMemory.set(url, copy);
  const [oldest] = inMemory.keys();
  if (oldest && inMemory.size > MAX_IN_MEMORY) {
    inMemory.delete(oldest);
  }
  return copy;
}

/** The last reply to a GET, from memory or else from the device's storage. */
export function copyOf(url: string): Promise<SavedReply | undefined> {
  return remember(url, inMemory.get(url) ?? loadReply(url));
}

/**
 * Call before asking the server. The function returned keeps the reply, unless
 * the account has left meanwhile.
 */
export function prepareCopy(url: string, {save}: {save: boolean}) {
  const era = accountEra;
  return async (reply: SavedReply): Promise<void> => {
    if (era !== accountEra) {
      return;
    }
    remember(url, Promise.resolve(reply));
    const isSaved = !save || (reply.etag && (await confirmReply(url, reply)));
    if (!isSaved && era === accountEra) {
      await saveReply(url, reply, rankOf);
    }
  };
}

export function dropCopy(url: string): void {
  inMemory.delete(url);
  dropReply(url);
}

export function forgetPersonalCopies(): void {
  accountEra += 1;
  inMemory.clear();
  dropPersonalReplies();
}
