import type {Feature} from '../../navigation/feature';

export const legal: Feature = {};
