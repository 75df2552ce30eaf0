import {writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {EXPORT_KINDS, type ExportKind, SPREADSHEET_FORMATS} from '@field/core/register/wire';
import {Argument, Command} from 'commander';
import {exportFile} from '../register/exportFile';
import {actingAs, asOption} from './administrator';
import {requireData, withData} from './dataFolder';
import {dataOption, requirePath} from './options';

type Options = {data: string; as: string; wholeIds?: boolean; from?: string; to?: string};

export const exportCommand = new Command('export')
  .description("write a branch's register, ledger or arrears, or the template, as a spreadsheet")
  .addArgument(new Argument('<what>').choices(EXPORT_KINDS))
  .argument('<file>', 'the .xlsx or .csv file to write, or to replace')
  .addOption(dataOption())
  .addOption(asOption())
  .option('--whole-ids', 'do not mask ID numbers, so that the register can be imported')
  .option('--from <date>', "the ledger's first day")
  .option('--to <date>', "the ledger's last day")
  .action(async (kind: ExportKind, file: string, {data, wholeIds, ...options}: Options) => {
    const format = SPREADSHEET_FORMATS.find(each => file.toLowerCase().endsWith(`.${each}`));
    if (!format) throw new Error("End the file's name in .xlsx or .csv.");
    requireData(data);
    requirePath(dirname(file));
    const bytes = await withData(data, async database => {
      const {branch, dateOf} = await actingAs(database.db, options.as);
      const period = {from: dateOf('--from', options.from), to: dateOf('--to', options.to)};
      return exportFile(database, {
        branchId: branch.id,
        now: Date.now(),
        kind,
        format,
        wholeIds,
        ...period,
      });
    });
    await writeFile(file, bytes);
    console.log(`Wrote the ${kind} to ${file}`);
  });
