import {expect, test} from 'vitest';

import {aLostCat} from '../../test/posts';
import {useSite} from '../../test/site';

const site = useSite();

test('Home holds the next 3 events, today’s deals and the open poll, and follows the clock', async () => {
  site.setTime('2027-05-01T08:00:00Z');
  const {operator, guest, entry} = await site.village();
  const at = hour => `2027-05-01T${hour}:00:00Z`;
  for (const hour of [13, 10, 12, 11]) {
    await operator.create('events', {
      title: `À ${hour} h`,
      description: 'Venez nombreux.',
      startAt: at(hour),
      endAt: at(hour),
    });
  }
  await operator.create('announcements', {
    title: 'Marché déplacé',
    body: 'Il aura lieu samedi.',
  });
  await operator.create('lostfound', aLostCat());
  await operator.create('deals', {
    entryId: (await entry()).id,
    title: 'Muguet',
    code: 'SECRET',
    validFrom: '2027-05-01',
    validTo: '2027-05-01',
  });
  await operator.create('polls', {
    question: 'Oui ou non ?',
    options: [{label: 'Oui'}, {label: 'Non'}],
    opensAt: at('09'),
    closesAt: at(20),
  });

  const homeAt = async instant => {
    site.setTime(instant);
    const {body, text} = await guest.get('home');
    expect(text).not.toContain('SECRET');
    return [
      body.events.map(event => event.title),
      body.deals.length,
      body.poll !== null,
      body.announcements.length,
      body.lostFound.length,
    ];
  };
  expect(await homeAt(at('08'))).toEqual([
    ['À 10 h', 'À 11 h', 'À 12 h'],
    1,
    false,
    1,
    1,
  ]);
  expect(await homeAt(at('09'))).toEqual([
    ['À 10 h', 'À 11 h', 'À 12 h'],
    1,
    true,
    1,
    1,
  ]);
  expect(await homeAt(at(10))).toEqual([
    ['À 11 h', 'À 12 h', 'À 13 h'],
    1,
    true,
    1,
    1,
  ]);
  expect(await homeAt(at(20))).toEqual([[], 1, false, 1, 1]);
  expect(await homeAt(at(22))).toEqual([[], 0, false, 1, 1]);
});
