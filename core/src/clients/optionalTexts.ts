import {mapValues} from 'es-toolkit/object/mapValues';
import {z} from 'zod';
import type {Branch} from '../branch/branch';
import {kindOfField} from '../records/fields';
import {formatPhone} from '../values/phones';
import {typedPhone} from '../values/typed';
import {clearable} from './formSchema';

type Texts<Name extends string> = {shape: Record<Name, z.ZodOptional<z.ZodString>>};
type Country = Pick<Branch, 'country'>;

const isPhone = (field: z.ZodType) => kindOfField(field) === 'phone';

/** The part of a form that reads an entity's optional texts. Only phones need `branch` and `opened`. */
export const textsForm = <Name extends string>(
  {shape}: Texts<Name>,
  branch?: Country,
  opened?: Partial<Record<NoInfer<Name>, string>>,
) =>
  z.object(
    mapValues(shape, (field, name) =>
      clearable(branch && isPhone(field) ? typedPhone(branch, opened?.[name]) : field.unwrap()),
    ),
  );

/** What the inputs of `textsForm` hold at first: a record's texts, or blanks. */
export const toTypedTexts = <Name extends string>(
  {shape}: Texts<Name>,
  record?: Partial<Record<NoInfer<Name>, string>>,
  branch?: Country,
) =>
  mapValues(shape, (field, name): string => {
    const text = record?.[name] ?? '';
    return text && branch && isPhone(field) ? formatPhone(text, branch.country) : text;
  });
