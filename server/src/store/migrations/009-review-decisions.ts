import type {Kysely} from 'kysely';

export async function describeReviewDecisions({schema}: Kysely<unknown>) {
  await schema.alterTable('reviewItem').addColumn('outline', 'text').execute();
  await schema.alterTable('reviewItem').addColumn('decidedAt', 'bigint').execute();
}
