import type {
  BodyOf,
  Instant,
  ParamsOf,
  QueryOf,
  ReplyOf,
  RouteName,
} from '@village/contract/api';
import type {Language} from '@village/contract/language';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Schema} from 'joi';

import type {Caller} from '../accounts/caller';
import type {VillageRecord} from '../villages/lookup';
import type {FileReply} from './replies';

/**
 * Who may call a route. `publisher` lets in the village's operators and the
 * publishers of any of its entries: the handler then checks which entry.
 */
export type Access = 'anyone' | 'user' | 'publisher' | 'operator';

/**
 * Who gets the same cached bytes. `admitted` is whoever passes the route's
 * `access` at one address of the site. Only a `guests` route learns its caller.
 */
export type Sharing = 'everyone' | 'guests' | 'admitted';

type SchemaFor<Key extends string, Value> = Value extends undefined
  ? {[_ in Key]?: undefined}
  : {[_ in Key]: Schema};

export type Rule<
  Name extends RouteName,
  Who extends Access,
  Shared extends Sharing | undefined,
> = {
  summary: string;
  access: Who;
  /** For a village's reads. */
  sharedBy?: Shared;
  /** 201 for a POST and 200 otherwise, unless set; 204 when the handler returns nothing. */
  status?: number;
  /** The request is multipart, with a `file` field. */
  upload?: true;
  /** In bytes, in place of the usual limit on a JSON body. */
  bodyLimit?: number;
} & SchemaFor<'body', BodyOf<Name>> &
  SchemaFor<'query', QueryOf<Name>>;

export interface VillageCall {
  village: VillageRecord;
  /** The village's neighbours, nearest first. A shared reply then follows their changes too. */
  neighbours(): Promise<VillageRecord[]>;
  /** The village, then its neighbours when the scope is `nearby`. */
  villagesIn(scope: string | undefined): Promise<VillageRecord[]>;
  /** When a shared reply stops being true with no write. Midnight is already allowed for. */
  staleAt(instant: Instant | null | undefined): void;
}

export interface PersonalCall<Who extends Access> {
  caller: Who extends 'anyone' ? Caller | undefined : Caller;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Call<
  Name extends RouteName,
  Who extends Access = 'anyone',
  Shared extends Sharing | undefined = undefined,
> = {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: BodyOf<Name>;
} & (Name extends `${string} /villages/:slug${string}`
  ? VillageCall
  : unknown) &
  (Shared extends 'everyone'
    ? unknown
    : Shared extends 'admitted'
      ? Pick<PersonalCall<Who>, 'request'>
      : PersonalCall<Who>);

export type Result<Name extends RouteName> =
  ReplyOf<Name> extends Uint8Array ? FileReply : ReplyOf<Name>;

/** A route as the server lists it, for the API's description and the permission tests. */
export interface DeclaredRoute {
  name: RouteName;
  summary: string;
  access: Access;
  sharedBy?: Sharing;
  status: number;
  upload?: true;
  body?: Schema;
  query?: Schema;
}
