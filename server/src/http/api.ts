import {API_PREFIX, splitRoute, type RouteName} from '@village/contract/api';
import {languageOf} from '@village/contract/language';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';

import {admit, identify, type Caller} from '../accounts/caller';
import type {Context} from '../context';
import type {VillageRecord} from '../villages/lookup';
import {unknownVillage} from '../villages/store';
import {unreadable} from './failures';
import {found, validated} from './refusals';
import {bodyFor, toFile} from './replies';
import {Freshness, ReplyCache} from './replyCache';
import type {
  Access,
  Call,
  DeclaredRoute,
  Result,
  Rule,
  Sharing,
  VillageCall,
} from './route';
import {createWriteLimit, type WriteLimit} from './writeLimit';

type Handler = (call: object) => Promise<object | undefined>;

/** Registers routes. Each states who may call it; validation, caching and replies are done here. */
export class Api {
  readonly declared: DeclaredRoute[] = [];
  private readonly cache: ReplyCache;
  private readonly limitWrites: WriteLimit;

  constructor(
    readonly app: FastifyInstance,
    private readonly context: Context,
  ) {
    this.cache = new ReplyCache(context.villages);
    this.limitWrites = createWriteLimit();
  }

  route<
    Name extends RouteName,
    Who extends Access,
    Shared extends Sharing | undefined = undefined,
  >(
    name: Name,
    rule: Rule<Name, Who, Shared>,
    handler: (call: Call<Name, Who, Shared>) => Promise<Result<Name>>,
  ): void {
    const {method, path} = splitRoute(name);
    const route: DeclaredRoute = {
      name,
      status: method === 'POST' ? 201 : 200,
      ...rule,
    };
    this.declared.push(route);
    this.app.route({
      method,
      url: API_PREFIX + path,
      bodyLimit: rule.bodyLimit,
      handler: (request, reply) =>
        this.answer(route, handler as Handler, request, reply),
    });
  }

  private async answer(
    route: DeclaredRoute,
    handler: Handler,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    // PostgreSQL cannot hold a NUL character, even as a parameter.
    if (request.url.includes('%00')) {
      throw unreadable();
    }
    const {slug} = request.params as {slug?: string};
    const village =
      slug === undefined ? undefined : await this.context.villages.find(slug);
    if (slug !== undefined && !village) {
      throw unknownVillage(slug);
    }

    const run = (freshness: Freshness, caller?: Caller) =>
      handler({
        params: request.params,
        query:
          route.query && validated(route.query, {...(request.query as object)}),
        body: route.body && validated(route.body, request.body ?? {}),
        ...(village && this.villageCall(village, freshness)),
        caller,
        language: languageOf(request.headers['accept-language']),
        request,
        reply,
      });

    const share = (key: string, of: VillageRecord) =>
      this.cache.get(key, of, async freshness =>
        toFile(found(await run(freshness))),
      );

    const isPublic =
      route.sharedBy === 'everyone' ||
      (route.sharedBy === 'guests' && !request.headers.authorization);
    if (village && isPublic) {
      const file = await share(request.url, village);
      return bodyFor(request, reply, file, 'public');
    }

    await this.context.secret.refresh();
    // An expired token must not stand in the way of getting a new one.
    const caller = route.name.includes(' /auth/')
      ? undefined
      : await identify(this.context, request, slug);
    admit(route.access, caller);
    this.limitWrites(request, caller);
    reply.code(route.status);
    const result =
      village && route.sharedBy === 'admitted'
        ? await share(
            `${request.protocol} ${request.host} ${request.url}`,
            village,
          )
        : await run(new Freshness(), caller);
    if (reply.sent) {
      return reply;
    }
    if (result === undefined) {
      return reply.code(204).send();
    }
    const audience = caller || request.method !== 'GET' ? 'private' : 'public';
    return bodyFor(request, reply, toFile(result), audience);
  }

  private villageCall(
    village: VillageRecord,
    freshness: Freshness,
  ): VillageCall {
    const neighbours = async () => {
      const others = await this.context.villages.neighboursOf(village);
      others.forEach(other => freshness.dependOn(other));
      return others;
    };
    return {
      village,
      neighbours,
      villagesIn: async scope =>
        scope === 'nearby' ? [village, ...(await neighbours())] : [village],
      staleAt: instant => freshness.staleAt(instant),
    };
  }
}
