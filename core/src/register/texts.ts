import type {ProblemParams} from '../problems/problem';
import type {ProblemCode} from '../problems/texts';
import type {Column} from './columns';

/** What is wrong with a register and how to mend it, and what its reader should know. */
export const registerTexts = {
  registerTooLarge: 'The file is larger than {{max}} MB. Split it, and import each part.',
  unzipsTooLarge: 'The workbook unpacks to more than {{max}} MB. Save the one sheet as CSV.',
  tooManyRows: 'The file has more than {{max, number}} rows. Split it, and import each part.',
  tooManyColumns: 'The sheet has more than {{max}} columns. Delete those that are not needed.',
  notASpreadsheet:
    'This file cannot be read. Open it in a spreadsheet, and save it as .xlsx or CSV without a password.',
  strayQuote: 'A quotation mark (") in this row is not closed, and hides later rows. Remove it.',
  noSuchSheet: 'There is no sheet "{{name}}". The sheets are: {{names}}.',
  noHeader:
    'No row of headers was found. Head the columns as the template does: Name, Gender, Center and so on.',
  noMembers: 'There are no members in this sheet. Check that it is the right file and sheet.',
  noSuchHeader: 'No column is headed "{{header}}". Check its spelling.',
  unclearBalance:
    'Does "{{header}}" include interest? Match it to Total outstanding if so, or else to Principal outstanding.',
  repeatedColumn:
    'Columns {{first}} and {{second}} both look like {{name}}. Leave one out, or match it to another column.',
  missingColumn: 'No column gives {{name}}. Match one to it, or give one value for every row.',
  missingOwnColumn: 'No column gives {{name}}. Match one to it, or add it to the file.',
  asOfInTheFuture: 'The day of the balances is in the future. Use today or an earlier day.',
  otherHeader: 'A table with other columns starts here. Move it to a sheet of its own.',

  tooManyCells:
    'This row has more cells than the others. Put quotation marks around a value that holds a comma.',
  errorCell: 'The cell shows {{value}} in place of its value. Type the value in.',
  uncalculated: 'This formula was saved without its result. Open the file and save it again.',
  lostDigits:
    'The spreadsheet has rounded this to {{value}}. Format the column as text, and type the number again.',
  lostLetters:
    'Letters were lost when the file was saved. Save the original as .xlsx or as "CSV UTF-8".',
  idLength: 'This number has a digit too few or too many. Compare it with the card.',
  maskedId: 'Part of this number is hidden. Type the whole number, or empty the cell.',
  unlabelledId: 'Write the kind of card before its number, such as "Ration card: 123456".',
  mixedDateOrders:
    'Row {{dayFirst}} puts the day first and row {{monthFirst}} the month. Use one order in the whole column.',
  swappedDate:
    'The spreadsheet may have swapped day and month: it took this as a date, and row {{row}} as text. Format the column as text, and type the date again.',
  termInOtherUnit: 'The product is repaid {{frequency}}. Give the number of installments.',
  oneWordName: "Add a last name, or the husband's or father's name.",
  noIdentifier: 'Give a member number or a whole ID number.',
  noBalance:
    'The loan has no balance. Give what is still owed or what was paid, with 0 owed for a repaid loan.',
  aboveLoan:
    'This is more than the whole loan, {{max, number}}. Check it, or give the loan’s Total interest.',
  abovePrincipal: 'This is more than the principal, {{max, number}}. Check both.',
  balancesDisagree:
    'Paid and outstanding add up to {{sum, number}}, but the loan comes to {{total, number}}. Check them, or give its Total interest.',
  afterAsOf: 'This is after {{asOf}}, the day of the balances. Check both dates.',
  rowsDisagree:
    'Row {{row}} has the same member number or ID, and another value here. Make them agree, or mend the number.',
  repeatedLoan: 'Row {{row}} has the same loan. Delete one, or give each its own loan number.',
  otherRowOfMember: 'This waits for row {{row}}, which is about the same member.',
  centerDisagrees: 'Row {{row}} gives this center another value. Make them agree.',
  centerDiffers:
    'The branch already has this center, with another value here. Make them agree, or empty the cell.',
  nextMeetingOffDay: 'This date does not fall on the meeting day. Check both.',
  notMonthly: 'The meeting day names a week of the month. Write Month here, or leave the week out.',
  unknownOfficer:
    '"{{name}}" is not the name of exactly one active officer. Add the officer, or match the name to one.',
  unknownProduct:
    '"{{name}}" is not the name of exactly one product. Add the product, or match the name to one.',
  inactiveWithMoney:
    'Only an active member can have a loan or savings. Check the status, here and in the app.',
  numberOfAnother:
    'This number already belongs to {{name}}, born {{born}}. Check the number, name and date of birth.',

  periodBackwards: 'The last day is before the first. Check both.',
  ledgerTooLong:
    'The period has {{lines, number}} lines, and this kind of file takes {{max, number}}. Choose a shorter period.',

  unusedColumns: 'Columns left out: {{names}}.',
  unusedSheets: 'Sheets left out: {{names}}.',
  titleRow: 'Left out as a title or remark',
  headerRow: 'Left out as a repeated header',
  totalRow: 'Left out as a total',
  monthFirst: 'Dates in {{name}} are read with the month first, as row {{row}} shows.',
  dayFirst: 'Dates in {{name}} are read with the day first, as row {{row}} shows.',
  orderAssumed: 'Nothing in {{name}} shows its order, so it is read in the country’s. Check it.',
  borrowedLastName: "A one-word name takes the husband's or father's as its last name",
  estimatedBirth: 'The date of birth is estimated',
  unverifiedId: 'The national ID fails its check, and is marked unverified',
  repaidLoan: 'The loan is repaid, and is left out',
  principalDiffers: 'Principal outstanding does not fit the other balance, and is not used',
  withoutGroup: 'The member has no group',
  alreadyThere: 'The member is already in the branch, whose details are kept',
  addsAccount: 'A loan or savings are added to a member who is already in the branch',
  balanceKept: "The branch's balance differs from the file's, and is kept",
  row: 'Row {{row}}',
  inRow: '{{text}}: row {{rows}}.',
  inRows: '{{text}}: rows {{rows}}.',
};

export type RegisterCode = ProblemCode | keyof typeof registerTexts;

export type Finding = {code: RegisterCode; params?: ProblemParams};

/** Without a `row`, it is about the whole file. `source` is the index of the file's column. */
export type RegisterProblem = Finding & {row?: number; column?: Column; source?: number};

export type Note = Finding & {row?: number};

/** A file that cannot be read at all. */
export class UnreadableRegister extends Error {
  constructor(readonly problem: RegisterProblem) {
    super(problem.code);
  }
}
