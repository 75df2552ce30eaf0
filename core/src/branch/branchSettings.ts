import {z} from 'zod';
import type {Book} from '../records/book';
import {type Entity, fieldsExcept, ofBranch} from '../records/entity';
import {lineField, type Stored} from '../records/fields';

/** A branch has one such record, or none while every setting has its default. */
export const SETTINGS_ID = 'branch-settings';

export const branchSettingsSchema = z.object({
  requiresPin: z.boolean().default(true),
  masksAadhaar: z.boolean().default(false),
  /** Printed on loan cards. */
  complaintsContact: lineField.optional(),
  /** Of receipts and loan cards. Any language's tag fits, since phones may know more than the server. */
  receiptLanguage: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Za-z]{2,4})?$/)
    .optional(),
});

export type BranchSettings = Stored<typeof branchSettingsSchema>;

const DEFAULTS = branchSettingsSchema.parse({});

export const settingsOf = (book: Book): z.output<typeof branchSettingsSchema> =>
  book.get('branchSettings', SETTINGS_ID) ?? DEFAULTS;

export const branchSettings: Entity<BranchSettings> = {
  schema: branchSettingsSchema,
  parent: ofBranch,
  rights: {admin: {create: true, update: fieldsExcept(branchSettingsSchema)}},
  check: ({record}) =>
    record.id === SETTINGS_ID
      ? undefined
      : {code: 'notAChoice', field: 'recordId', params: {choices: SETTINGS_ID}},
};
