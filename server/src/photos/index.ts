import {DAY_MS, HOUR_MS} from '@village/contract/time/days';
import Joi from 'joi';

import {spend} from '../db/throttle';
import {newId, now} from '../db/values';
import type {Feature} from '../feature';
import {notFound, tooFast} from '../http/refusals';
import {FileReply} from '../http/replies';
import {readUpload} from '../http/upload';
import {isSigned, photoUrl} from './links';
import {resizePicture} from './resize';
import {purgeAbandonedPhotos} from './store';

const MAX_MEGABYTES = 15;
const PER_DAY = {resident: 200, operator: 2000};

const photoQuery = Joi.object({
  size: Joi.string().valid('thumb'),
  until: Joi.string().max(20),
  signature: Joi.string().max(100),
});

export const photos: Feature = {
  routes(api, {db, secret}) {
    api.route(
      'POST /villages/:slug/photos',
      {
        summary: 'Uploads a picture, to be named by its URL in a form',
        access: 'user',
        upload: true,
      },
      async ({village, caller, request}) => {
        const limit = PER_DAY[caller.isOperator ? 'operator' : 'resident'];
        if (
          !(await spend(db, {
            key: `photos ${caller.id}`,
            limit,
            windowMs: DAY_MS,
          }))
        ) {
          throw tooFast({
            fr: `Vous pouvez envoyer ${limit} photos par jour.`,
            en: `You can send ${limit} photos a day.`,
          });
        }
        const {bytes} = await readUpload(request, MAX_MEGABYTES);
        const id = newId();
        const pictures = await resizePicture(bytes);
        await db
          .insertInto('photos')
          .values({
            id,
            village: village.slug,
            uploaderId: caller.id,
            concealed: 0,
            createdAt: now(),
            ...pictures,
          })
          .execute();
        return {url: photoUrl(id)};
      },
    );

    api.route(
      'GET /photos/:id',
      {
        summary: 'Gives a picture or its thumbnail',
        access: 'anyone',
        query: photoQuery,
      },
      async ({params: {id}, query}) => {
        const photo = await db
          .selectFrom('photos')
          .select([
            'concealed',
            query.size ? 'thumb as bytes' : 'image as bytes',
          ])
          .where('id', '=', id)
          .executeTakeFirst();
        if (!photo || (photo.concealed && !isSigned(secret, id, query))) {
          throw notFound();
        }
        // Private, so that no proxy goes on serving a photo once it is hidden.
        const seconds = photo.concealed ? 900 : 30 * 86_400;
        return new FileReply('image/jpeg', photo.bytes, {
          'cache-control': `private, max-age=${seconds}`,
        });
      },
    );
  },
  jobs: [
    {
      name: 'purge abandoned photos',
      everyMs: HOUR_MS,
      run: ({db}) => purgeAbandonedPhotos(db),
    },
  ],
  async forgetUser(trx, userId) {
    await trx
      .deleteFrom('photos')
      .where('uploaderId', '=', userId)
      .where('holder', 'is', null)
      .execute();
    return [];
  },
};
