import {
  firstMessageSchema,
  inboxQuerySchema,
  messageSchema,
  readSchema,
} from '@village/contract/messages/schemas';
import {pageQuery} from '@village/contract/validation/fields';

import type {Context} from '../context';
import {mapPage, pageOf} from '../db/paging';
import {transact} from '../db/write';
import type {Api} from '../http/api';
import {conversationDetail, inboxOf} from './inbox';
import {countUnread, markRead} from './reading';
import {sendMessage, writeToOwner} from './sending';
import {requireConversation, toMessage} from './store';

export function messageRoutes(api: Api, {db}: Context): void {
  api.route(
    'GET /me/conversations',
    {
      summary: 'Lists one’s conversations in every village, the latest first',
      access: 'user',
      query: inboxQuerySchema,
    },
    ({caller, query}) => inboxOf(db, caller.id, query),
  );

  api.route(
    'POST /me/conversations',
    {
      summary: 'Writes to the owner of a report or an ad',
      access: 'user',
      body: firstMessageSchema,
    },
    async ({caller, body}) => {
      const sent = await transact(db, trx => writeToOwner(trx, caller, body));
      return conversationDetail(db, caller.id, sent.conversationId);
    },
  );

  api.route(
    'GET /me/conversations/unread',
    {summary: 'Counts one’s unread messages', access: 'user'},
    async ({caller}) => ({count: await countUnread(db, caller.id)}),
  );

  api.route(
    'GET /me/conversations/:id',
    {summary: 'Gives a conversation to either of its people', access: 'user'},
    ({caller, params}) => conversationDetail(db, caller.id, params.id),
  );

  api.route(
    'GET /me/conversations/:id/messages',
    {
      summary: 'Lists a conversation’s messages, newest first',
      access: 'user',
      query: pageQuery,
    },
    async ({caller, params: {id}, query: {cursor}}) => {
      const conversation = await requireConversation(db, caller.id, id);
      const all = db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', id);
      return mapPage(
        await pageOf(all, {by: 'createdAt', direction: 'desc', cursor}),
        row => toMessage(conversation, row, caller.id),
      );
    },
  );

  api.route(
    'POST /me/conversations/:id/messages',
    {summary: 'Replies in a conversation', access: 'user', body: messageSchema},
    ({caller, params: {id}, body}) =>
      transact(db, async trx => {
        const conversation = await requireConversation(trx, caller.id, id);
        const sent = await sendMessage(trx, caller, id, body);
        return toMessage(conversation, sent, caller.id);
      }),
  );

  api.route(
    'POST /me/conversations/:id/read',
    {
      summary: 'Marks a conversation as read up to an instant',
      access: 'user',
      body: readSchema,
    },
    ({caller, params: {id}, body}) =>
      transact(db, async trx => {
        await requireConversation(trx, caller.id, id);
        await markRead(trx, caller.id, id, body.upTo);
      }),
  );
}
