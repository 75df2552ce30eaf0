import type {Language} from '@field/core/locales/languages';
import {centerKey} from '@field/core/register/centerDetails';
import {HEADERS, SETTABLE_COLUMNS} from '@field/core/register/columns';
import type {Layout} from '@field/core/register/layout';
import {heldBack} from '@field/core/register/register';
import {columnLetter, textOf} from '@field/core/register/sheet';
import type {Note, RegisterProblem} from '@field/core/register/texts';
import {addTotals} from '@field/core/register/totals';
import type {ImportReport} from '@field/core/register/wire';
import {TEXT_LIMITS} from '@field/core/records/fields';
import {groupBy} from '@field/core/values/groupBy';
import {uniq} from 'es-toolkit/array/uniq';
import {textOfCode} from '../problemText';
import type {Outcome} from './importBatches';
import type {OpenRegister} from './openRegister';

const SAMPLES = {count: 3, rowsSearched: 200};

const labelAt = ({header}: Layout, source: number) => header.labels[source] || columnLetter(source);

/** Names the column as the file heads it or, where the file lacks it, as the template does. */
export function wordProblem(
  problem: RegisterProblem,
  layout?: Layout,
  language?: Language,
): ImportReport['problems'][number] {
  const {row = null, column, code, params} = problem;
  const source = problem.source ?? (column && layout?.sources.get(column));
  const label =
    layout && source !== undefined ? labelAt(layout, source) : column && HEADERS[column];
  return {row, column: label ?? null, error: textOfCode(code, params, language)};
}

export function problemLine(
  {row, column, error}: ImportReport['problems'][number],
  language?: Language,
): string {
  const place = [row && textOfCode('row', {row}, language), column].filter(Boolean).join(', ');
  return place ? `${place}: ${error}` : error;
}

/** As in "4-9, 12". */
function rangesOf(rows: number[]): string {
  const ranges: number[][] = [];
  for (const row of rows) {
    const last = ranges.at(-1);
    if (last?.at(-1) === row - 1) last[1] = row;
    else ranges.push([row]);
  }
  return ranges.map(range => range.join('-')).join(', ');
}

const wordNotes = (notes: Note[], language?: Language): string[] =>
  [...groupBy(notes, ({code, params}) => code + JSON.stringify(params)).values()].flatMap(alike => {
    const rows = uniq(alike.flatMap(({row}) => row ?? [])).sort((a, b) => a - b);
    const [text = ''] = alike
      .slice(0, 1)
      .map(({code, params}) => textOfCode(code, params, language));
    if (rows.length === 0) return text;
    return textOfCode(
      rows.length === 1 ? 'inRow' : 'inRows',
      {text, rows: rangesOf(rows)},
      language,
    );
  });

function columnsOf({layout, register, language}: OpenRegister): ImportReport['columns'] {
  const columnAt = new Map([...layout.sources].map(([column, source]) => [source, column]));
  const firstRows = register.memberRows.slice(0, SAMPLES.rowsSearched);
  return layout.header.labels.flatMap((label, index) => {
    if (!label && register.memberRows.every(({cells}) => cells[index] === undefined)) return [];
    const values = firstRows.map(({cells}) => textOf(cells[index]).slice(0, TEXT_LIMITS.name));
    const problem = layout.problems.find(({source}) => source === index);
    return {
      index,
      header: labelAt(layout, index),
      column: columnAt.get(index) ?? null,
      samples: uniq(values.filter(Boolean)).slice(0, SAMPLES.count),
      error: problem && wordProblem(problem, layout, language).error,
    };
  });
}

export function reportOn(
  opened: OpenRegister,
  outcomes: Outcome[],
  isWritten: boolean,
): ImportReport {
  const {sheets, sheet, layout, register, language} = opened;
  const {fileProblems} = register;
  const rowProblems = register.rowProblems
    .concat(
      outcomes.flatMap(({member, problem}) => (problem ? heldBack(member.rows, [problem]) : [])),
    )
    .sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  const good = outcomes.filter(({problem}) => !problem);
  const adding = good.filter(({adds}) => adds);
  const centers = [...groupBy(adding, ({member}) => centerKey(member.center)).values()].map(
    all => ({
      name: all[0]?.member.center ?? '',
      ...addTotals(all.flatMap(({adds}) => adds ?? [])),
    }),
  );

  const columns = columnsOf(opened);
  const listOf = (code: Note['code'], names: string[]): Note[] =>
    names.length > 0 ? [{code, params: {names: names.join(', ')}}] : [];
  const notes = [
    ...listOf(
      'unusedSheets',
      sheets.filter(name => name !== sheet),
    ),
    ...listOf(
      'unusedColumns',
      columns.filter(({column, error}) => !column && !error).map(({header}) => header),
    ),
    ...register.notes,
    ...good.flatMap(outcome => outcome.notes),
  ];

  return {
    sheets,
    sheet,
    columns,
    wanted: fileProblems.flatMap(({column, code, params}) =>
      column
        ? {
            column,
            error: textOfCode(code, params, language),
            canSet: code !== 'missingOwnColumn' && SETTABLE_COLUMNS.includes(column),
          }
        : [],
    ),
    officers: register.officers.matches,
    products: register.products.matches,
    isBlocked: fileProblems.length > 0,
    totals: addTotals(centers),
    centers,
    goodRows: good.reduce((count, {member}) => count + member.rows.length, 0),
    badRows: new Set(rowProblems.map(({row}) => row)).size,
    problems: fileProblems
      .concat(rowProblems)
      .map(problem => wordProblem(problem, layout, language)),
    notes: wordNotes(notes, language),
    isWritten,
  };
}
