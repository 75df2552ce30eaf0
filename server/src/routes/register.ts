import multipart from '@fastify/multipart';
import {dateField} from '@field/core/records/fields';
import {MEGABYTE, REGISTER_LIMITS} from '@field/core/register/sheet';
import {
  EXPORT_KINDS,
  importChoicesSchema,
  importReportSchema,
  registerSizeSchema,
  SPREADSHEET_FORMATS,
  SPREADSHEET_TYPES,
  type SpreadsheetFormat,
} from '@field/core/register/wire';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {ApiError, parseOrRefuse, refusal} from '../http/errors';
import {textOfCode} from '../problemText';
import type {Routes} from './routes';
import {sendJson} from './sendJson';

const LIMITS = {
  fileSize: REGISTER_LIMITS.fileMb * MEGABYTE,
  files: 1,
  fields: 1,
  fieldSize: 200_000,
};
const UPLOAD = 'Send multipart/form-data with one file and, if need be, `choices` as JSON.';

const config = {adminOnly: true};
const format = z.enum(SPREADSHEET_FORMATS).default('xlsx');

async function readParts(request: FastifyRequest) {
  const parts: {choices: unknown; bytes?: Buffer; isTooLarge?: true} = {choices: {}};
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      parts.choices = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
      continue;
    }
    parts.bytes = await part.toBuffer();
    if (part.file.truncated) return {...parts, isTooLarge: true};
  }
  return parts;
}

async function readUpload(request: FastifyRequest) {
  const {choices, bytes, isTooLarge} = await readParts(request).catch(() => {
    throw new ApiError(400, 'badRequest', UPLOAD);
  });
  if (!bytes) throw refusal(400, {code: 'required', field: 'file'});
  if (isTooLarge) {
    throw new ApiError(
      413,
      'registerTooLarge',
      textOfCode('registerTooLarge', {max: REGISTER_LIMITS.fileMb}),
      {max: REGISTER_LIMITS.fileMb},
    );
  }
  return {caller: request.caller, bytes, choices: parseOrRefuse(importChoicesSchema, choices)};
}

const sendFile = (reply: FastifyReply, name: string, type: SpreadsheetFormat, bytes: Buffer) =>
  reply
    .type(SPREADSHEET_TYPES[type])
    .header('content-disposition', `attachment; filename="${name}.${type}"`)
    .send(bytes);

/** The file comes with each request, so the server keeps nothing of an import that is not made. */
export const registerRoutes: Routes = (api, {database: {db}, now, runJob}) => {
  void api.register(multipart, {limits: LIMITS, throwFileSizeLimit: false});

  for (const [path, summary, isDryRun] of [
    ['/register/preview', 'What importing a register would add, and its problems', true],
    ['/register/import', 'Imports a register', false],
  ] as const) {
    api.post(
      path,
      {config, schema: {summary, description: UPLOAD, response: {200: importReportSchema}}},
      async (request, reply) =>
        sendJson(
          reply,
          runJob('importFile', {...(await readUpload(request)), now: now(), isDryRun}),
        ),
    );
  }

  api.post(
    '/register/problems',
    {
      config,
      schema: {
        summary: "A register's bad rows, with a Problem column",
        description: UPLOAD,
        querystring: z.object({format}),
      },
    },
    async (request, reply) => {
      const input = {...(await readUpload(request)), ...request.query, now: now(), isDryRun: true};
      return sendFile(reply, 'problems', input.format, await runJob('problemFile', input));
    },
  );

  api.get(
    '/register/size',
    {config, schema: {summary: 'How much the branch holds', response: {200: registerSizeSchema}}},
    async ({caller}) => {
      let records = 0;
      for (const table of ['client', 'loanAccount', 'savingsAccount'] as const) {
        const {count} = await db
          .selectFrom(table)
          .select(eb => eb.fn.countAll<number>().as('count'))
          .where('branchId', '=', caller.branchId)
          .executeTakeFirstOrThrow();
        records += count;
      }
      return {records};
    },
  );

  api.get(
    '/register/export',
    {
      config,
      schema: {
        summary: 'The register, the ledger, arrears or the template, as a spreadsheet',
        querystring: z.object({
          kind: z.enum(EXPORT_KINDS).default('register'),
          format,
          wholeIds: z.stringbool().optional(),
          from: dateField.optional(),
          to: dateField.optional(),
        }),
      },
    },
    async ({caller: {branchId}, query}, reply) =>
      sendFile(
        reply,
        query.kind,
        query.format,
        await runJob('exportFile', {...query, branchId, now: now()}),
      ),
  );
};
