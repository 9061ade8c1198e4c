import {aLostCat, postReport} from './posts';

export const inbox = '/me/conversations';

/** A lost cat's owner, and a finder who has written to them once. */
export async function startTalk(village, finder = undefined) {
  const post = await postReport(village, aLostCat());
  const writer = finder ?? (await village.resident());
  const about = {itemType: 'lostfound', itemId: post.id};
  const conversation = await writer.create(inbox, {
    ...about,
    body: 'Elle est chez moi.',
  });
  const url = `${inbox}/${conversation.id}`;
  return {
    post,
    about,
    conversation,
    url,
    messages: `${url}/messages`,
    owner: post.owner,
    finder: writer,
  };
}

export async function statusOf(reply) {
  return (await reply).status;
}

/** Has that many new residents report an item, all at once. */
export async function reportBy(count, village, about, reason = 'scam') {
  const reporters = [];
  while (reporters.length < count) {
    reporters.push(await village.resident());
  }
  await Promise.all(
    reporters.map(one => one.post('reports', {...about, reason})),
  );
  return reporters;
}
