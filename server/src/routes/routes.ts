import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {FileStore} from '../files/fileStore';
import type {RunJob} from '../jobs/runJob';
import type {Database} from '../store/database';

/** Fastify, with requests typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Services = {database: Database; files: FileStore; now: () => number};

export type Routes = (api: Api, services: Services & {runJob: RunJob}) => void;

/** For replies that are large and already typed: their schemas only describe them. */
export const serializerCompiler = () => (reply: unknown) => JSON.stringify(reply);
