import type {Printer} from './printer.types';

/** A phone shares what a browser prints. */
export const printer = undefined as Printer | undefined;
