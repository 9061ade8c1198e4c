import type {User} from '@village/contract/accounts/user';
import {
  activeTopics,
  joinAccount,
  type Choices,
} from '@village/contract/notifications/choices';
import {isTopic, type Topic} from '@village/contract/notifications/topics';
import {useMemo} from 'react';

import {homeSlug, useHomeSlug} from '../common/homeVillage';
import {
  readPreference,
  usePreference,
  writePreference,
} from '../common/preferences';
import {askPermissionOnce} from './permission';
import {chosenTopics, joinedAccount, mutedTopics} from './preferences';

function readChoices(): Choices {
  return {
    home: homeSlug(),
    chosen: readPreference(chosenTopics),
    muted: readPreference(mutedTopics),
  };
}

function writeChoices({chosen, muted}: Choices): void {
  writePreference(chosenTopics, chosen);
  writePreference(mutedTopics, muted);
}

export function currentTopics(): Topic[] {
  return activeTopics(readChoices());
}

export function useChoices(): Choices {
  const home = useHomeSlug();
  const [chosen] = usePreference(chosenTopics);
  const [muted] = usePreference(mutedTopics);
  return useMemo(() => ({home, chosen, muted}), [home, chosen, muted]);
}

/** A user's own change. Asking for more is the moment to ask for the permission. */
export function choose(change: (choices: Choices) => Choices): void {
  const before = currentTopics().length;
  writeChoices(change(readChoices()));
  if (currentTopics().length > before) {
    askPermissionOnce();
  }
}

/** Once for each sign-in, and only when the home village says what the defaults are. */
export function adoptAccountTopics(user: User | null): void {
  if (user && homeSlug() && readPreference(joinedAccount) !== user.id) {
    writeChoices(joinAccount(readChoices(), user.topics.filter(isTopic)));
    writePreference(joinedAccount, user.id);
  }
}
