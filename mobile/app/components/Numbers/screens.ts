import type {Feature} from '../../navigation/feature';

export const numbers: Feature = {};
