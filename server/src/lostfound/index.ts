import type {Feature} from '../feature';
import {postFeature} from '../posts/postFeature';
import {matchRoutes} from './matchRoutes';
import {posterRoute} from './posterRoute';
import {reportKind} from './reportKind';
import {sightingRoutes} from './sightingRoutes';
import {removeSightings} from './sightingStore';

export const lostfound: Feature = {
  ...postFeature(reportKind, matchRoutes, sightingRoutes, posterRoute),
  forgetUser: (trx, authorId) => removeSightings(trx, {authorId}),
};
