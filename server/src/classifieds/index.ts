import {postFeature} from '../posts/postFeature';
import {adKind} from './adKind';

export const classifieds = postFeature(adKind);
