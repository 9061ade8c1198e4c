import type {Feature} from '../../navigation/feature';

export const clubs: Feature = {};
