import type {ReactNode} from 'react';
import {sumAmounts} from '@field/core/values/money';
import {nameSortKey} from '@field/core/values/order';
import type {Tone} from '../theme';

export type TableColumn<Row> = {
  /** Unique in its table. */
  title: string;
  text(row: Row): string;
  /** What it sorts by, if not by its text. */
  sortBy?(row: Row): number | string;
  /** Drawn in place of the text at desk width. It must hold no control. */
  cell?(row: Row): ReactNode;
  tone?(row: Row): Tone | undefined;
  /** Set to the right, and sorted largest first. */
  isFigure?: boolean;
  /** Its share of the width; 1 by default. */
  share?: number;
  /** Left out on a phone, and at a desk that is too narrow for every column. */
  needsRoom?: boolean;
  /** Shown in a last row, for all pages together. */
  total?: string;
  /** On a phone the first column is the title, and the others are detail unless this says so. */
  onPhone?: 'trailing' | 'hidden';
};

export type Sorting = {title: string; isDescending: boolean};

export const sortingBy = <Row>({title, isFigure = false}: TableColumn<Row>): Sorting => ({
  title,
  isDescending: isFigure,
});

/** Rows that tie keep their order, and those with nothing in the column come last either way. */
export function sortRows<Row>(
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
  sorting: Sorting | undefined,
): readonly Row[] {
  const column = columns.find(({title}) => title === sorting?.title);
  if (!column) return rows;
  const sign = sorting?.isDescending ? -1 : 1;
  return rows
    .map(row => ({row, key: column.sortBy?.(row) ?? nameSortKey(column.text(row))}))
    .sort(
      ({key: a}, {key: b}) =>
        Number(a === '') - Number(b === '') || sign * (Number(a > b) - Number(a < b)),
    )
    .map(({row}) => row);
}

/** A column of numbers, such as `figureColumn(title, row => row.amount, formats.money)`. */
export const figureColumn = <Row>(
  title: string,
  figureOf: (row: Row) => number,
  format: (figure: number) => string,
  options?: Partial<TableColumn<Row>>,
): TableColumn<Row> => ({
  title,
  text: row => format(figureOf(row)),
  sortBy: figureOf,
  isFigure: true,
  ...options,
});

/** Makes columns of amounts, each with the total of these rows. */
export const summedColumns =
  <Row>(rows: readonly Row[], format: (amount: number) => string) =>
  (title: string, amountOf: (row: Row) => number, options?: Partial<TableColumn<Row>>) =>
    figureColumn(title, amountOf, format, {
      total: format(sumAmounts(rows.map(amountOf))),
      ...options,
    });
