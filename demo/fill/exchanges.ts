import type {Stage} from '../Stage';
import {ABUSE_REPORTS, CONVERSATIONS} from '../data/exchanges';

export async function addConversations(stage: Stage) {
  for (const {itemType, post, messages} of CONVERSATIONS) {
    const [[opener, opening], ...replies] = messages;
    const {id} = await stage.as(opener).call('POST /me/conversations', {
      itemType,
      itemId: stage.idOf(post),
      body: opening,
    });
    for (const [author, body] of replies) {
      await stage
        .as(author)
        .call('POST /me/conversations/:id/messages', {body}, {id});
    }
  }
}

export async function addAbuseReports(stage: Stage) {
  for (const {by, itemType, post, reason} of ABUSE_REPORTS) {
    await stage.as(by).call('POST /villages/:slug/reports', {
      itemType,
      itemId: stage.idOf(post),
      reason,
    });
  }
}
