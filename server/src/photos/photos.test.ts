import {DAY_MS, HOUR_MS} from '@village/contract/time/days';
import sharp from 'sharp';
import {expect, test} from 'vitest';

import {picture} from '../../test/client';
import {useSite} from '../../test/site';
import {signPhotoUrl} from './links';

const site = useSite();

test('a sideways photo with GPS tags is served upright, smaller and with no metadata', async () => {
  const {operator, guest} = await site.village();
  const sideways = picture(3000, 2000)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '47/1 43/1 48/1'}})
    .withMetadata({orientation: 6});
  const {url} = (await operator.upload('photos', await sideways.toBuffer()))
    .body;
  const served = async path => sharp((await guest.get(path)).body).metadata();
  const [image, thumb] = [await served(url), await served(`${url}?size=thumb`)];
  expect([image.width, image.height, thumb.height]).toEqual([1067, 1600, 400]);
  expect([image.exif, image.orientation, thumb.exif]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  ['text', Buffer.from('not a picture'), 422],
  ['nothing', Buffer.alloc(0), 422],
  [
    'an SVG',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    422,
  ],
  ['15 MB and a byte', Buffer.alloc(15 * 1024 * 1024 + 1), 413],
])('refuses %s', async (_name, bytes, status) => {
  const {operator} = await site.village();
  expect((await operator.upload('photos', bytes)).status).toBe(status);
});

test('refuses a small file that claims huge dimensions', async () => {
  const {operator} = await site.village();
  const bytes = await picture().toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(60_000, frame + 5);
  bytes.writeUInt16BE(60_000, frame + 7);
  expect((await operator.upload('photos', bytes)).status).toBe(413);
});

test('a form takes only its author’s uploads, and drops the photo it replaces', async () => {
  const village = await site.village();
  const {operator, guest} = village;
  const entry = await village.entry({logoUrl: await operator.photo()});
  const setLogo = logoUrl => operator.patch(`entries/${entry.id}`, {logoUrl});
  expect((await setLogo(await (await village.resident()).photo())).status).toBe(
    422,
  );
  expect((await setLogo('https://example.org/tracker.png')).status).toBe(422);
  expect((await guest.get(entry.logoUrl)).status).toBe(200);
  expect((await setLogo(await operator.photo())).status).toBe(200);
  expect((await guest.get(entry.logoUrl)).status).toBe(404);
});

test('a concealed photo opens through its signed link, for a short while', async () => {
  const village = await site.village();
  const entry = await village.entry({logoUrl: await village.operator.photo()});
  await village.operator.delete(`entries/${entry.id}`);
  const link = signPhotoUrl(site.context.secret, entry.logoUrl);
  expect((await village.guest.get(link)).status).toBe(200);
  expect(
    (await village.guest.get(link.replace('until=', 'until=9'))).status,
  ).toBe(404);
  site.travel(HOUR_MS);
  expect((await village.guest.get(link)).status).toBe(404);
});

test('an upload that no form saved is purged after 7 days', async () => {
  const village = await site.village();
  const abandoned = await village.operator.photo();
  const {logoUrl} = await village.entry({
    logoUrl: await village.operator.photo(),
  });
  site.travel(7 * DAY_MS + 1);
  await site.runJob('purge abandoned photos');
  expect([
    (await village.guest.get(abandoned)).status,
    (await village.guest.get(logoUrl)).status,
  ]).toEqual([404, 200]);
});
