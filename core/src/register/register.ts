import type {Branch} from '../branch/branch';
import type {Center} from '../centers/center';
import type {LoanProduct} from '../lending/loanProduct';
import type {IsoDate} from '../values/dates';
import {centerKey, centersIn} from './centerDetails';
import {BALANCE_COLUMNS, type Column} from './columns';
import {type Layout, missingColumns} from './layout';
import {type Member, memberOf, type MemberSetting} from './member';
import {findMemberRows} from './memberRows';
import {matchNames, type Named, productNames} from './names';
import {peopleIn} from './people';
import {readRows} from './rowValues';
import type {SheetRow} from './sheet';
import type {RegisterProblem} from './texts';
import type {ImportChoices} from './wire';

/** What a register is read against. */
export type BranchState = {
  branch: Branch;
  today: IsoDate;
  officers: Named[];
  products: LoanProduct[];
  centers: Center[];
};

/** A member is taken whole or not at all, so a row without a problem of its own gets one too. */
export function heldBack(rows: number[], problems: RegisterProblem[]): RegisterProblem[] {
  const faulty = new Set(problems.map(({row}) => row));
  const params = {row: problems[0]?.row ?? 0};
  const waiting = rows.filter(row => !faulty.has(row));
  return [...problems, ...waiting.map(row => ({code: 'otherRowOfMember', row, params}) as const)];
}

/** Reads a sheet into members, and finds every problem that shows without the branch's clients. */
export function readRegister(
  sheetRows: SheetRow[],
  layout: Layout,
  state: BranchState,
  choices: ImportChoices = {},
) {
  const {branch, today} = state;
  const {set, asOf = today} = choices;
  const found = findMemberRows(sheetRows, layout);
  const {rows, dates, ...read} = readRows(found.rows, layout, {branch, today, set});
  const people = peopleIn(rows);

  const namesIn = (column: 'officer' | 'product') =>
    rows.filter(row => column === 'officer' || row.hasLoan).map(row => row.values[column]);
  const officers = matchNames(namesIn('officer'), state.officers, choices.officers);
  const products = matchNames(namesIn('product'), productNames(state.products), choices.products);
  const centers = centersIn(people, officers.idOf);
  const storedCenters = new Map(state.centers.map(center => [centerKey(center.name), center]));

  const missing = missingColumns(layout, set, {
    hasLoans: rows.some(row => row.hasLoan),
    hasNewCenters: [...centers.keys()].some(key => !storedCenters.has(key)),
  });
  const isBalanceUnclear = layout.problems.some(({code}) => code === 'unclearBalance');
  const fileProblems: RegisterProblem[] = [
    ...layout.problems,
    ...missing.filter(({column}) => !(isBalanceUnclear && column === 'outstanding')),
    ...read.problems,
    ...found.problems,
  ];
  if (asOf > today) fileProblems.push({code: 'asOfInTheFuture'});
  if (rows.length === 0) fileProblems.push({code: 'noMembers'});

  const columnAmong = (...columns: [Column, ...Column[]]) =>
    columns.find(column => layout.sources.has(column)) ?? columns[0];
  const setting: MemberSetting = {
    asOf,
    columnAmong,
    balanceColumn: columnAmong(...BALANCE_COLUMNS),
    productNamed: name => state.products.find(({id}) => id === products.idOf(name)),
  };
  const members: Member[] = [];
  const rowProblems = (fileProblems.length > 0 ? [] : people).flatMap(person => {
    const member = memberOf(person, setting);
    if (Array.isArray(member))
      return heldBack(
        person.rows.map(({number}) => number),
        member,
      );
    members.push(member);
    return [];
  });

  const notes = [...found.notes, ...read.notes];
  const memberRows = found.rows;
  return {
    asOf,
    members,
    centers,
    storedCenters,
    officers,
    products,
    fileProblems,
    rowProblems,
    notes,
    memberRows,
    dates,
  };
}

export type Register = ReturnType<typeof readRegister>;
