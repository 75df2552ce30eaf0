import {APP_VERSION_HEADER} from '@field/core/protocol/version';
import type {FastifyError, FastifyInstance, FastifyServerOptions} from 'fastify';

export type LogStream = {write(line: string): void};

const VERSION = /^\d{1,4}\.\d{1,4}\.\d{1,4}/;

/** A database's message can quote a client's data, so only the error's kind and place are kept. */
const describeError = ({name, code, stack = ''}: FastifyError) => ({
  type: name,
  code,
  message: '',
  stack: stack
    .split('\n')
    .filter(line => /^ {4}at /.test(line))
    .join('\n'),
});

export const loggerOptions = (stream?: LogStream): FastifyServerOptions['logger'] =>
  stream ? {stream, serializers: {err: describeError, req: ({method}) => ({method})}} : false;

/** One line a request. It names the route's pattern, never its URL, which can hold ids and codes. */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', async ({log, method, routeOptions, bearer, headers}, reply) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      officerId: bearer?.caller.id,
      appVersion: VERSION.exec(String(headers[APP_VERSION_HEADER]))?.[0],
    });
  });
}
