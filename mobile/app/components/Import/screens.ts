import type {Feature} from '../../navigation/feature';

export const importing: Feature = {};
