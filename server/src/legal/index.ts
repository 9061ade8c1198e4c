import type {Feature} from '../feature';
import {legalRoutes} from './routes';

export const legal: Feature = {routes: legalRoutes};
