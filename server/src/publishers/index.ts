import type {Feature} from '../feature';

export const publishers: Feature = {};
