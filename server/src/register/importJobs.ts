import {UnreadableRegister} from '@field/core/register/texts';
import type {SpreadsheetFormat} from '@field/core/register/wire';
import {ApiError} from '../http/errors';
import {writeSpreadsheet} from '../spreadsheet/writeSpreadsheet';
import type {Database} from '../store/database';
import {importRegister, type ImportRequest} from './importRegister';
import {problemLine, wordProblem} from './importReport';
import {problemRows} from './problemRows';

/** The file of problem rows has them all. */
const PROBLEMS_IN_REPLY = 100;

const run = ({db}: Database, request: ImportRequest) =>
  importRegister(db, request).catch((error: unknown) => {
    if (!(error instanceof UnreadableRegister)) throw error;
    const {code, params, row} = error.problem;
    const text = problemLine(wordProblem(error.problem));
    throw new ApiError(400, code, text, row ? {...params, inRow: row} : params);
  });

export async function importFile(database: Database, request: ImportRequest): Promise<string> {
  const {report} = await run(database, request);
  return JSON.stringify({...report, problems: report.problems.slice(0, PROBLEMS_IN_REPLY)});
}

export async function problemFile(
  database: Database,
  request: ImportRequest & {format: SpreadsheetFormat},
) {
  const {opened, report} = await run(database, request);
  return writeSpreadsheet(problemRows(opened, report), request.format);
}
