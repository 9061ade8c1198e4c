import {randomBytes} from 'node:crypto';

import type {Session} from '@village/contract/accounts/user';
import {
  API_PREFIX,
  splitRoute,
  type ReplyOf,
  type RouteName,
} from '@village/contract/api';
import type {EntryInput} from '@village/contract/directory/entry';

import type {Server} from './server';

export interface Person extends Session {
  email: string;
  password: string;
  displayName: string;
}

export interface TestVillage {
  slug: string;
  name: string;
  operator: Person;
}

interface Call {
  as?: Session;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

const PASSWORD = 'trois petits chats';

const unique = (stem: string) => `${stem}-${randomBytes(4).toString('hex')}`;

export const newEmail = () => `${unique('habitant')}@example.org`;

/** Prepares what a test needs, through the public API and the CLI. */
export class TestApi {
  constructor(private readonly server: Server) {}

  /** Throws unless the server accepts. */
  async call<Name extends RouteName>(
    route: Name,
    {as, params = {}, query, body}: Call = {},
  ): Promise<ReplyOf<Name>> {
    const {method, path} = splitRoute(route);
    const filled = path.replace(/:(\w+)/g, (_, name) => params[name] ?? '');
    const url = new URL(API_PREFIX + filled, this.server.url);
    url.search = new URLSearchParams(query).toString();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method,
      headers: {
        'accept-language': 'en',
        ...(as && {authorization: `Bearer ${as.accessToken}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  cli(...args: string[]): Promise<string> {
    return this.server.cli(args);
  }

  async signUp(displayName = 'Camille'): Promise<Person> {
    const body = {email: newEmail(), password: PASSWORD, displayName};
    return {...body, ...(await this.call('POST /auth/sign-up', {body}))};
  }

  async addVillage({
    slug = unique('village'),
    name = 'Valmoulin',
    lat = 47.73,
    lng = 0.57,
    insee = '72999',
  } = {}): Promise<TestVillage> {
    const body = {email: newEmail(), password: PASSWORD};
    await this.cli(
      'create',
      slug,
      `--name=${name}`,
      `--insee=${insee}`,
      `--lat=${lat}`,
      `--lng=${lng}`,
    );
    await this.server.cli(['operator', slug, body.email], `${PASSWORD}\n`);
    const session = await this.call('POST /auth/sign-in', {body});
    const {displayName} = session.user;
    return {slug, name, operator: {...body, ...session, displayName}};
  }

  async addPublisher(
    {slug, operator}: TestVillage,
    entry: {id: string},
    person: Person,
  ): Promise<void> {
    const params = {slug};
    const {token} = await this.call('POST /villages/:slug/invitations', {
      as: operator,
      params,
      body: {entryId: entry.id},
    });
    await this.call('POST /villages/:slug/offer/acceptance', {
      as: person,
      params,
      body: {token},
    });
  }

  addEntry({slug, operator}: TestVillage, entry: Partial<EntryInput> = {}) {
    return this.call('POST /villages/:slug/entries', {
      as: operator,
      params: {slug},
      body: {
        kind: 'merchant',
        name: 'Boulangerie du Moulin',
        category: 'Boulangerie',
        ...entry,
      },
    });
  }
}
