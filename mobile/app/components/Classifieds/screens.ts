import type {Feature} from '../../navigation/feature';

export const classifieds: Feature = {};
