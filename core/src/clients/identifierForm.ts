import {z} from 'zod';
import type {Branch} from '../branch/branch';
import type {Book} from '../records/book';
import {labelField} from '../records/fields';
import {checkIdentifierLabel, type Identifier, identifierKey, identifierSchema} from './identifier';
import type {Problem} from '../problems/problem';
import {
  foldIdentifier,
  groupIdentifier,
  type IdentifierType,
  judgeIdentifier,
} from '../values/identifiers';
import {cleanText} from '../values/text';
import {typedDate} from '../values/typed';
import {toTypedDate} from '../values/typedDates';
import {clearable, heldTo, schemaByInput, unused} from './formSchema';

/** `retyped` confirms a national ID that fails its check. */
export type TypedIdentifier = typeof BLANK_IDENTIFIER;

type Card = Pick<Identifier, 'type' | 'label' | 'value'>;

/** `opened` is the identifier being edited. */
export type IdentifierSetting = {
  branch: Pick<Branch, 'country'>;
  book: Book;
  opened?: Card & {id: string};
};

export const BLANK_IDENTIFIER = {
  type: 'nationalId' as IdentifierType,
  label: '',
  value: '',
  retyped: '',
  expiry: '',
};

export const toTypedIdentifier = (
  {type, label = '', value, expiry}: Card & Pick<Identifier, 'expiry'>,
  {branch: {country}}: Pick<IdentifierSetting, 'branch'>,
): TypedIdentifier => ({
  type,
  label,
  value: groupIdentifier(type, value, country),
  retyped: '',
  expiry: expiry ? toTypedDate(expiry, country) : '',
});

const keyOf = (card: Card) => identifierKey({...card, value: foldIdentifier(card.value)});

/** The identifier on this phone that already has the typed number. */
export const rivalOfTyped = (typed: Card, {book, opened}: IdentifierSetting) =>
  book.find('identifier', 'uniqueKey', keyOf(typed)).find(other => other.id !== opened?.id);

/** Why the number must be typed twice, if it must. One that is already stored was confirmed then. */
export function doubtAbout(typed: Card, {branch, opened}: IdentifierSetting): Problem | undefined {
  if (opened && keyOf(opened) === keyOf(typed)) return undefined;
  const verdict = judgeIdentifier(typed.type, foldIdentifier(typed.value), branch.country);
  if (verdict === 'badFormat') return {code: 'identifierFormat'};
  return verdict === 'badCheckDigit' ? {code: 'identifierCheckDigit'} : undefined;
}

function rulesFor(typed: TypedIdentifier, setting: IdentifierSetting, above: Card[] = []) {
  const {type} = typed;
  const [first, second] = [foldIdentifier(typed.value), foldIdentifier(typed.retyped)];
  const doubt = first === second ? undefined : doubtAbout(typed, setting);

  function checkValue(): Problem | undefined {
    if (above.some(other => keyOf(other) === keyOf(typed))) return {code: 'identifierRepeated'};
    return rivalOfTyped(typed, setting) ? {code: 'duplicateIdentifier'} : doubt;
  }

  const label = heldTo(clearable(labelField), text =>
    checkIdentifierLabel({type, label: text ?? undefined}),
  );
  return z
    .object({
      type: identifierSchema.shape.type,
      label: type === 'other' ? label : unused,
      value: heldTo(identifierSchema.shape.value, checkValue),
      // A second typing that is merely unfinished is not yet a mistake.
      retyped: heldTo(unused, () =>
        doubt && !first.startsWith(second) ? {code: 'retypeDiffers'} : undefined,
      ),
      expiry: clearable(typedDate(setting.branch)),
    })
    .transform(({retyped: _confirmation, ...fields}) => fields);
}

export type CleanIdentifier = z.output<ReturnType<typeof rulesFor>>;

/** Gives the fields of an identifier, for a creation or a revision. */
export const identifierForm = (setting: IdentifierSetting) =>
  schemaByInput((typed: TypedIdentifier) => rulesFor(typed, setting));

const isBlank = ({label, value, expiry}: TypedIdentifier) => !cleanText(label + value + expiry);

/**
 * A new client's identifiers, of which one is enough. A row that was left blank comes out as
 * `null`, unless `isInUse` says that it holds something else, such as a scan.
 */
export const identifierListForm = <Row extends TypedIdentifier>(
  setting: IdentifierSetting,
  isInUse: (row: Row) => boolean = () => false,
) =>
  schemaByInput((rows: Row[]) => {
    const isSkipped = (row: Row) => isBlank(row) && !isInUse(row);
    const needsFirst = rows.every(isSkipped);
    const [first = unused, ...later] = rows.map((row, index) =>
      isSkipped(row) && !(needsFirst && index === 0)
        ? unused
        : rulesFor(row, setting, rows.slice(0, index)),
    );
    return z.tuple([first, ...later]) as z.ZodType<(CleanIdentifier | null)[]>;
  });
