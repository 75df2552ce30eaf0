import {exportFile} from '../register/exportFile';
import {importFile, problemFile} from '../register/importJobs';
import {receiptRecords} from '../reports/cash';
import {collectionReport, weeklyReport} from '../reports/collections';
import {portfolioReport} from '../reports/portfolio';

/**
 * Work that is too long for the process that answers requests. A job takes a database of its own
 * and one input. Input and output are copied between processes, so a large one is text or bytes.
 */
// prettier-ignore
export const JOBS = {
  importFile,
  problemFile,
  exportFile,
  collectionReport,
  weeklyReport,
  portfolioReport,
  receiptRecords,
};
