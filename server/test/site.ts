import {fileURLToPath} from 'node:url';

import {afterAll, afterEach, beforeAll, vi} from 'vitest';

import {hashPassword} from '../src/accounts/passwords';
import {openSession} from '../src/accounts/sessions';
import {createUser, grantOperator} from '../src/accounts/store';
import {openContext} from '../src/context';
import {now} from '../src/db/values';
import {transact, writeVillage} from '../src/db/write';
import {features} from '../src/features';
import {buildServer} from '../src/http/server';
import {readSettings} from '../src/settings';
import {createVillage} from '../src/villages/store';
import {Client} from './client';
import {emptyDatabase} from './database';

export const PASSWORD = 'correct horse battery';
const passwordHash = hashPassword(PASSWORD);
let serial = 0;

/** The real server on an empty database. */
export class Site {
  /** What was e-mailed, when the site is opened with `mail`. */
  mails = [];

  async open({mail = false, environment = {}} = {}) {
    this.database = await emptyDatabase();
    this.context = await openContext({
      ...readSettings({DATABASE_URL: this.database.url, ...environment}),
      webDir: fileURLToPath(new URL('web', import.meta.url)),
    });
    if (mail) {
      this.context.mailer = async sent => {
        this.mails.push(sent);
      };
    }
    this.db = this.context.db;
    this.api = await buildServer(this.context);
    this.app = this.api.app;
    this.guest = new Client(this.app);
  }

  async close() {
    await this.app.close();
    await this.db.destroy();
    await this.database.drop();
  }

  /** A new account, signed in, with the password `PASSWORD`. */
  async user(slug = undefined, displayName = `Resident ${++serial}`) {
    const email = `user${++serial}@example.org`;
    const id = await createUser(this.db, {
      email,
      displayName,
      language: 'fr',
      passwordHash: await passwordHash,
    });
    return new Client(
      this.app,
      slug,
      await openSession(this.context, this.app.jwt, id),
    );
  }

  /** A new village, with its people on demand. */
  async village(fields = {}) {
    const slug = fields.slug ?? `village-${++serial}`;
    const name = fields.name ?? `Village ${serial}`;
    const operator = await this.user(slug, 'Mairie');
    await transact(this.db, async trx => {
      await createVillage(trx, {
        insee: '72068',
        lat: 47.73,
        lng: 0.57,
        ...fields,
        slug,
        name,
      });
      await grantOperator(trx, slug, operator.id);
    });
    return {
      slug,
      name,
      operator,
      guest: new Client(this.app, slug),
      resident: (displayName = undefined) => this.user(slug, displayName),
      entry: (entry = {}) =>
        operator.create('entries', {
          kind: 'merchant',
          name: `Shop ${++serial}`,
          category: 'Boulangerie',
          ...entry,
        }),
      publisher: async entry => {
        const publisher = await this.user(slug);
        await this.db
          .insertInto('publishers')
          .values({
            userId: publisher.id,
            entryId: entry.id,
            village: slug,
            createdAt: now(),
          })
          .execute();
        return publisher;
      },
    };
  }

  link(a, b) {
    const consent = (from, to) => ({
      village: from.slug,
      other: to.slug,
      createdAt: now(),
    });
    return writeVillage(this.db, [a.slug, b.slug], trx =>
      trx
        .insertInto('villageLinks')
        .values([consent(a, b), consent(b, a)])
        .execute(),
    );
  }

  /** Stops the clock at an instant, until the test ends. */
  setTime(instant) {
    vi.useFakeTimers({toFake: ['Date'], now: new Date(instant)});
  }

  travel(ms) {
    this.setTime(Date.now() + ms);
  }

  runJob(name) {
    return features
      .flatMap(feature => feature.jobs ?? [])
      .find(job => job.name === name)
      .run(this.context);
  }
}

/** One site for the tests of a file; each test makes a village of its own. */
export function useSite(options = {}) {
  const site = new Site();
  beforeAll(() => site.open(options));
  afterEach(() => vi.useRealTimers());
  afterAll(() => site.close());
  return site;
}
