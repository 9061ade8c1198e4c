import type {Feature} from '../../navigation/feature';

export const announcements: Feature = {};
