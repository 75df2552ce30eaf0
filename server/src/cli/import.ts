import {readFile, stat} from 'node:fs/promises';
import {
  type Column,
  HEADERS,
  isColumn,
  SETTABLE_COLUMNS,
  TEMPLATE_COLUMNS,
} from '@field/core/register/columns';
import {matchNames, type Named, productNames} from '@field/core/register/names';
import {meaningOf} from '@field/core/register/spellings';
import {UnreadableRegister} from '@field/core/register/texts';
import {addTotals} from '@field/core/register/totals';
import {
  canImport,
  type ImportChoices,
  type ImportReport,
  type ImportTotals,
} from '@field/core/register/wire';
import {Command, InvalidArgumentError} from 'commander';
import {importRegister} from '../register/importRegister';
import {problemLine, wordProblem} from '../register/importReport';
import {loadBranchState} from '../register/openRegister';
import {checkFileSize} from '../spreadsheet/limits';
import type {Db} from '../store/tables';
import {actingAs, asOption} from './administrator';
import {adviseBackup} from './backup';
import {requireData, withData} from './dataFolder';
import {dataOption, requirePath} from './options';
import {withProgressBar} from './progressBar';

type Pair = [string, string];

type Options = Pick<ImportChoices, 'sheet' | 'map' | 'set' | 'skipBadRows'> & {
  data: string;
  as: string;
  asOf?: string;
  officer?: Pair[];
  product?: Pair[];
  dryRun?: boolean;
  json?: boolean;
};

function pairIn(typed: string): Pair {
  const [, name, value] = /^([^=]+)=(.*)$/s.exec(typed) ?? [];
  if (!name || value === undefined) throw new InvalidArgumentError('Join the two with "=".');
  return [name.trim(), value.trim()];
}

function columnHeaded(header: string): Column {
  const column = meaningOf(header);
  if (isColumn(column)) return column;
  const headers = TEMPLATE_COLUMNS.map(each => HEADERS[each]).join(', ');
  throw new InvalidArgumentError(`The template has no column "${header}". It has: ${headers}.`);
}

function addMatch(typed: string, earlier: Options['map'] = []): Options['map'] {
  const [header, column] = pairIn(typed);
  return [...earlier, {header, column: column ? columnHeaded(column) : null}];
}

function addValue(typed: string, earlier: Options['set']): Options['set'] {
  const [header, value] = pairIn(typed);
  const column = columnHeaded(header);
  if (SETTABLE_COLUMNS.includes(column)) return {...earlier, [column]: value};
  throw new InvalidArgumentError(`No one value of ${HEADERS[column]} can be true of every member.`);
}

const addPair = (typed: string, earlier: Pair[] = []) => [...earlier, pairIn(typed)];

const matchesOf = (what: string, known: Named[], pairs: Pair[] = []) =>
  pairs.map(([name, meant]) => {
    const id = matchNames([meant], known).idOf(meant);
    if (!id) throw new Error(`The branch has no ${what} "${meant}". Check --${what}.`);
    return {name, id};
  });

/** Without `totals`, nothing is added. */
type Outcome = Pick<ImportReport, 'problems'> & {
  totals?: ImportTotals;
  notes?: string[];
  hasGoodRows?: boolean;
};

async function importFrom(file: string, db: Db, options: Options): Promise<Outcome> {
  const now = Date.now();
  const {caller, branch, dateOf} = await actingAs(db, options.as);
  const {officers, products} = await loadBranchState(db, branch, now);
  const choices: ImportChoices = {
    ...options,
    asOf: dateOf('--as-of', options.asOf),
    officers: matchesOf('officer', officers, options.officer),
    products: matchesOf('product', productNames(products), options.product),
  };
  checkFileSize((await stat(file)).size);
  const request = {caller, bytes: await readFile(file), choices, now, isDryRun: !!options.dryRun};
  const {report} = await withProgressBar(onProgress => importRegister(db, request, onProgress));
  const isTaken = report.isWritten || canImport(report, choices);
  return {...report, totals: isTaken ? report.totals : undefined, hasGoodRows: report.goodRows > 0};
}

function summaryOf({totals, hasGoodRows}: Outcome, {dryRun}: Options): string {
  if (!totals) {
    return `Nothing was added.${hasGoodRows ? ' Mend these rows, or take the others with --skip-bad-rows.' : ''}`;
  }
  const figures = {
    Centers: totals.centers,
    Groups: totals.groups,
    Clients: totals.clients,
    Loans: totals.loans,
    'Loans in arrears': totals.loansInArrears,
    Outstanding: totals.outstanding,
    Savings: totals.savings,
  };
  const lines = Object.entries(figures).map(
    ([name, value]) => `  ${name}: ${value.toLocaleString('en')}`,
  );
  return [dryRun ? 'Would add:' : 'Added:', ...lines].join('\n');
}

export const importCommand = new Command('import')
  .description("add a register's centers, clients, loans and savings; the server may be running")
  .argument('<file>', 'an .xlsx, .xls or CSV file')
  .addOption(dataOption())
  .addOption(asOption())
  .option('--as-of <date>', 'the day of the balances (default: today)')
  .option('--sheet <name>', 'the sheet of a workbook (default: the first with known headers)')
  .option(
    '--map <header=column>',
    "match a header to the template's column, or to nothing",
    addMatch,
  )
  .option(
    '--set <column=value>',
    'give the value of a missing column, and of empty cells',
    addValue,
  )
  .option('--officer <name=username>', 'say which officer a name in the file means', addPair)
  .option('--product <name=product>', 'say which product a name in the file means', addPair)
  .option('--skip-bad-rows', 'import the good rows although others have problems')
  .option('--dry-run', 'say what would be added, and write nothing')
  .option('--json', 'print the counts and problems as JSON')
  .action(async (file: string, options: Options) => {
    requireData(options.data);
    requirePath(file);
    const outcome = await withData(options.data, ({db}) => importFrom(file, db, options)).catch(
      (error: unknown): Outcome => {
        if (error instanceof UnreadableRegister) return {problems: [wordProblem(error.problem)]};
        throw error;
      },
    );
    const {problems, notes = [], totals = addTotals([])} = outcome;
    const {clients, loans, savingsAccounts, outstanding, savings} = totals;
    if (options.json) {
      console.log(JSON.stringify({clients, loans, outstanding, savings, problems}));
      for (const note of notes) console.error(note);
    } else {
      console.log(
        [...notes, ...problems.map(each => problemLine(each)), summaryOf(outcome, options)].join(
          '\n',
        ),
      );
    }
    if (!outcome.totals) process.exitCode = 1;
    if (!options.dryRun && clients + loans + savingsAccounts > 0) adviseBackup('import');
  });
