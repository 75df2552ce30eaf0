import type {FastifyInstance} from 'fastify';
import {ApiError} from './errors';

/**
 * For a server behind a proxy: refuses what did not come through it over TLS. The answer is a 5xx,
 * so that a proxy set up wrongly signs nobody out and fails no change.
 */
export function requireEncryption(app: FastifyInstance) {
  app.addHook('onRequest', async ({protocol, routeOptions}) => {
    if (protocol === 'https' || routeOptions.url === '/health') return;
    throw new ApiError(
      503,
      'notEncrypted',
      'Use HTTPS. The proxy must send X-Forwarded-Proto, from an address in --behind-proxy.',
    );
  });
}
