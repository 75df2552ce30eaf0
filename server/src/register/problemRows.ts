import {readCell} from '@field/core/register/cells';
import {DATE_COLUMNS} from '@field/core/register/columns';
import type {Cell, Table} from '@field/core/register/sheet';
import type {ImportReport} from '@field/core/register/wire';
import {groupBy} from '@field/core/values/groupBy';
import {problemLine} from './importReport';
import type {OpenRegister} from './openRegister';

const PROBLEM_HEADER = 'Problem';

/** The rows that were not taken, under the file's own headers, to be mended and imported. */
export function problemRows(
  {layout, register, language}: OpenRegister,
  report: ImportReport,
): Table {
  const problemsByRow = groupBy(report.problems, ({row}) => row);
  const {labels} = layout.header;
  const isKept = (_: unknown, index: number) => labels[index] !== PROBLEM_HEADER;

  // A row that is left behind may have been the only proof of its column's order.
  function withPlainDates(cells: Cell[]): Cell[] {
    const plain = [...cells];
    for (const column of DATE_COLUMNS) {
      const source = layout.sources.get(column) ?? -1;
      const read = readCell(cells[source], register.dates[column].read);
      if (read.ok && read.value) plain[source] = {date: read.value};
    }
    return plain;
  }

  const rows = register.memberRows.flatMap(({number, cells}) => {
    const texts = problemsByRow.get(number)?.map(problem => problemLine(problem, language));
    return texts ? [[texts.join(' '), ...withPlainDates(cells).filter(isKept)]] : [];
  });
  return {name: 'Problems', headers: [PROBLEM_HEADER, ...labels.filter(isKept)], rows};
}
