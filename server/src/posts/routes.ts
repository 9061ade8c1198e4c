import {collectionOf} from '@village/contract/posts/post';

import type {Caller} from '../accounts/caller';
import type {Context} from '../context';
import {writeVillage} from '../db/write';
import type {Api} from '../http/api';
import type {VillageCall} from '../http/route';
import {createPost, editPost} from './editing';
import type {PostKind, Writing} from './kind';
import {listPosts} from './listing';
import {presentPost} from './present';
import {removePost} from './removal';
import {createPostSearch} from './search';
import {changeStatus, renewPost} from './status';
import {mustOwn, requireOwnPost, requireVisiblePost} from './store';
import type {PostRow} from './tables';

export function postRoutes(api: Api, context: Context, kind: PostKind): void {
  const {db, secret} = context;
  const {type, noun, schemas} = kind;
  const path = collectionOf(type);
  const search = createPostSearch(context, kind);
  const keyOf = ({slug, id}: {slug: string; id: string}) => ({
    type,
    village: slug,
    id,
  });

  async function save(
    call: VillageCall & {caller: Caller},
    work: (writing: Writing) => Promise<PostRow>,
  ) {
    const {village, caller} = call;
    const neighbours = await call.neighbours();
    const row = await writeVillage(db, village.slug, trx =>
      work({trx, caller, village, neighbours}),
    );
    return presentPost(secret, kind, row, caller.id);
  }

  api.route(
    `GET ${path}`,
    {
      summary: `Lists or searches each current ${noun}, newest first`,
      access: 'anyone',
      sharedBy: 'everyone',
      query: schemas.query,
    },
    // Each kind lists its own type of post, which the two routes' union cannot say.
    call =>
      (call.query.q
        ? search(call, call.query)
        : listPosts(context, kind, call, call.query)) as Promise<never>,
  );

  api.route(
    `GET ${path}/:id`,
    {
      summary: `Gives a ${noun}; a hidden one to its owner and the operator only`,
      access: 'anyone',
      sharedBy: 'guests',
    },
    async ({params, caller, staleAt}) => {
      const row = await requireVisiblePost(db, keyOf(params), caller);
      staleAt(row.expiresAt);
      return presentPost(secret, kind, row, caller?.id);
    },
  );

  api.route(
    `POST ${path}`,
    {summary: `Posts a ${noun}`, access: 'user', body: schemas.create},
    call => save(call, writing => createPost(writing, kind, call.body)),
  );

  api.route(
    `PATCH ${path}/:id`,
    {
      summary: `Edits one’s own ${noun}; the operator may only hide or restore`,
      access: 'user',
      body: schemas.change,
    },
    call =>
      save(call, async writing => {
        const {params, caller} = call;
        const {status, ...changes} = call.body;
        const isEdit = Object.keys(changes).length > 0;
        const before = await requireVisiblePost(
          writing.trx,
          keyOf(params),
          caller,
        );
        if (isEdit || !caller.isOperator) {
          mustOwn(before, caller);
        }
        const row = status
          ? await changeStatus(writing, kind, before, status)
          : before;
        return isEdit ? editPost(writing, kind, row, changes) : row;
      }),
  );

  api.route(
    `POST ${path}/:id/renew`,
    {
      summary: `Gives one’s own ${noun} a full period from now`,
      access: 'user',
      status: 200,
    },
    call =>
      save(call, async writing => {
        const key = keyOf(call.params);
        const row = await requireOwnPost(writing.trx, key, call.caller);
        return renewPost(writing, kind, row);
      }),
  );

  api.route(
    `DELETE ${path}/:id`,
    {summary: `Deletes one’s own ${noun}, with its photos`, access: 'user'},
    ({params, caller}) =>
      writeVillage(db, params.slug, async trx =>
        removePost(trx, await requireOwnPost(trx, keyOf(params), caller)),
      ),
  );
}
