import {createHash} from 'node:crypto';
import type {Change} from '@field/core/records/change';
import type {Document} from '@field/core/clients/document';
import {refusal} from '../http/errors';
import {noteFileReturned} from '../recovery/recovery';
import type {Services} from '../routes/routes';
import {selectRows} from '../store/records';
import type {Db} from '../store/tables';
import {loadAnswers} from '../sync/answers';
import type {Caller} from '../auth/caller';
import {pushChanges} from '../sync/push';
import {reachRecord} from '../auth/reach';
import {removeDismissed} from './removeUnwanted';

export type NewDocument = Pick<Document, 'id' | 'clientId' | 'kind' | 'mime' | 'name' | 'at'> & {
  bytes: Buffer;
  /** The change that created the client, for when it is still in the review list. */
  after?: string;
  keepsProofs?: boolean;
};

const digest = (name: string, bytes: Buffer | '' = '') =>
  createHash('sha256').update(`${name}/`).update(bytes).digest('hex');

/** Refuses a client that was never hers. Returns the held changes that the document must follow. */
async function admit(db: Db, caller: Caller, {clientId, after}: NewDocument): Promise<string[]> {
  const {record, reach} = await reachRecord(db, caller, {entity: 'client', id: clientId});
  if (reach !== 'never') return [];
  const isHeld = !record && after && (await loadAnswers(db, caller, [after])).get(after)?.isHeld;
  if (!isHeld) throw refusal(404, {code: 'notFound'});
  return [after];
}

/** Stores the bytes, then the record that names them. Safe to repeat. Returns the file's key. */
export async function addDocument(services: Services, caller: Caller, given: NewDocument) {
  const {database, files, now} = services;
  const {id, clientId, kind, mime, name, at, bytes, keepsProofs} = given;
  const after = await admit(database.db, caller, given);
  // The key follows from the content too, so nothing can ever be written over another file.
  const fileKey = digest(`${caller.branchId}/${id}/${clientId}`, bytes);
  const stored = async () =>
    (await selectRows(database.db, caller.branchId, 'document', 'id', [id]))[0];

  const before = await stored();
  if (before?.deleted && before.clientId === clientId) return fileKey;
  if (before && before.fileKey !== fileKey) throw refusal(409, {code: 'documentIdTaken'});
  await files.put(fileKey, bytes);
  await noteFileReturned(database.db, caller.branchId, id);

  const change: Change = {
    ...{id: digest(`document/${id}`), entity: 'document', recordId: id, op: 'create', at},
    ...{
      payload: {clientId, kind, name, fileKey, mime, sizeBytes: bytes.length},
      baseVersion: 0,
      after,
    },
  };
  const {results} = await pushChanges(
    database,
    caller,
    {changes: [change], isTrusted: true, keepsProofs},
    now(),
  );
  const record = await stored();
  const isKept = record
    ? record.fileKey === fileKey && !record.deleted
    : results[0]?.status === 'ok';
  // After a restore, a file may come again that was dismissed in review.
  if (!record) await removeDismissed(services, caller.branchId, [change.id]);
  if (isKept) return fileKey;
  await files.remove(fileKey);
  throw record ? refusal(409, {code: 'documentIdTaken'}) : refusal(404, {code: 'notFound'});
}
