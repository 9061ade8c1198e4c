import type {FastifyRequest} from 'fastify';

import type {Settings} from '../settings';

/** The site's address as this visitor reaches it. Never for an e-mail or a public shared reply. */
export function originOf(
  {publicUrl}: Settings,
  request: FastifyRequest,
): string {
  return publicUrl ?? `${request.protocol}://${request.host}`;
}
