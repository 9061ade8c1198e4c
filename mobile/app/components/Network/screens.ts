import type {Feature} from '../../navigation/feature';

export const network: Feature = {};
