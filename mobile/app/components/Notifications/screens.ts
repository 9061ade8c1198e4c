import type {Feature} from '../../navigation/feature';

export const notifications: Feature = {};
