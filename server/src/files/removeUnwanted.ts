import {heldFileOf} from '@field/core/review/heldChanges';
import {z} from 'zod';
import type {Services} from '../routes/routes';
import {selectRecords} from '../store/records';

/** A tombstone keeps its key until its bytes are gone, so a failed removal is tried again. */
async function removeDeleted({database: {db}, files}: Services, branchId: string) {
  const deleted = await db
    .selectFrom('document')
    .select(['id', 'fileKey'])
    .where('branchId', '=', branchId)
    .where('deleted', '=', 1)
    .where('fileKey', '!=', '')
    .execute();
  for (const {id, fileKey} of deleted) {
    await files.remove(String(fileKey));
    await db
      .updateTable('document')
      .set({fileKey: ''})
      .where('branchId', '=', branchId)
      .where('id', '=', id)
      .execute();
  }
}

/** A dismissal takes along the same officer's uploads that build on it. */
export async function removeDismissed(
  {database: {db}, files}: Services,
  branchId: string,
  ids: string[],
) {
  const decided = await selectRecords(db, branchId, 'reviewItem', 'id', ids);
  const officerIds = new Set(decided.map(({officerId}) => officerId));
  const keys = (await selectRecords(db, branchId, 'reviewItem', 'officerId', officerIds))
    .filter(({status}) => status === 'dismissed')
    .filter(item => decided.some(({decidedAt}) => decidedAt === item.decidedAt))
    .flatMap(item => heldFileOf(item)?.fileKey ?? []);
  const inUse = await selectRecords(db, branchId, 'document', 'fileKey', keys);
  for (const key of keys) if (!inUse.some(({fileKey}) => fileKey === key)) await files.remove(key);
}

const MAY_FREE_FILES: unknown[] = ['document', 'reviewItem'];
const target = z.object({recordId: z.string()});

/** After a push: removes the bytes of documents that were deleted, or dismissed in review. */
export async function removeUnwantedFiles(
  services: Services,
  branchId: string,
  changes: readonly unknown[],
) {
  const ids = changes
    .filter(change => MAY_FREE_FILES.includes((change as {entity?: unknown} | null)?.entity))
    .flatMap(change => target.safeParse(change).data?.recordId ?? []);
  if (ids.length === 0) return;
  await removeDeleted(services, branchId);
  await removeDismissed(services, branchId, ids);
}
