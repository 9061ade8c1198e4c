import type {Feature} from '../feature';

export const phoneApps: Feature = {};
