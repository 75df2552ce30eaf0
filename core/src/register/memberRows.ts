import {foldForSearch, hasLetter} from '../values/text';
import {BALANCE_COLUMNS, type Column, NAME_COLUMNS} from './columns';
import {countKnown, labelsOf, type Layout} from './layout';
import {type Cell, type SheetRow, textOf} from './sheet';
import {meaningOf} from './spellings';
import type {Note, RegisterProblem} from './texts';

const TOTAL = /(?:^| )(?:(?:sub|grand)?totals?|कुल|योग|মোট|সর্বমোট|jumla)(?: |$)/;
const DITTO = /^(?:["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
const FEWEST_IN_OTHER_HEADER = 4;
/** A total has its word and perhaps what it sums, and a member has more words than that. */
const MOST_LABELS_IN_TOTAL = 2;

const SUMMED_COLUMNS: Column[] = [
  ...(['principal', 'termCount', 'installment', 'totalInterest', ...BALANCE_COLUMNS] as const),
  ...(['savingsBalance', 'meetingAmount'] as const),
];

const saysTotal = (text: string) => TOTAL.test(foldForSearch(text));
const hasDigit = (cell: Cell) => /\d/.test(textOf(cell));

type Kind = 'member' | 'titleRow' | 'headerRow' | 'totalRow' | 'otherHeader';

const senseOf = (label = '') => meaningOf(label) ?? foldForSearch(label);

function headerKindOf(row: SheetRow, {header, sources}: Layout): Kind | undefined {
  const labels = labelsOf(row);
  const isRead = new Set(sources.values());
  const compared = [...labels.entries()].filter(
    ([at, label]) => label && (isRead.has(at) || meaningOf(label)),
  );
  const isRepeatOf = (original: string[]) =>
    compared.length > 0 &&
    compared.every(([at, label]) => senseOf(label) === senseOf(original[at]));
  if (header.rows.map(labelsOf).some(isRepeatOf)) return 'headerRow';
  return countKnown(labels) >= FEWEST_IN_OTHER_HEADER ? 'otherHeader' : undefined;
}

function kindOf(row: SheetRow, layout: Layout): Kind {
  const textIn = (column: Column) => textOf(row.cells[layout.sources.get(column) ?? -1]);
  const names = NAME_COLUMNS.map(textIn).filter(hasLetter);
  const mayBeHeader = !row.cells.some(hasDigit) || names.some(meaningOf);
  const headerKind = mayBeHeader ? headerKindOf(row, layout) : undefined;
  if (headerKind) return headerKind;

  const filled = row.cells.map(textOf).filter(Boolean);
  if (names.length === 0 || names.some(saysTotal)) {
    const labels = [...new Set(filled.filter(text => hasLetter(text) && !hasDigit(text)))];
    if (filled.some(saysTotal) && labels.length <= MOST_LABELS_IN_TOTAL) return 'totalRow';
    if (!filled.some(text => /[\p{L}\p{N}]/u.test(text.replace(/^\(.*\)$/, '')))) return 'titleRow';
    if (SUMMED_COLUMNS.filter(textIn).length === filled.length) return 'totalRow';
  }
  // A name by itself is a member whose details are missing, unless it reads like "Center: Rampur".
  const isLoneName = filled.length === 1 && names.some(name => !/[:\d]/.test(name));
  return filled.every(text => text === filled[0]) && !isLoneName ? 'titleRow' : 'member';
}

const isDitto = (cell: Cell) => typeof cell === 'string' && DITTO.test(cell);

const withoutDittos = (row: SheetRow, above?: SheetRow): SheetRow =>
  row.cells.some(isDitto)
    ? {...row, cells: row.cells.map((cell, index) => (isDitto(cell) ? above?.cells[index] : cell))}
    : row;

/** Parts the members' rows from titles, repeated headers and totals, each of which gets a note. */
export function findMemberRows(all: SheetRow[], layout: Layout) {
  const rows: SheetRow[] = [];
  const notes: Note[] = [];
  const problems: RegisterProblem[] = [];
  for (const row of all) {
    if (layout.header.rows.includes(row)) continue;
    const kind = row.number < layout.header.number ? 'titleRow' : kindOf(row, layout);
    if (kind === 'member') rows.push(withoutDittos(row, rows.at(-1)));
    else (kind === 'otherHeader' ? problems : notes).push({code: kind, row: row.number});
  }
  return {rows, notes, problems};
}
