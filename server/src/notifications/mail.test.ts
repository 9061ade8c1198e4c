import {MINUTE_MS} from '@village/contract/time/days';
import {expect, test, vi} from 'vitest';

import {announce, tell} from '../../test/notices';
import {useSite} from '../../test/site';
import {now} from '../db/values';
import {markTargetRead} from './withdraw';

const site = useSite({
  mail: true,
  environment: {PUBLIC_URL: 'https://village.example.org'},
});

async function mailsTo(person, minutesLater) {
  site.travel(minutesLater * MINUTE_MS);
  await site.runJob('mail unread notifications');
  return site.mails.filter(mail => mail.to === person.email);
}

test('an unread notification is e-mailed once, in the account’s language', async () => {
  const v = await site.village();
  const marie = await v.resident();
  const title = {fr: 'Nouveau\nmessage', en: 'New message'};
  await tell(site, v, marie, title, {target: 'conversation:abc'});
  await announce(site, v, 'alerts', 'For everyone');
  expect(await mailsTo(marie, 5)).toEqual([]);

  await mailsTo(marie, 15);
  const [mail, ...others] = await mailsTo(marie, 60);
  expect([mail.subject, others]).toEqual(['Nouveau message', []]);
  expect(mail.text).toContain(
    `https://village.example.org/${v.slug}/messages/abc`,
  );
});

test('several go in one e-mail, without those read or past', async () => {
  const v = await site.village();
  const marie = await v.resident();
  await tell(site, v, marie, 'Sighting');
  await tell(site, v, marie, 'Match');
  await tell(site, v, marie, 'Past', {usefulUntil: now(MINUTE_MS)});
  await tell(site, v, marie, 'Read', {target: 'conversation:read'});
  await markTargetRead(site.db, marie.id, 'conversation:read');

  const mails = await mailsTo(marie, 20);
  expect(mails.map(mail => mail.subject)).toEqual([
    '2 notifications vous attendent',
  ]);
  expect(mails[0].text).toMatch(/^Sighting.*Match/s);
});

test('a user can turn the e-mails off', async () => {
  const v = await site.village();
  const marie = await v.resident();
  const reply = await marie.put('/me/notification-settings', {byEmail: false});
  expect(reply.body).toEqual({byEmail: false, canEmail: true});

  await tell(site, v, marie, 'Quiet');
  expect(await mailsTo(marie, 20)).toEqual([]);
});

test('an e-mail that fails is tried again', async () => {
  const v = await site.village();
  const marie = await v.resident();
  await tell(site, v, marie, 'Important');
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(site.context, 'mailer').mockRejectedValueOnce(new Error('Down'));

  expect(await mailsTo(marie, 20)).toHaveLength(0);
  expect(await mailsTo(marie, 5)).toHaveLength(1);
});
