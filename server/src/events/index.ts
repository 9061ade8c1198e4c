import type {Feature} from '../feature';
import {publicationFeature} from '../publications/feature';
import {calendarRoutes} from './calendars';
import {eventRoutes} from './routes';

export const events: Feature = {
  ...publicationFeature('event'),
  routes(api, context) {
    eventRoutes(api, context);
    calendarRoutes(api, context);
  },
};
