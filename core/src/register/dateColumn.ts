import {accept} from '../problems/problem';
import {type DateOrder, dateOrderOf} from '../values/conventions';
import {addDaysTo, isIsoDate, type IsoDate, partsOf} from '../values/dates';
import {plainText} from '../values/text';
import {parseTypedDate} from '../values/typedDates';
import {fail, orNil, type Read, type Reader} from './cells';
import {type Cell, textOf} from './sheet';

const NUMERIC_DATE = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d\d|\d{4})$/;
const NAMED_MONTH_SHORT_YEAR = /^(\d\d?\D*\p{L}\D*|\p{L}+\W+\d\d?\D+)(\d\d)$/u;
const TIME_OF_DAY = /(?:[ T]\d\d?:\d\d(?::[\d.]+)?(?: ?[ap]m)?|T00:00:00(?:\.0+)?Z)$/i;
/** Spreadsheets count days from here. Five digits span 1927 to 2173. */
const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^\d{5}(?:\.\d+)?$/;

const dateTextOf = (cell: Cell) => plainText(textOf(cell)).replace(TIME_OF_DAY, '');

/** The first row that shows each order, and whether any value needs one. */
type Evidence = {dmy?: number; mdy?: number; hasUnclear?: boolean; hasSureDateCell?: boolean};

function evidenceIn(cells: {row: number; cell: Cell}[]): Evidence {
  const evidence: Evidence = {};
  for (const {row, cell} of cells) {
    if (typeof cell === 'object' && partsOf(cell.date).day > 12) evidence.hasSureDateCell = true;
    const match = typeof cell === 'string' && NUMERIC_DATE.exec(dateTextOf(cell).replace(/^'/, ''));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (Math.min(first, second) > 12 || Math.max(first, second) > 31) continue;
    if (first > 12) evidence.dmy ??= row;
    else if (second > 12) evidence.mdy ??= row;
    else evidence.hasUnclear ||= first !== second;
  }
  return evidence;
}

export type DateColumn = {
  read: Reader<IsoDate>;
  /** Where a value has shown an order that is not the country's. */
  overruled?: {order: DateOrder; row: number};
  /** Whether some value is read in the country's order for want of any proof. */
  isAssumed: boolean;
};

/** A column has one order. A two-digit year is the latest that is not after `lastYear`. */
export function dateColumn(
  cells: {row: number; cell: Cell}[],
  country: string,
  lastYear: number,
): DateColumn {
  const {dmy, mdy, hasUnclear = false, hasSureDateCell} = evidenceIn(cells);
  const proof = dmy ?? mdy;
  const order = dmy ? 'dmy' : mdy ? 'mdy' : dateOrderOf(country);
  const wholeYear = (year: string) =>
    year.length > 2 ? year : lastYear - ((lastYear - Number(year)) % 100);

  // Set to the other order, a spreadsheet makes dates of the values that fit it, and leaves the rest.
  function readDateCell(date: IsoDate): Read<IsoDate> {
    if (!isIsoDate(date)) return fail('notADate');
    const {day, month} = partsOf(date);
    return proof && !hasSureDateCell && day !== month
      ? fail('swappedDate', {row: proof})
      : accept(date);
  }

  function readText(text: string): Read<IsoDate> {
    if (SERIAL.test(text)) return accept(addDaysTo(SERIAL_ZERO, Math.floor(Number(text))));
    const [, first, second, year] = NUMERIC_DATE.exec(text) ?? [];
    if (!year || order === 'ymd') {
      const whole = text.replace(NAMED_MONTH_SHORT_YEAR, (_, start, end) => start + wholeYear(end));
      return parseTypedDate(whole, country);
    }
    if (dmy && mdy && Number(first) !== Number(second)) {
      return fail('mixedDateOrders', {dayFirst: dmy, monthFirst: mdy});
    }
    const [day, month] = order === 'dmy' ? [first, second] : [second, first];
    return parseTypedDate(`${wholeYear(year)}-${month}-${day}`, country);
  }

  const isOverruled = proof && !(dmy && mdy) && order !== dateOrderOf(country);
  return {
    read: orNil(cell =>
      typeof cell === 'object' ? readDateCell(cell.date) : readText(dateTextOf(cell)),
    ),
    overruled: isOverruled ? {order, row: proof} : undefined,
    isAssumed: hasUnclear && !proof,
  };
}
