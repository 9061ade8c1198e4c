import {transact} from '../src/db/write';
import {notifyTopics, notifyUsers} from '../src/notifications/notify';

const notice = (village, title, fields) => ({
  village: village.slug,
  title,
  body: 'Some details',
  target: `village:${village.slug}`,
  ...fields,
});

export function announce(site, village, kinds, title, fields = {}) {
  const topics = [kinds].flat().map(kind => `${village.slug}:${kind}`);
  return transact(site.db, trx =>
    notifyTopics(trx, topics, notice(village, title, fields)),
  );
}

export function tell(site, village, people, title, fields = {}) {
  const ids = [people].flat().map(person => person.id);
  return transact(site.db, trx =>
    notifyUsers(trx, ids, notice(village, title, fields)),
  );
}

export const titles = notifications => notifications.map(({title}) => title.en);
