import type {z} from 'zod';
import type {Branch} from '../branch/branch';
import type {Frequency} from '../lending/terms';
import {problemFromIssue} from '../problems/fromIssue';
import {accept, type ProblemParams} from '../problems/problem';
import {TEXT_LIMITS} from '../records/fields';
import {parseAmount} from '../values/money';
import {parseInteger} from '../values/numbers';
import {cleanText, foldForSearch, plainText} from '../values/text';
import {parseTime} from '../values/typedDates';
import {type Cell, textOf, UNCALCULATED} from './sheet';
import type {Finding, RegisterCode} from './texts';

export type Read<T> = {ok: true; value: T} | {ok: false; problem: Finding};
export type Filled = NonNullable<Cell>;

/** A value of `undefined` says that the cell holds nothing. */
export type Reader<T> = (cell: Filled) => Read<T | undefined>;

export const fail = (code: RegisterCode, params?: ProblemParams): Read<never> => ({
  ok: false,
  problem: {code, params},
});

const ERROR = /^(?:#(?:N\/A|[A-Z/0_]+[!?]|#+)|Err:\d+)$/;
const NOTHING = /^(?:[-–—_.]*|n[/.] ?a\.?|null|none|not (?:avail|applic)able)$/i;
/** Also names, so a name's column takes only the capitals for nothing. */
const NIL = /^(?:na|nill?)$/i;
const LOST_LETTERS = /\ufffd|^\?\?[? ]*$/;
const EXPONENT = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;
/** A spreadsheet keeps 15 digits of a number. */
const FIRST_ROUNDED_NUMBER = 1e15;

/** Takes off what keeps a value as text in a spreadsheet: `'0101` and `="0101"`. */
const unguarded = (text: string) => text.replace(/^="(.*)"$|^'(?!\p{L})/u, '$1');

/** Gives a reader only the cells that hold a value. */
export function readCell<T>(cell: Cell, read: Reader<T>): Read<T | undefined> {
  if (typeof cell !== 'string') return cell === undefined ? accept(undefined) : read(cell);
  if (cell.length > TEXT_LIMITS.note) return fail('tooLong', {max: TEXT_LIMITS.line});
  const text = unguarded(cleanText(cell));
  if (NOTHING.test(text)) return accept(undefined);
  if (text === UNCALCULATED) return fail('uncalculated');
  if (ERROR.test(text)) return fail('errorCell', {value: text});
  return LOST_LETTERS.test(text) ? fail('lostLetters') : read(text);
}

export const orNil =
  <T>(read: Reader<T>): Reader<T> =>
  cell =>
    NIL.test(textOf(cell)) ? accept(undefined) : read(cell);

export const fieldReader =
  (field: z.ZodType<string>): Reader<string> =>
  cell => {
    if (cell === 'NA' || cell === 'NIL') return accept(undefined);
    const {data, error} = field.safeParse(textOf(cell));
    return error?.issues[0]
      ? {ok: false, problem: problemFromIssue(error.issues[0])}
      : accept(data);
  };

/** `2.6040E+04` has all its digits, and `2.34568E+11` has lost six. */
function withoutExponent(text: string): Read<string> {
  const [, first, rest = '', power] = EXPONENT.exec(text) ?? [];
  if (!first) return accept(text);
  if (rest.length < Number(power) || Number(power) >= 15) return fail('lostDigits', {value: text});
  return accept(String(Number(`${first}.${rest}E${power}`)));
}

/** For IDs, phones and the like, in which every digit counts. */
export const digitsReader = <T>(parse: (text: string) => Read<T | undefined>): Reader<T> =>
  orNil(cell => {
    if (typeof cell === 'number' && cell >= FIRST_ROUNDED_NUMBER) {
      return fail('lostDigits', {value: String(cell)});
    }
    const text = withoutExponent(plainText(textOf(cell)).replace(/^(\d+)\.00?$/, '$1'));
    if (!text.ok) return text;
    return text.value === '0' ? accept(undefined) : parse(text.value);
  });

export const amountReader =
  (branch: Branch): Reader<number> =>
  cell => {
    // A formula's result has more decimals than the cell shows.
    if (typeof cell === 'number') return parseAmount(cell.toFixed(2), branch);
    if (NIL.test(textOf(cell))) return accept(/^na$/i.test(textOf(cell)) ? undefined : 0);
    const text = withoutExponent(textOf(cell));
    return text.ok ? parseAmount(text.value, branch) : text;
  };

const OLDEST_PERSON = 120;

export const readAge = digitsReader(text => {
  const age = parseInteger(text.replace(/ ?y(?:ea)?rs?\.?$/i, ''));
  return age.ok && Math.abs(age.value) > OLDEST_PERSON ? fail('tooBig', {max: OLDEST_PERSON}) : age;
});

const PERIODS: Record<string, Frequency> = {w: 'weekly', f: 'biweekly', m: 'monthly'};
const TERM = /^(.*?) ?(?:(w(?:ee)?ks?|w|fortnights?|months?|m)|install?ments|emis?)?$/i;

/** "12 months" counts installments only if the product is monthly, so the unit is kept. */
export const readTerm = digitsReader<{count: number; unit?: Frequency}>(text => {
  const [, digits = '', unit = ''] = TERM.exec(text) ?? [];
  const count = parseInteger(digits);
  return count.ok
    ? accept({count: count.value, unit: PERIODS[unit.charAt(0).toLowerCase()]})
    : count;
});

const MINUTES_IN_DAY = 24 * 60;

/** A spreadsheet stores a time as a fraction of a day. */
export function timeOfFraction(fraction: number): string {
  const minutes = Math.round(fraction * MINUTES_IN_DAY);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** 9.30 typed into a spreadsheet is saved as 9.3. */
export const readTime: Reader<string> = orNil(cell => {
  const text = textOf(cell);
  if (/^0\.\d+$/.test(text)) return parseTime(timeOfFraction(Number(text)));
  return parseTime(text.replace(/^\d\d?\.\d$/, '$&0'));
});

/** Takes each value's spellings, the first of which is the one to suggest. */
export function choiceReader<const T>(choices: [T, string][]): Reader<T> {
  const spelled = choices.map(([value, words]) => ({value, words: words.split(', ')}));
  const values = new Map(
    spelled.flatMap(({value, words}) => words.map(word => [foldForSearch(word), value] as const)),
  );
  const params = {choices: spelled.map(({words}) => words[0]).join(', ')};
  return orNil(cell => {
    const value = values.get(foldForSearch(textOf(cell)).replace(/^every /, ''));
    return value === undefined ? fail('notAChoice', params) : accept(value);
  });
}
