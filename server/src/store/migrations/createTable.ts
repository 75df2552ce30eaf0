import type {CreateTableBuilder, Kysely} from 'kysely';

export const SQL_TYPES = {
  text: 'text',
  int: 'bigint',
  real: 'double precision',
  flag: 'smallint',
} as const;

export type TypeName = keyof typeof SQL_TYPES;

/** A trailing `?` allows null. */
export type Columns = Record<string, TypeName | `${TypeName}?`>;

export type TableShape = {
  columns: Columns;
  key: string[];
  /** Columns that name a row of another table in the same branch. */
  references?: Record<string, string>;
  indexes?: string[][];
  unique?: string[][];
};

export async function createTable(
  db: Kysely<unknown>,
  name: string,
  {columns, key, references = {}, indexes = [], unique = []}: TableShape,
) {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    const sqlType = SQL_TYPES[type.replace('?', '') as TypeName];
    table = table.addColumn(column, sqlType, built =>
      type.endsWith('?') ? built : built.notNull(),
    );
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, key);
  if ('branchId' in columns) {
    table = table.addForeignKeyConstraint(`${name}_branch`, ['branchId'], 'branch', ['id']);
  }
  for (const [column, target] of Object.entries(references)) {
    table = table.addForeignKeyConstraint(
      `${name}_${column}_fk`,
      ['branchId', column],
      target,
      ['branchId', 'id'],
      constraint => constraint.deferrable().initiallyDeferred(),
    );
  }
  // Not `without rowid`: SQLite would then scan a whole branch in preference to using an index.
  await table.execute();
  for (const indexed of [...indexes, ...unique]) {
    const index = db.schema
      .createIndex([name, ...indexed].join('_'))
      .on(name)
      .columns(indexed);
    await (unique.includes(indexed) ? index.unique() : index).execute();
  }
}
