import type {Feature} from '../../navigation/feature';

export const polls: Feature = {};
