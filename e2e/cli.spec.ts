import {expect, test} from './support/fixtures';

const place = ['--name=Valmoulin', '--insee=01001', '--lat=46.1', '--lng=4.9'];

test('the next request sees what a command did', async ({api, village}) => {
  const slug = `${village.slug}-bis`;
  const neighbours = async () =>
    (await api.call('GET /villages/:slug', {params: {slug: village.slug}}))
      .neighbours;
  expect(await neighbours()).toEqual([]);
  await api.cli('create', slug, ...place, '--postcode=01400');
  await api.cli('link', village.slug, slug);
  expect(await neighbours()).toMatchObject([
    {slug, insee: '01001', postcode: '01400'},
  ]);
});

test('`operator` resets the password of an account that exists', async ({
  api,
  server,
  village: {slug, operator},
}) => {
  await server.cli(
    ['operator', slug, operator.email.toUpperCase()],
    'a new secret\r\n',
  );
  await expect(api.call('GET /me', {as: operator})).rejects.toThrow('401');
  const {user} = await api.call('POST /auth/sign-in', {
    body: {email: operator.email, password: 'a new secret'},
  });
  expect(user.id).toBe(operator.user.id);
});

test('a failure is one line that names the cause', async ({
  server,
  village,
}) => {
  const failures = [
    [['create', village.slug, ...place], /already exists/],
    [['create', 'api', ...place], /slug/],
    [['create', 'elsewhere', ...place, '--timezone=Mars/Olympus'], /time zone/],
    [['create', 'elsewhere', '--name=Elsewhere'], /--insee/],
    [['operator', village.slug, 'mairie@example.org'], /password/],
    [['backup', server.dataDir], /not a regular file/],
    [['link', village.slug, 'nowhere'], /no village "nowhere"/],
  ];
  for (const [args, cause] of failures) {
    const {code, stderr} = await server.cli(args).catch(failure => failure);
    expect([code, stderr.trim().split('\n')]).toEqual([
      1,
      [expect.stringMatching(cause)],
    ]);
  }
});
