import {DAY_MS} from '@village/contract/time/days';

import type {Db} from '../db/tables';
import {now} from '../db/values';

export const SILENT_CONVERSATION_DAYS = 365;

export async function purgeConversations(db: Db): Promise<void> {
  await db
    .deleteFrom('conversations')
    .where('lastMessageAt', '<', now(-SILENT_CONVERSATION_DAYS * DAY_MS))
    .execute();
}
