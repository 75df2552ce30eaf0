import {type Kysely, sql} from 'kysely';
import {addColumns} from './addColumns';

export async function describePathsAndDocuments(db: Kysely<unknown>) {
  await addColumns({
    trackPoint: {startedAt: 'int'},
    document: {name: 'text', officerId: 'text', at: 'int'},
  })(db);
  // A document was never edited, so its last change is its upload.
  await sql`update document set "officerId" = "changedBy", "at" = "changedAt" where deleted = 0`.execute(
    db,
  );
}
