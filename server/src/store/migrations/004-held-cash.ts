import type {Kysely} from 'kysely';

export async function describeHeldCash({schema}: Kysely<unknown>) {
  await schema.alterTable('collectionEntry').addColumn('clientName', 'text').execute();
  await schema.alterTable('reviewItem').addColumn('entryId', 'text').execute();
  await schema.alterTable('reviewItem').addColumn('heldAmount', 'bigint').execute();
}
