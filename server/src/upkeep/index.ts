import type {Feature} from '../feature';
import {upkeepRoutes} from './routes';
import {countCorrections} from './store';

export const upkeep: Feature = {
  routes: upkeepRoutes,
  queues: {corrections: countCorrections},
};
