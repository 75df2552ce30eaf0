import {resolve} from 'node:path';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {failureSchema, PROTOCOL, PROTOCOL_HEADER} from '@field/core/protocol/version';
import {SERVER_TIME_HEADER} from '@field/core/protocol/signIn';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {jsonSchemaTransform, serializerCompiler} from 'fastify-type-provider-zod';
import {requireSession} from './auth/guards';
import {signInPageRoutes} from './auth/pageRoutes';
import {tokenRoutes} from './auth/tokenRoutes';
import {requireEncryption} from './http/encryption';
import {answerError, ApiError, validatorCompiler} from './http/errors';
import {loggerOptions, logRequests, type LogStream} from './http/logging';
import {limitNesting} from './http/nesting';
import {protectPages, serveWebBuild} from './http/pages';
import {requireKnownProtocol} from './http/protocol';
import {runJobsOn} from './jobs/runJob';
import {handInRoutes} from './routes/recovery';
import {SIGNED_IN_ROUTES} from './routes/registry';
import type {Routes, Services, Workers} from './routes/routes';
import {runPushesOn} from './sync/pushThread';

/** Counted after unzipping too. */
export const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** For each session, or each address where there is none. */
const REQUESTS_PER_MINUTE = 6000;

export type Certificate = {cert: Buffer; key: Buffer};

type Settings = {
  /** The folder of the browser build. Without it, only the API and sign-in are served. */
  webRoot?: string;
  /** Other origins that the browser build may call, such as Sentry's. */
  connectTo?: string[];
  log?: LogStream;
  requestsPerMinute?: number;
  https?: Certificate;
  /** The addresses of the proxy that does TLS, separated by commas. */
  proxies?: string;
  /** Runs before any route is added, so that its hooks reach them all. */
  prepare?: (app: FastifyInstance) => void;
};

/** Without workers all runs in this thread and on one connection, as a database in memory needs. */
export type AppOptions = Services & Partial<Workers> & Settings;

const describeApi = (app: FastifyInstance) =>
  app.register(swagger, {
    transform(route) {
      if (!route.schema?.response) return jsonSchemaTransform(route);
      const response = {...route.schema.response, default: failureSchema};
      return jsonSchemaTransform({...route, schema: {...route.schema, response}});
    },
    openapi: {
      info: {
        title: 'Loan Officer Field',
        version: String(PROTOCOL),
        description: 'Every failure is answered as `{code, error}`, where `error` is a sentence.',
      },
      components: {securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}}},
      security: [{sessionToken: []}],
    },
  });

const limitRate = (app: FastifyInstance, max: number) =>
  app.register(rateLimit, {
    max,
    timeWindow: 60_000,
    keyGenerator: request => request.bearer?.sessionId ?? request.ip,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () =>
      new ApiError(
        429,
        'tooManyRequests',
        `The limit is ${max} requests a minute. Try again soon.`,
      ),
  });

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const {database, now, webRoot, requestsPerMinute = REQUESTS_PER_MINUTE} = options;
  const {runJob = runJobsOn(database), runPush = runPushesOn(database)} = options;
  const services = {...options, runJob, runPush, reader: options.reader ?? database};
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    // Long enough for the largest document on 2G.
    requestTimeout: 60 * 60_000,
    logger: loggerOptions(options.log),
    logController: new LogController({disableRequestLogging: true}),
    https: options.https ?? null,
    trustProxy: options.proxies,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'noSuchRoute', 'There is no such route. /openapi.json lists them.');
  });
  app.addHook('onSend', async (_request, reply) => {
    void reply
      .header(SERVER_TIME_HEADER, now())
      .header(PROTOCOL_HEADER, PROTOCOL)
      .header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) void reply.header('cache-control', 'no-store');
  });
  limitNesting(app);
  logRequests(app);
  if (options.proxies) requireEncryption(app);
  options.prepare?.(app);

  await describeApi(app);
  await limitRate(app, requestsPerMinute);
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    threshold: 256,
  });

  // Each file of routes has a scope of its own, so its plugins and hooks reach no other.
  const mount = (parent: FastifyInstance, routes: Routes) =>
    parent.register(async scope => routes(scope.withTypeProvider(), services));

  app.get('/health', {schema: {summary: 'Answers 204', security: []}}, (_request, reply) =>
    reply.code(204).send(),
  );
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
  await mount(app, tokenRoutes);
  await mount(app, handInRoutes);
  await app.register(async api => {
    requireSession(api.withTypeProvider(), services);
    requireKnownProtocol(api);
    for (const routes of SIGNED_IN_ROUTES) await mount(api, routes);
  });
  await app.register(async pages => {
    await protectPages(pages, options.connectTo);
    await mount(pages, signInPageRoutes);
    if (webRoot) await serveWebBuild(pages, resolve(webRoot));
  });
  return app;
}
