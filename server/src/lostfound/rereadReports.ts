import {setImmediate} from 'node:timers/promises';

import {HOUR_MS} from '@village/contract/time/days';

import {writeVillage} from '../db/write';
import type {Job} from '../feature';
import {currentPosts} from '../posts/store';
import type {ReportRow} from '../posts/tables';
import {profileColumn, storedProfile} from './rows';

/** Brings stored profiles in line with the vocabulary, which an upgrade may change. */
export const rereadReports: Job = {
  name: 'reread-reports',
  everyMs: HOUR_MS,
  async run({db}) {
    const villages = await db.selectFrom('villages').select('slug').execute();
    for (const {slug} of villages) {
      const rows = await currentPosts(db, 'lostfound', [slug])
        .selectAll()
        .$castTo<ReportRow>()
        .execute();
      for (const row of rows) {
        await setImmediate();
        const profile = profileColumn(
          {...row, colours: JSON.parse(row.colours)},
          storedProfile(row).chips,
        );
        if (profile !== row.profile) {
          await writeVillage(db, slug, trx =>
            trx
              .updateTable('posts')
              .set({profile})
              .where('id', '=', row.id)
              .where('profile', '=', row.profile)
              .execute(),
          );
        }
      }
    }
  },
};
