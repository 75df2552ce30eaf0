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
import type {RunPush} from '../sync/pushThread';

/** Fastify, with requests typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Services = {database: Database; files: FileStore; now: () => number};

/** These keep slow work from holding up other requests. */
export type Workers = {
  runJob: RunJob;
  runPush: RunPush;
  /** The database, for reads that must not wait behind a write. */
  reader: Database;
};

export type Routes = (api: Api, services: Services & Workers) => void;

/** For replies that are large and already typed: their schemas only describe them. */
export const serializerCompiler = () => (reply: unknown) => JSON.stringify(reply);
