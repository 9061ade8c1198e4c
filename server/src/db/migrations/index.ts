import type {Migration} from 'kysely';

import * as core from './01-core';
import * as entries from './02-entries';
import * as phoneApps from './03-phone-apps';
import * as upkeep from './04-upkeep';
import * as imports from './05-imports';
import * as notifications from './06-notifications';
import * as posts from './07-posts';
import * as messages from './08-messages';
import * as moderation from './09-moderation';
import * as publishers from './10-publishers';
import * as agenda from './11-agenda';
import * as network from './12-network';
import * as deals from './13-deals';
import * as numbers from './14-numbers';
import * as polls from './15-polls';

/** A released migration never changes: add a new one at the end. */
export const migrations: Record<string, Migration> = {
  '01-core': core,
  '02-entries': entries,
  '03-phone-apps': phoneApps,
  '04-upkeep': upkeep,
  '05-imports': imports,
  '06-notifications': notifications,
  '07-posts': posts,
  '08-messages': messages,
  '09-moderation': moderation,
  '10-publishers': publishers,
  '11-agenda': agenda,
  '12-network': network,
  '13-deals': deals,
  '14-numbers': numbers,
  '15-polls': polls,
};
