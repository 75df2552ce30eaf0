import type {TableColumn} from './columns';

export type RowsProps<Row> = {
  /** What a screen reader calls the table. */
  label: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  keyOf(row: Row): string;
  onOpen?(row: Row): void;
};
