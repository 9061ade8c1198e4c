import type {Feature} from '../../navigation/feature';

export const directory: Feature = {};
