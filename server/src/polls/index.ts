import type {Feature} from '../feature';

export const polls: Feature = {};
