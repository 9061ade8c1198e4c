import sharp from 'sharp';
import {expect} from 'vitest';

export function picture(width = 64, height = 48) {
  return sharp({
    create: {width, height, channels: 3, background: 'coral'},
  }).jpeg();
}

/** One person's calls. A path with no leading slash is under their village. */
export class Client {
  constructor(app, slug, session = undefined) {
    this.app = app;
    this.slug = slug;
    this.session = session;
    this.id = session?.user.id;
    this.email = session?.user.email;
  }

  /** The same person in another village. */
  in(village) {
    return new Client(this.app, village.slug, this.session);
  }

  async call(method, path, body = undefined, headers = {}) {
    const full = path.startsWith('/')
      ? path
      : `/villages/${this.slug}/${path}`.replace(/\/$/, '');
    const send = () =>
      this.app.inject({
        method,
        url: full.startsWith('/api/') ? full : `/api/v1${full}`,
        payload: body,
        headers: {
          'accept-language': 'en',
          ...(this.session && {
            authorization: `Bearer ${this.session.accessToken}`,
          }),
          ...headers,
        },
      });
    let reply = await send();
    if (reply.statusCode === 401 && (await this.refresh())) {
      reply = await send();
    }
    const isJson =
      reply.headers['content-type']?.includes('json') &&
      !reply.headers['content-encoding'] &&
      reply.body;
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload,
      text: reply.body,
    };
  }

  /** As the app does, since a test that moves the clock outlives its access token. */
  async refresh() {
    const reply =
      this.session &&
      (await this.app.inject({
        method: 'POST',
        url: '/api/v1/auth/refresh',
        payload: {refreshToken: this.session.refreshToken},
      }));
    return (
      reply?.statusCode === 200 && Object.assign(this.session, reply.json())
    );
  }

  get = (path, headers = {}) => this.call('GET', path, undefined, headers);
  post = (path, body = undefined) => this.call('POST', path, body);
  put = (path, body = undefined) => this.call('PUT', path, body);
  patch = (path, body) => this.call('PATCH', path, body);
  delete = (path, body = undefined) => this.call('DELETE', path, body);

  async create(path, body) {
    const reply = await this.post(path, body);
    expect(reply.status, reply.text).toBe(201);
    return reply.body;
  }

  async items(path) {
    const reply = await this.get(path);
    expect(reply.status, reply.text).toBe(200);
    return reply.body.items;
  }

  async upload(path, bytes, name = 'photo.jpg', fields = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([key, value]) => form.append(key, value));
    form.append('file', new Blob([bytes]), name);
    const encoded = new Response(form);
    const headers = {'content-type': encoded.headers.get('content-type')};
    return this.call(
      'POST',
      path,
      Buffer.from(await encoded.arrayBuffer()),
      headers,
    );
  }

  /** Uploads a picture and gives its URL. */
  async photo() {
    return (await this.upload('photos', await picture().toBuffer())).body.url;
  }
}
