import type {Session} from '@village/contract/accounts/user';
import type {BodyOf, ParamsOf, ReplyOf, RouteName} from '@village/contract/api';
import sharp from 'sharp';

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

  /** Uploads an SVG drawing as a photo, and gives its address. */
  async upload(drawing: string): Promise<string> {
    const jpeg = await sharp(Buffer.from(drawing))
      .jpeg({quality: 92})
      .toBuffer();
    const form = new FormData();
    form.set(
      'file',
      new Blob([new Uint8Array(jpeg)], {type: 'image/jpeg'}),
      'photo.jpg',
    );
    return (await this.call('POST /villages/:slug/photos', form)).url;
  }
}
