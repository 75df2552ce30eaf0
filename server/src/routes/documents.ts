import {randomUUID} from 'node:crypto';
import multipart from '@fastify/multipart';
import {DOCUMENT_KINDS, documentSchema} from '@field/core/clients/document';
import {idField, instantField} from '@field/core/records/fields';
import {heldFileOf} from '@field/core/review/heldChanges';
import {checkFile, fileTooLarge, MAX_FILE_BYTES} from '@field/core/values/files';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {addDocument} from '../files/addDocument';
import {FILE_KEY} from '../files/fileStore';
import {removeUnwantedFiles} from '../files/removeUnwanted';
import {ApiError, parseOrRefuse, refusal} from '../http/errors';
import {selectRecords} from '../store/records';
import type {Caller} from '../auth/caller';
import {pushChanges} from '../sync/push';
import {reachRecord} from '../auth/reach';
import type {Routes} from './routes';

const LIMITS = {fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000};

const fieldsSchema = z.object({
  id: idField.default(() => randomUUID()),
  clientId: idField,
  kind: z.enum(DOCUMENT_KINDS),
  name: documentSchema.shape.name,
  at: z.coerce.number().pipe(instantField).optional(),
  after: idField.optional(),
  keepsProofs: z.stringbool().optional(),
});

const params = z.object({fileKey: z.string()});

async function readParts(request: FastifyRequest) {
  const fields = new Map<string, unknown>();
  let file: {name: string; mime: string; bytes: Buffer} | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    const name = part.filename || part.fieldname;
    file = {name, mime: part.mimetype, bytes: await part.toBuffer()};
    if (part.file.truncated) return {isTooLarge: true, file};
  }
  return {fields: Object.fromEntries(fields), file};
}

async function readUpload(request: FastifyRequest) {
  const {fields, file, isTooLarge} = await readParts(request).catch(() => {
    const expected = 'Send multipart/form-data with clientId, kind and one file.';
    throw new ApiError(400, 'badRequest', expected);
  });
  if (!file) throw refusal(400, {code: 'required', field: 'file'});
  if (isTooLarge) throw refusal(413, fileTooLarge(file.name));
  const {bytes} = file;
  const checked = checkFile({...file, sizeBytes: bytes.length, head: bytes});
  if (!checked.ok) throw refusal(400, checked.problem);
  return {...parseOrRefuse(fieldsSchema, fields), mime: checked.value, bytes};
}

export const documentRoutes: Routes = (api, services) => {
  const {database, files, now} = services;
  void api.register(multipart, {limits: LIMITS, throwFileSizeLimit: false});

  /** One that is not the caller's is as good as one that does not exist. */
  async function documentFor(caller: Caller, fileKey: string) {
    const keys = FILE_KEY.test(fileKey) ? [fileKey] : [];
    const [found] = await selectRecords(database.db, caller.branchId, 'document', 'fileKey', keys);
    const seen =
      found && (await reachRecord(database.db, caller, {entity: 'document', id: found.id}));
    return seen?.reach === 'now' ? found : undefined;
  }

  async function heldFileFor({role, branchId}: Caller, fileKey: string) {
    if (role !== 'admin') return undefined;
    const open = await selectRecords(database.db, branchId, 'reviewItem', 'status', ['open']);
    return open.map(heldFileOf).find(file => file?.fileKey === fileKey);
  }

  api.post(
    '/documents',
    {
      schema: {
        summary: "Upload a client's document",
        description:
          'multipart/form-data with `clientId`, `kind` and `file`: a JPEG, PNG, WebP or PDF of at most 10 MB. With an `id`, a repeat stores one file. `name` labels it, and `at` says when it was added.',
        response: {200: z.object({id: z.string(), fileKey: z.string()})},
      },
      config: {openToDeactivated: true, openToLost: true},
    },
    async request => {
      const upload = await readUpload(request);
      return {id: upload.id, fileKey: await addDocument(services, request.caller, upload)};
    },
  );

  api.get(
    '/documents/:fileKey',
    {schema: {summary: "Download a document's file", params}, compress: false},
    async ({caller, params: {fileKey}}, reply) => {
      const found = (await documentFor(caller, fileKey)) ?? (await heldFileFor(caller, fileKey));
      const bytes = found && (await files.get(fileKey));
      if (!bytes) throw refusal(404, {code: 'notFound'});
      const {id, mime} = found;
      // Whatever it holds, a browser saves it and runs none of it.
      return reply
        .type(mime)
        .header('content-disposition', `attachment; filename="${id}.${mime.split('/')[1]}"`)
        .header('content-security-policy', "sandbox; default-src 'none'")
        .send(bytes);
    },
  );

  api.delete(
    '/documents/:fileKey',
    {schema: {summary: 'Delete a document and its file', params}},
    async ({caller, params: {fileKey}}, reply) => {
      const found = await documentFor(caller, fileKey);
      if (!found) throw refusal(404, {code: 'notFound'});
      const {id: recordId, version: baseVersion} = found;
      const changes = [{id: randomUUID(), entity: 'document', recordId, op: 'delete', baseVersion}];
      const {results} = await pushChanges(database, caller, {changes}, now());
      if (results[0]?.status !== 'ok') throw refusal(404, {code: 'notFound'});
      await removeUnwantedFiles(services, caller.branchId, changes);
      return reply.code(204).send();
    },
  );
};
