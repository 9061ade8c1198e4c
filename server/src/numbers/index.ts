import type {Feature} from '../feature';
import {numberRoutes} from './routes';

export const numbers: Feature = {routes: numberRoutes};
