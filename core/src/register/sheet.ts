import type {IsoDate} from '../values/dates';

export const MEGABYTE = 1024 * 1024;

export const REGISTER_LIMITS = {rows: 100_000, columns: 200, fileMb: 30, unzippedMb: 160};

/** An error such as `#N/A` is text. Only a workbook has numbers and dates. */
export type Cell = string | number | {date: IsoDate} | undefined;

/** `number` is the one that a spreadsheet shows beside the row. */
export type SheetRow = {number: number; cells: Cell[]};

/** Stands for a formula whose result was not saved in the file. */
export const UNCALCULATED = '#FORMULA!';

export const textOf = (cell: Cell): string =>
  typeof cell === 'object' ? cell.date : String(cell ?? '');

/** A for 0, Z for 25 and AA for 26. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

export const dateCell = (date: IsoDate | undefined): Cell => (date ? {date} : undefined);

/** What is written to a file. An empty string is an empty cell that is formatted as text. */
export type Table = {name: string; headers: string[]; rows: Cell[][]};
