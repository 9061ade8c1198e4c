import {expect, test} from 'vitest';

import {listen} from '../../test/device';
import {aFoundCat, aLostCat, postReport} from '../../test/posts';
import {readSheet} from '../../test/sheets';
import {useSite} from '../../test/site';
import {now} from '../db/values';

const site = useSite();

const CHIP = '250269604123456';
const SPACED = '250 26 96 04123456';
const PHONE = '0639980001';

test.each([
  ['its own field', {chip: SPACED}],
  ['the description', {description: `Très craintive, pucée ${SPACED}.`}],
  ['the title', {title: `Chatte ${CHIP}`}],
  ['the place', {place: `Lavoir, puce ${CHIP}`}],
])(
  'no chip typed in %s, hidden phone or e-mail address reaches anyone else',
  async (_, typed) => {
    const village = await site.village();
    const {guest, operator, slug} = village;
    const found = await postReport(village, aFoundCat({chip: CHIP}));
    const phone = await listen(found.owner, [`${slug}:lostfound`]);
    const lost = await postReport(
      village,
      aLostCat({...typed, contactMode: 'message', phone: PHONE}),
    );
    const ownersPhone = await listen(lost.owner);
    await found.owner.create(`${lost.url}/sightings`, {
      seenAt: now(),
      place: `Véto, ${CHIP}`,
    });

    expect(lost).toMatchObject({chip: CHIP, identified: true});
    expect(await lost.owner.items('/me/posts')).toMatchObject([{chip: CHIP}]);
    const matches = await found.owner.items(`${found.url}/matches`);
    expect(matches).toMatchObject([{id: lost.id, strength: 'certain'}]);
    expect(await guest.items(`lostfound?q=${CHIP}`)).toEqual([]);

    const seen = JSON.stringify([
      matches,
      await guest.items('lostfound'),
      await operator.items('lostfound?scope=nearby'),
      (await guest.get(lost.url)).body,
      (await operator.get(lost.url)).body,
      (await site.app.inject(`/${slug}/lostfound/${lost.id}`)).body,
      (await readSheet((await guest.get(`${lost.url}/poster`)).body)).text,
      await phone.received(),
      await ownersPhone.received(),
      (await operator.patch(lost.url, {status: 'hidden'})).body,
    ]).replaceAll(' ', '');
    for (const secret of [CHIP, PHONE, lost.owner.email, found.owner.email]) {
      expect(seen).not.toContain(secret);
    }
    expect((await lost.owner.get(`${lost.url}/sightings`)).text).not.toContain(
      found.owner.email,
    );
  },
);

test('a chip and a tattoo both outlive an edit, and the chip can be cleared', async () => {
  const village = await site.village();
  const description = `Puce ${CHIP}, tatouée 2ABC123 à l’oreille.`;
  const lost = await postReport(village, aLostCat({description}));
  await lost.owner.patch(lost.url, {title: 'Minette a disparu', chip: CHIP});
  await postReport(village, aFoundCat({chip: '2abc 123'}));
  expect(await lost.owner.items(`${lost.url}/matches`)).toMatchObject([
    {strength: 'certain'},
  ]);
  expect((await lost.owner.patch(lost.url, {chip: ''})).body).toMatchObject({
    chip: null,
    identified: false,
  });
  expect((await lost.owner.patch(lost.url, {chip: CHIP.slice(1)})).status).toBe(
    422,
  );
});

test('an account tries 10 numbers a day, and two at most in one text', async () => {
  const village = await site.village();
  await postReport(village, aLostCat({chip: CHIP}));
  const description = `Peut-être 250269604000001, 250269604000002 ou ${CHIP}.`;
  const {owner, url} = await postReport(village, aFoundCat({description}));
  expect(await owner.items(`${url}/matches`)).toEqual([]);

  for (let tries = 2; tries <= 10; tries++) {
    const chip = String(250269604100000 + tries);
    expect((await owner.patch(url, {chip})).status).toBe(200);
  }
  expect((await owner.patch(url, {chip: CHIP})).status).toBe(429);
  expect((await owner.post('lostfound', aFoundCat({place: CHIP}))).status).toBe(
    429,
  );
  expect((await owner.patch(url, {title: 'Chat trouvé'})).status).toBe(200);
});
