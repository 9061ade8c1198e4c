import type {Topic} from '@village/contract/notifications/topics';

import {definePreference} from '../common/preferences';

const personal = {personal: true};

export const chosenTopics = definePreference<readonly Topic[]>(
  'push/chosen',
  [],
  personal,
);

/** Stays after a sign-out, which must not switch anything back on. */
export const mutedTopics = definePreference<readonly Topic[]>('push/muted', []);

/** The account whose topics this device has taken in. */
export const joinedAccount = definePreference<string | null>(
  'push/joined',
  null,
  personal,
);

/** The sequence number of the last notification received. */
export const position = definePreference<number>('push/position', 0);

export const seenIds = definePreference<string[]>('push/seen', []);

export const hasAskedPermission = definePreference<boolean>(
  'push/asked',
  false,
);

export const hasDismissedCard = definePreference<boolean>(
  'push/dismissed',
  false,
);
