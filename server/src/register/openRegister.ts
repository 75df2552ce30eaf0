import {findHeader, matchColumns} from '@field/core/register/layout';
import {type BranchState, readRegister} from '@field/core/register/register';
import {UnreadableRegister} from '@field/core/register/texts';
import type {ImportChoices} from '@field/core/register/wire';
import {dayOf} from '@field/core/values/dates';
import {foldForSearch} from '@field/core/values/text';
import {readSpreadsheet} from '../spreadsheet/readSpreadsheet';
import type {Sheet} from '../spreadsheet/readWorkbook';
import {branchOf} from '../store/branches';
import type {BranchRow, Db} from '../store/tables';
import {selectAll, usernamesIn} from './branchRecords';

export async function loadBranchState(db: Db, row: BranchRow, now: number): Promise<BranchState> {
  const usernames = await usernamesIn(db, row.id);
  const officers = (await selectAll(db, row.id, 'officer')).filter(({active}) => active);
  return {
    branch: branchOf(row),
    today: dayOf(now, row.timeZone),
    officers: officers.map(({id, name}) => ({id, names: [usernames.get(id), name]})),
    products: await selectAll(db, row.id, 'loanProduct'),
    centers: await selectAll(db, row.id, 'center'),
  };
}

function chooseSheet(sheets: Sheet[], {sheet: name, map}: ImportChoices): Sheet | undefined {
  if (!name) return sheets.find(({rows}) => findHeader(rows, map)) ?? sheets[0];
  const named =
    sheets.find(sheet => sheet.name === name) ??
    sheets.find(sheet => foldForSearch(sheet.name) === foldForSearch(name));
  if (named) return named;
  const names = sheets.map(sheet => sheet.name).join(', ');
  throw new UnreadableRegister({code: 'noSuchSheet', params: {name, names}});
}

/** Reads a file as far as its members. It throws an `UnreadableRegister` if there is no table. */
export async function openRegister(bytes: Buffer, choices: ImportChoices, state: BranchState) {
  const sheets = await readSpreadsheet(bytes);
  const sheet = chooseSheet(sheets, choices);
  if (!sheet) throw new UnreadableRegister({code: 'noMembers'});
  const header = findHeader(sheet.rows, choices.map);
  if (!header) throw new UnreadableRegister({code: 'noHeader'});
  const layout = matchColumns(header, choices.map);
  const register = readRegister(sheet.rows, layout, state, choices);
  const {language} = choices;
  return {sheets: sheets.map(({name}) => name), sheet: sheet.name, layout, register, language};
}

export type OpenRegister = Awaited<ReturnType<typeof openRegister>>;
