import type {FastifyRequest} from 'fastify';
import type {Routes} from '../routes/routes';
import type {Caller} from './caller';
import {adminOnly, deactivated, notSignedIn, signedOut} from './refusals';
import {type Bearer, findBearer} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    bearer?: Bearer;
    /** Set on every route in `routes/registry.ts`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    adminOnly?: boolean;
    /** For pushes and uploads: a deactivated officer's phone may still hand in its work. */
    openToDeactivated?: boolean;
    /** For routes that put all of a lost phone's work into review, and show it nothing. */
    openToLost?: boolean;
  }
}

function admit({bearer, routeOptions: {config}}: FastifyRequest): Caller {
  if (!bearer) throw notSignedIn();
  if (bearer.caller.isLost && !(bearer.isLocked && config.openToLost)) throw signedOut();
  if (!bearer.caller.active && !config.openToDeactivated) throw deactivated();
  if (config.adminOnly && bearer.caller.role !== 'admin') throw adminOnly();
  return bearer.caller;
}

export const bearerTokenOf = ({headers}: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Lets only signed-in callers reach the routes of `api`. */
export const requireSession: Routes = (api, {reader, now}) => {
  api.decorateRequest('bearer');
  api.decorateRequest('caller');
  api.addHook('onRequest', async request => {
    const token = bearerTokenOf(request);
    if (token) request.bearer = await findBearer(reader.db, token, now());
  });
  // After the rate limiter has counted the request, and before its body is read.
  api.addHook('preParsing', async request => {
    request.caller = admit(request);
  });
};
