import type {Feature} from '../feature';
import {postFeature} from '../posts/postFeature';
import {matchRoutes} from './matchRoutes';
import {posterRoute} from './posterRoute';
import {reportKind} from './reportKind';
import {rereadReports} from './rereadReports';
import {sightingRoutes} from './sightingRoutes';
import {removeSightings} from './sightingStore';

const posts = postFeature(reportKind, matchRoutes, sightingRoutes, posterRoute);

export const lostfound: Feature = {
  ...posts,
  jobs: [...(posts.jobs ?? []), rereadReports],
  forgetUser: (trx, authorId) => removeSightings(trx, {authorId}),
};
