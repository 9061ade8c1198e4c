import type {Feature} from '../../navigation/feature';

export const home: Feature = {};
