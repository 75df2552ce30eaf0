import {cleanText, foldForSearch} from '../values/text';
import {
  BALANCE_COLUMNS,
  type Column,
  HEADERS,
  ID_COLUMNS,
  isColumn,
  NAME_COLUMNS,
  SETTABLE_COLUMNS,
} from './columns';
import {columnLetter, type SheetRow, textOf} from './sheet';
import {meaningOf} from './spellings';
import type {RegisterProblem} from './texts';
import type {ImportChoices} from './wire';

const ROWS_SEARCHED = 50;
const FEWEST_KNOWN_HEADERS = 2;

/** `rows` are the one or two rows that the labels come from. */
export type Header = {rows: SheetRow[]; number: number; labels: string[]};

export type Layout = {
  header: Header;
  /** Where in the file each column is. */
  sources: Map<Column, number>;
  problems: RegisterProblem[];
};

type Matches = ImportChoices['map'];

export const labelsOf = (row: SheetRow) => Array.from(row.cells, cell => cleanText(textOf(cell)));

export const countKnown = (labels: string[]) =>
  new Set(labels.map(meaningOf).filter(isColumn)).size;

const isSameLabel = (a: string, b: string) => (foldForSearch(a) || a) === (foldForSearch(b) || b);

/** "Principal" under "Outstanding" is the principal outstanding. A CSV file has the upper word once. */
function joinLabels(upper: string[], lower: string[]): string[] {
  let heading = '';
  return Array.from({length: Math.max(upper.length, lower.length)}, (_, index) => {
    const [above = '', own = ''] = [upper[index], lower[index]];
    heading = own ? above || heading : '';
    const joined = `${heading} ${own}`.trim();
    return isColumn(meaningOf(joined)) ? joined : own || above;
  });
}

const isSecondHeaderRow = (row: SheetRow | undefined, number: number): row is SheetRow =>
  row?.number === number && !labelsOf(row).some(label => /\d/.test(label));

/** The row near the top with the most known headers, joined with one beside it that adds to them. */
export function findHeader(rows: SheetRow[], map: Matches = []): Header | undefined {
  const scores = rows.slice(0, ROWS_SEARCHED).map(row => {
    const labels = labelsOf(row);
    const matched = map.filter(({header}) => labels.some(label => isSameLabel(label, `${header}`)));
    return countKnown(labels) + matched.length;
  });
  const best = Math.max(FEWEST_KNOWN_HEADERS, ...scores);
  const index = scores.indexOf(best);
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!row) return undefined;
  const {number} = row;
  const labels = labelsOf(row);

  if (isSecondHeaderRow(below, number + 1)) {
    const joined = joinLabels(labels, labelsOf(below));
    if (countKnown(joined) > countKnown(labels)) {
      return {rows: [row, below], number: below.number, labels: joined};
    }
  }
  if (above?.number === number - 1) {
    const joined = joinLabels(labelsOf(above), labels);
    const addsMeaning = joined.some((label, at) => label !== labels[at] && meaningOf(label));
    if (addsMeaning) return {rows: [above, row], number, labels: joined};
  }
  return {rows: [row], number, labels};
}

/** A match names a column by its index, its header or, failing that, its letter. */
function indexesOf(header: string | number, labels: string[]): number[] {
  const indexes = [...labels.keys()];
  if (typeof header === 'number') return indexes.filter(index => index === header);
  const headed = indexes.filter(index => isSameLabel(labels[index] ?? '', header));
  return headed.length > 0 ? headed : indexes.filter(index => columnLetter(index) === header);
}

export function matchColumns(header: Header, map: Matches = []): Layout {
  const {labels, number: row} = header;
  const problems: RegisterProblem[] = [];
  const meanings = labels.map(meaningOf);
  for (const match of map) {
    const indexes = indexesOf(match.header, labels);
    if (indexes.length === 0)
      problems.push({row, code: 'noSuchHeader', params: {header: match.header}});
    for (const index of indexes) meanings[index] = match.column ?? undefined;
  }

  const sources = new Map<Column, number>();
  const named = (index: number) => `${columnLetter(index)} ("${labels[index]}")`;
  meanings.forEach((meaning, source) => {
    if (meaning === 'unclearBalance') {
      problems.push({row, source, code: meaning, params: {header: labels[source] ?? ''}});
    } else if (meaning) {
      const first = sources.get(meaning);
      if (first === undefined) return void sources.set(meaning, source);
      const params = {first: named(first), second: named(source), name: HEADERS[meaning]};
      problems.push({row, source, code: 'repeatedColumn', params});
    }
  });
  return {header, sources, problems};
}

type OneOf = readonly [Column, ...Column[]];

const NEEDED_FOR_CLIENTS: OneOf[] = [
  NAME_COLUMNS,
  ['memberNumber', ...ID_COLUMNS, 'otherIds'],
  ['gender'],
  ['dateOfBirth', 'age'],
  ['village'],
  ['district'],
  ['center'],
];
const NEEDED_FOR_CENTERS: OneOf[] = [
  ['meetingWeekday', 'nextMeeting'],
  ['meetingTime'],
  ['officer'],
];
const NEEDED_FOR_LOANS: OneOf[] = [
  ['product'],
  ['principal'],
  ['termCount'],
  ['disbursedOn'],
  BALANCE_COLUMNS,
];

/** Said once for the file, where every row would otherwise repeat it. */
export function missingColumns(
  {header, sources}: Layout,
  set: ImportChoices['set'] = {},
  {hasLoans, hasNewCenters}: {hasLoans: boolean; hasNewCenters: boolean},
): RegisterProblem[] {
  return [
    ...NEEDED_FOR_CLIENTS,
    ...(hasNewCenters ? NEEDED_FOR_CENTERS : []),
    ...(hasLoans ? NEEDED_FOR_LOANS : []),
  ]
    .filter(columns => !columns.some(column => sources.has(column) || set[column]))
    .map(columns => ({
      row: header.number,
      column: columns[0],
      code:
        SETTABLE_COLUMNS.includes(columns[0]) && columns !== BALANCE_COLUMNS
          ? 'missingColumn'
          : 'missingOwnColumn',
      params: {name: columns.map(column => HEADERS[column]).join(' or ')},
    }));
}
