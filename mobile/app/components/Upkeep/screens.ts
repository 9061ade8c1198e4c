import type {Feature} from '../../navigation/feature';

export const upkeep: Feature = {};
