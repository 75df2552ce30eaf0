import {z} from 'zod';
import type {Branch} from '../branch/branch';
import type {Book} from '../records/book';
import {labelField} from '../records/fields';
import {
  type Card,
  checkIdentifierLabel,
  type Identifier,
  identifierKey,
  identifierSchema,
  identifiersWithNumber,
  keptValueOf,
} from './identifier';
import type {Problem} from '../problems/problem';
import {
  foldIdentifier,
  groupIdentifier,
  type IdentifierType,
  isMaskedAadhaar,
  judgeIdentifier,
  maskedAadhaar,
} from '../values/identifiers';
import {plainText} from '../values/text';
import {typedDate} from '../values/typed';
import {toTypedDate} from '../values/typedDates';
import {clearable, heldTo, schemaByInput, unused} from './formSchema';

/** `retyped` confirms a national ID that fails its check. `lastDigits` come from a scanned card. */
export type TypedIdentifier = typeof BLANK_IDENTIFIER;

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
  lastDigits: '',
  expiry: '',
};

export const toTypedIdentifier = (
  {type, label = '', value, expiry}: Card & Pick<Identifier, 'expiry'>,
  {branch: {country}}: Pick<IdentifierSetting, 'branch'>,
): TypedIdentifier => ({
  ...BLANK_IDENTIFIER,
  type,
  label,
  value: groupIdentifier(type, value, country),
  expiry: expiry ? toTypedDate(expiry, country) : '',
});

const keyOf = (card: Card) => identifierKey({...card, value: foldIdentifier(card.value)});

/** How the Aadhaar number ends, if its card was scanned and gave no more than that. */
export const scannedEndOf = ({type, lastDigits}: TypedIdentifier) =>
  type === 'nationalId' ? lastDigits : '';

/** The number as typed or, until one is, the masked number of the scanned card. */
export const numberOf = (typed: TypedIdentifier) =>
  plainText(typed.value) || (scannedEndOf(typed) && maskedAadhaar(typed.lastDigits));

export const isBlankIdentifier = (typed: TypedIdentifier) =>
  !plainText(typed.label + numberOf(typed) + typed.expiry);

/** The identifier on this phone that already has the typed number. */
export const rivalOfTyped = (typed: Card, {book, opened}: IdentifierSetting) =>
  identifiersWithNumber(book, {...typed, value: foldIdentifier(typed.value)}).find(
    other => other.id !== opened?.id,
  );

/** A number that is already stored was accepted then, and stays as it is. */
const isStored = (typed: Card, {opened}: IdentifierSetting) =>
  opened !== undefined && keyOf(opened) === keyOf(typed);

const verdictOn = (typed: Card, setting: IdentifierSetting) =>
  isStored(typed, setting)
    ? 'valid'
    : judgeIdentifier(typed.type, foldIdentifier(typed.value), setting.branch.country);

/** Why the number must be typed twice, if it must. That does not excuse a wrong length. */
export function doubtAbout(typed: Card, setting: IdentifierSetting): Problem | undefined {
  const verdict = verdictOn(typed, setting);
  if (verdict === 'badFormat') return {code: 'identifierFormat'};
  return verdict === 'badCheckDigit' ? {code: 'identifierCheckDigit'} : undefined;
}

function keptCardOf(typed: TypedIdentifier, setting: IdentifierSetting): Card {
  const card = {...typed, value: foldIdentifier(numberOf(typed))};
  if (isStored(card, setting)) return card;
  return {...card, value: keptValueOf(card, setting.book, setting.branch.country)};
}

/** What a row of a list must know of the other rows. */
type Others = {above?: TypedIdentifier[]; areAllMasked?: boolean};

function rulesFor(typed: TypedIdentifier, setting: IdentifierSetting, others: Others = {}) {
  const {type} = typed;
  const card = {...typed, value: numberOf(typed)};
  const kept = keptCardOf(typed, setting);
  const [first, second] = [foldIdentifier(card.value), foldIdentifier(typed.retyped)];
  const doubt = first === second ? undefined : doubtAbout(card, setting);

  function checkValue(): Problem | undefined {
    const digits = scannedEndOf(typed);
    if (verdictOn(card, setting) === 'badLength') return {code: 'identifierLength'};
    if (!first.endsWith(digits)) return {code: 'differsFromCard', params: {digits}};
    if (others.above?.some(other => keyOf(keptCardOf(other, setting)) === keyOf(kept))) {
      return {code: 'identifierRepeated'};
    }
    if (rivalOfTyped(card, setting)) return {code: 'duplicateIdentifier'};
    return doubt ?? (others.areAllMasked ? {code: 'needsSecondCard'} : undefined);
  }

  const label = heldTo(clearable(labelField), text =>
    checkIdentifierLabel({type, label: text ?? undefined}),
  );
  return z
    .object({
      type: identifierSchema.shape.type,
      label: type === 'other' ? label : unused,
      value: heldTo(
        z.preprocess(() => card.value, identifierSchema.shape.value),
        checkValue,
      ),
      // A second typing that is merely unfinished is not yet a mistake.
      retyped: heldTo(unused, () =>
        doubt && !first.startsWith(second) ? {code: 'retypeDiffers'} : undefined,
      ),
      expiry: clearable(typedDate(setting.branch)),
    })
    .transform(({retyped: _confirmation, ...fields}) => ({...fields, value: kept.value}));
}

export type CleanIdentifier = z.output<ReturnType<typeof rulesFor>>;

/** Gives the fields of an identifier, for a creation or a revision. */
export const identifierForm = (setting: IdentifierSetting) =>
  schemaByInput((typed: TypedIdentifier) => rulesFor(typed, setting));

/**
 * A new client's identifiers, of which one is enough. A row that was left blank comes out as
 * `null`, unless `isInUse` says that it holds something else, such as a scan.
 */
export const identifierListForm = <Row extends TypedIdentifier>(
  setting: IdentifierSetting,
  isInUse: (row: Row) => boolean = () => false,
) =>
  schemaByInput((rows: Row[]) => {
    const isSkipped = (row: Row) => isBlankIdentifier(row) && !isInUse(row);
    const needsFirst = rows.every(isSkipped);
    const areAllMasked = rows.every(
      row => isSkipped(row) || isMaskedAadhaar(keptCardOf(row, setting)),
    );
    const [first = unused, ...later] = rows.map((row, index) =>
      isSkipped(row) && !(needsFirst && index === 0)
        ? unused
        : rulesFor(row, setting, {above: rows.slice(0, index), areAllMasked}),
    );
    return z.tuple([first, ...later]) as z.ZodType<(CleanIdentifier | null)[]>;
  });
