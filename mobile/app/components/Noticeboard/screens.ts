import type {Feature} from '../../navigation/feature';

export const noticeboard: Feature = {};
