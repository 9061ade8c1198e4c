import type {Feature} from '../../navigation/feature';

export const lostFound: Feature = {};
