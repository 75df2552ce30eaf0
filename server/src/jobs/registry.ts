import {receiptRecords} from '../reports/cash';
import {collectionReport} from '../reports/collections';

/**
 * Work that is too long for the process that answers requests. A job takes a database of its own
 * and one input. Input and output are copied between processes, so a large one is text or bytes.
 */
// prettier-ignore
export const JOBS = {
  collectionReport,
  receiptRecords,
};
