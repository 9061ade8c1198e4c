import type {Feature} from '../feature';

export const upkeep: Feature = {};
