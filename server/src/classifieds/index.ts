import type {Feature} from '../feature';

export const classifieds: Feature = {};
