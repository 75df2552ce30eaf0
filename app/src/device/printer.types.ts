import type {ComponentType} from 'react';

/** A page of plain text: sections of lines, each a label with its value. */
export type Printable = {
  title: string;
  subtitle: string;
  sections: {title: string; lines: {label: string; note?: string; value: string}[]}[];
};

export interface Printer {
  /** While it is drawn, printing gives this page in place of the screen. */
  Page: ComponentType<{content: Printable}>;
  print(): void;
}
