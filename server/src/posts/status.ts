import {
  RENEWAL_DAYS,
  canRenew,
  hasExpired,
} from '@village/contract/posts/lifecycle';
import type {Post} from '@village/contract/posts/post';

import {flag} from '../db/tables';
import {now} from '../db/values';
import {conflict, forbidden} from '../http/refusals';
import {mustNotBeBarred} from '../moderation/bars';
import {decide} from '../moderation/hiding';
import {withdrawNotifications} from '../notifications/withdraw';
import {fullLifeFromNow} from './editing';
import {itemKindOf, toItem} from './item';
import type {PostKind, Writing} from './kind';
import {ensureRoom} from './quota';
import {isRunning, mustOwn, targetOf, updatePost} from './store';
import type {PostRow} from './tables';

async function moderate({trx, caller}: Writing, row: PostRow, hidden: boolean) {
  if (!caller.isOperator) {
    throw forbidden({
      fr: 'Seule la mairie peut masquer ou rétablir une annonce.',
      en: 'Only the town hall can hide or restore a post.',
    });
  }
  const subject = {
    key: {itemType: row.type, itemId: row.id},
    kind: itemKindOf(row.type),
    item: toItem(row),
  };
  await decide(trx, subject, {hidden});
  return {...row, hidden: flag(hidden)};
}

async function resolve({trx, caller}: Writing, row: PostRow) {
  mustOwn(row, caller);
  await withdrawNotifications(trx, targetOf(row));
  return updatePost(trx, row.id, {resolvedAt: row.resolvedAt ?? now()});
}

async function reopen(writing: Writing, kind: PostKind, row: PostRow) {
  mustOwn(row, writing.caller);
  await mustNotBeBarred(writing.trx, row.village, row.ownerId);
  if (!hasExpired(row, Date.now())) {
    await ensureRoom(writing, kind);
  }
  return updatePost(writing.trx, row.id, {resolvedAt: null});
}

/** An owner resolves and reopens; an operator hides and restores. Expiry is the clock's alone. */
export async function changeStatus(
  writing: Writing,
  kind: PostKind,
  row: PostRow,
  status: Post['status'],
): Promise<PostRow> {
  if (status === 'resolved') {
    return resolve(writing, row);
  }
  const hidden = status === 'hidden';
  if (flag(hidden) !== row.hidden) {
    return moderate(writing, row, hidden);
  }
  return status === 'open' && row.resolvedAt ? reopen(writing, kind, row) : row;
}

export async function renewPost(
  writing: Writing,
  kind: PostKind,
  row: PostRow,
): Promise<PostRow> {
  await mustNotBeBarred(writing.trx, row.village, row.ownerId);
  if (!canRenew(row, Date.now())) {
    throw conflict('not_renewable', {
      fr: `Une annonce non résolue se prolonge à partir de ses ${RENEWAL_DAYS} derniers jours.`,
      en: `An unresolved post can be renewed from its last ${RENEWAL_DAYS} days on.`,
    });
  }
  if (!isRunning(row)) {
    await ensureRoom(writing, kind);
  }
  return updatePost(writing.trx, row.id, {
    expiresAt: fullLifeFromNow(kind),
    reminded: 0,
  });
}
