import type {Stamp} from './fields';

/** Each entity's record, by the entity's name. `entities.ts` fills it in. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Records {}

export type EntityName = keyof Records;

export type FieldName = Exclude<{[E in EntityName]: keyof Records[E]}[EntityName], keyof Stamp>;

export type Fields = Record<string, unknown>;

/** A record of an entity that is known only at run time. */
export type AnyRecord = Stamp & Fields;
