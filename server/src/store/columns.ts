import {kindOfField, unwrapField} from '@field/core/records/fields';
import type {AnyRecord, EntityName} from '@field/core/records/record';
import {ENTITY_NAMES, entityOf, storedFieldsOf} from '@field/core/entities';
import {fromCents, toCents} from '@field/core/values/money';
import {z} from 'zod';
import type {RecordRow} from './tables';

type Cell = string | number;
type Codec = {write(value: unknown): Cell; read(cell: Cell): unknown};

const PLAIN: Codec = {write: value => value as Cell, read: cell => cell};
const FLAG: Codec = {write: Number, read: Boolean};
const CENTS: Codec = {
  write: value => toCents(Number(value)),
  read: cell => fromCents(Number(cell)),
};
const JSON_TEXT: Codec = {
  write: value => JSON.stringify(value),
  read: cell => JSON.parse(String(cell)),
};

function codecOf(field: z.ZodType): Codec {
  const kind = kindOfField(field);
  if (kind === 'money') return CENTS;
  if (kind === 'json') return JSON_TEXT;
  return unwrapField(field) instanceof z.ZodBoolean ? FLAG : PLAIN;
}

const columnsOf = (entity: EntityName) =>
  Object.entries(storedFieldsOf(entity)).map(([name, field]) => ({name, codec: codecOf(field)}));

const COLUMNS = Object.fromEntries(
  ENTITY_NAMES.map(entity => [entity, columnsOf(entity)]),
) as Record<EntityName, ReturnType<typeof columnsOf>>;

export type Author = {changedBy: string; changedAt: number};

export function toColumns(
  entity: EntityName,
  record: AnyRecord,
  branchId: string,
  {changedBy, changedAt}: Author,
): RecordRow {
  const {id, version, deleted} = record;
  const row: RecordRow = {branchId, id, version, deleted: deleted ? 1 : 0, changedBy, changedAt};
  for (const {name, codec} of COLUMNS[entity]) {
    row[name] = record[name] === undefined ? null : codec.write(record[name]);
  }
  const {uniqueKey} = entityOf(entity);
  if (uniqueKey) row.uniqueKey = deleted ? null : (uniqueKey(record) ?? null);
  return row;
}

export function fromColumns(entity: EntityName, row: RecordRow): AnyRecord {
  const record: AnyRecord = {id: row.id, version: row.version};
  if (row.deleted) record.deleted = true;
  for (const {name, codec} of COLUMNS[entity]) {
    const cell = row[name];
    if (cell !== null && cell !== undefined) record[name] = codec.read(cell);
  }
  return record;
}
