import type {Session} from '@village/contract/accounts/user';
import type {BodyOf, ParamsOf, ReplyOf, RouteName} from '@village/contract/api';

import type {TestApi} from '../e2e/support/api';

type OtherParams<Name extends RouteName> = Omit<ParamsOf<Name>, 'slug'>;

/** Someone signed in who uses one village's API. */
export class Actor {
  constructor(
    private readonly api: TestApi,
    private readonly session: Session,
    private readonly slug: string,
  ) {}

  call<Name extends RouteName>(
    route: Name,
    body?: BodyOf<Name> | FormData,
    params?: OtherParams<Name>,
  ): Promise<ReplyOf<Name>> {
    return this.api.call(route, {
      as: this.session,
      params: {slug: this.slug, ...params},
      body,
    });
  }
}
