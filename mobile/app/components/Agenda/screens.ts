import type {Feature} from '../../navigation/feature';

export const agenda: Feature = {};
