import type {Feature} from '../feature';
import {publicationFeature} from '../publications/feature';
import {announcementRoutes} from './routes';

export const announcements: Feature = {
  ...publicationFeature('announcement'),
  routes: announcementRoutes,
};
