import type {PostType} from '@village/contract/posts/post';
import {DAY_MS, HOUR_MS} from '@village/contract/time/days';
import {pageQuery} from '@village/contract/validation/fields';

import {adKind} from '../classifieds/adKind';
import {mapPage, pageOf} from '../db/paging';
import type {Feature} from '../feature';
import {reportKind} from '../lostfound/reportKind';
import type {PostKind} from './kind';
import {presentPost} from './present';
import {remindOfExpiry} from './reminders';
import {purgeOldPosts, removePostsOf} from './removal';

const KINDS: Record<PostType, PostKind> = {
  lostfound: reportKind,
  classified: adKind,
};

export const posts: Feature = {
  routes(api, {db, secret}) {
    api.route(
      'GET /me/posts',
      {
        summary: 'Lists one’s own reports and ads, in every village and state',
        access: 'user',
        query: pageQuery,
      },
      async ({caller, query: {cursor}}) => {
        const own = db
          .selectFrom('posts')
          .innerJoin('villages', 'villages.slug', 'posts.village')
          .selectAll('posts')
          .select('villages.name as villageName')
          .where('posts.ownerId', '=', caller.id);
        return mapPage(
          await pageOf(own, {by: 'posts.createdAt', direction: 'desc', cursor}),
          row => ({
            ...presentPost(secret, KINDS[row.type], row, caller.id),
            villageName: row.villageName,
          }),
        );
      },
    );
  },
  jobs: [
    {
      name: 'remind of expiring posts',
      everyMs: HOUR_MS,
      run: ({db}) => remindOfExpiry(db),
    },
    {
      name: 'purge old posts',
      everyMs: DAY_MS,
      run: ({db}) => purgeOldPosts(db),
    },
  ],
  forgetUser: removePostsOf,
};
