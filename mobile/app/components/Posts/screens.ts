import type {Feature} from '../../navigation/feature';

export const posts: Feature = {};
