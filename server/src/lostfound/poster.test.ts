import {expect, test} from 'vitest';

import {aLostCat} from '../../test/posts';
import {readSheet} from '../../test/sheets';
import {useSite} from '../../test/site';

const ORIGIN = 'https://village.example.org';
const site = useSite({environment: {PUBLIC_URL: ORIGIN}});

async function print(fields, {withPhoto}) {
  const {guest, operator, slug} = await site.village();
  const photos = withPhoto ? [await operator.photo()] : [];
  const {id} = await operator.create(
    'lostfound',
    aLostCat({...fields, photos}),
  );
  const url = `lostfound/${id}`;
  const {body} = await guest.get(`${url}/poster`);
  const sheet = await readSheet(body);
  expect(sheet).toMatchObject({
    pages: 1,
    size: [595, 842],
    link: `${ORIGIN}/${slug}/${url}`,
  });
  expect(body.includes('/DCTDecode')).toBe(withPhoto);
  return {text: sheet.text, guest, operator, url};
}

test('the poster is one A4 page with the photo, the phone and a QR code to the report', async () => {
  const {text} = await print(
    {contactMode: 'phone', phone: '0639980001', occurredOn: '2025-01-04'},
    {withPhoto: true},
  );
  for (const words of [
    'ANIMAL PERDU',
    'Chatte tigrée perdue',
    '4 janvier 2025',
    '06 39 98 00 01',
  ]) {
    expect(text).toContain(words);
  }
});

test.each([true, false])(
  'the longest texts leave the code readable (photo: %s)',
  async withPhoto => {
    const longest = {
      title: 'WM 🐱'.repeat(20),
      place: 'Wagon '.repeat(33),
      description: 'Très longue\n'.repeat(160),
    };
    const {text} = await print(longest, {withPhoto});
    expect(text).toContain('écrire un message');
  },
);

test.each(['resolved', 'hidden'])('a %s report has no poster', async status => {
  const {guest, operator, url} = await print({}, {withPhoto: false});
  await operator.patch(url, {status});
  expect((await guest.get(`${url}/poster`)).status).toBe(404);
});
