import {z} from 'zod';
import {isIsoDate, LAST_YEAR} from '../values/dates';
import {hasWholeCents, MAX_AMOUNT} from '../values/money';
import {cleanParagraphs, cleanText, hasLetter} from '../values/text';

export const TEXT_LIMITS = {name: 100, line: 200, note: 2000};

/** Marks the fields that need more than their zod type says: cents in SQL, a country to parse. */
export const fieldKinds = z.registry<{kind: 'money' | 'phone' | 'json'}>();

export const ID_PATTERN = /^[A-Za-z0-9_-]{8,64}$/;
export const idField = z.string().regex(ID_PATTERN, 'notAnId');

export const lineField = z.string().overwrite(cleanText).min(1).max(TEXT_LIMITS.line);
export const noteField = z.string().overwrite(cleanParagraphs).min(1).max(TEXT_LIMITS.note);
export const labelField = z.string().overwrite(cleanText).min(1).max(TEXT_LIMITS.name);
export const nameField = labelField.refine(hasLetter, 'needsLetter');

export const phoneField = z.string().max(TEXT_LIMITS.name).register(fieldKinds, {kind: 'phone'});
export const dateField = z.string().refine(isIsoDate, 'notADate');
export const instantField = z
  .int()
  .min(0)
  .max(Date.UTC(LAST_YEAR + 1, 0));

export const amountField = z
  .number()
  .min(0, 'negativeAmount')
  .max(MAX_AMOUNT)
  .refine(hasWholeCents, 'tooManyDecimals')
  .register(fieldKinds, {kind: 'money'});

/** A derived list or object, which the server stores as JSON. */
export const jsonField = <Value>() =>
  z.custom().register(fieldKinds, {kind: 'json'}) as z.ZodCustom<Value, Value>;

export const fieldsSchema = z.record(z.string(), z.unknown());

export const pinFields = {
  lat: z.number().min(-90, 'offTheGlobe').max(90, 'offTheGlobe').optional(),
  lng: z.number().min(-180, 'offTheGlobe').max(180, 'offTheGlobe').optional(),
  accuracyM: z.number().min(0).max(1_000_000).optional(),
};

/** What every stored record has beside its fields. A deleted one stays behind as a tombstone. */
export type Stamp = {id: string; version: number; deleted?: true};

export type Stored<Schema extends z.ZodType, Derived extends z.ZodType = z.ZodUnknown> = Stamp &
  z.output<Schema> &
  z.output<Derived>;

/** The field of a schema without its `optional` or `default` wrapper. */
export const unwrapField = (field: z.ZodType): z.ZodType =>
  field instanceof z.ZodOptional || field instanceof z.ZodDefault
    ? (field.unwrap() as z.ZodType)
    : field;

export const kindOfField = (field: z.ZodType) => fieldKinds.get(unwrapField(field))?.kind;
