import {portfolioOf, type PortfolioReport} from '@field/core/reports/portfolio';
import type {Database} from '../store/database';
import {FIELDS_FOR_FIGURES, loadBranchBook} from './branchBook';
import {type BranchMoment, todayAt} from './branchMoment';

export const portfolioReport = (database: Database, moment: BranchMoment) =>
  database.snapshot(async db => {
    const today = await todayAt(db, moment);
    const {book, centers} = await loadBranchBook(db, moment.branchId, today, FIELDS_FOR_FIGURES);
    const portfolio = await book.readFully(() => portfolioOf(book, centers, today));
    return JSON.stringify({at: moment.now, ...portfolio} satisfies PortfolioReport);
  });
