import {FIRST_APP_VERSION} from '@field/core/protocol/phones';
import {
  APP_VERSION_HEADER,
  FIRST_PROTOCOL,
  PROTOCOL,
  PROTOCOL_HEADER,
} from '@field/core/protocol/version';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError} from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's protocol. Set on every route in `routes/registry.ts`. */
    protocolVersion: number;
  }
}

const UPGRADE_REQUIRED = 426;

export const appVersionOf = (headers: FastifyRequest['headers']) =>
  /^\d[\w.+-]{0,30}$/.exec(String(headers[APP_VERSION_HEADER]))?.[0] ?? FIRST_APP_VERSION;

function protocolNamed(header: string): number {
  if (!/^\d{1,9}$/.test(header)) {
    throw new ApiError(400, 'badRequest', `${PROTOCOL_HEADER} must be a whole number.`);
  }
  const protocol = Number(header);
  if (protocol < FIRST_PROTOCOL) {
    const advice = 'This app is too old for the server. Update the app; your work is kept.';
    throw new ApiError(UPGRADE_REQUIRED, 'appTooOld', advice);
  }
  if (protocol > PROTOCOL) {
    const advice = 'This app is newer than the server. Ask your branch to update the server.';
    throw new ApiError(UPGRADE_REQUIRED, 'appTooNew', advice);
  }
  return protocol;
}

/**
 * Refuses an app that this server could misread. Sign-in stays open to every version, so that an
 * officer can go on working offline until one side has been updated.
 */
export function requireKnownProtocol(api: FastifyInstance) {
  api.decorateRequest('protocolVersion', FIRST_PROTOCOL);
  api.addHook('preParsing', async request => {
    request.protocolVersion = protocolNamed(
      String(request.headers[PROTOCOL_HEADER] ?? FIRST_PROTOCOL),
    );
  });
}
