import type {Feature} from '../feature';

export const lostfound: Feature = {};
