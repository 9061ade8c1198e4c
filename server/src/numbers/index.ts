import type {Feature} from '../feature';

export const numbers: Feature = {};
