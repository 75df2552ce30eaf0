import {z} from 'zod';
import {meetingOn} from '../centers/calendar';
import type {Center} from '../centers/center';
import type {CollectionSheet} from '../collections/collectionSheet';
import {sheetOn} from '../collections/pastMeetings';
import {dueToday} from '../lending/dues';
import {activeSavingsOf} from '../lending/savings';
import type {Book} from '../records/book';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {compareText} from '../values/order';
import {type Age, AGES, atRiskOver, type LoanStanding, loanStandings} from './loanStandings';

const atRisk = (days: number) =>
  z.number().describe(`The unpaid principal of loans more than ${days} days late.`);

/** Every figure adds up over centers, since a client belongs to one. */
const standingSchema = z.object({
  borrowers: z.int(),
  loans: z.int(),
  principalOutstanding: z.number(),
  outstanding: z.number().describe('Principal and interest.'),
  loansInArrears: z.int(),
  arrears: z.number().describe('The installments that past meetings asked for, and are unpaid.'),
  par0: atRisk(0),
  par30: atRisk(30),
  par60: atRisk(60),
  par90: atRisk(90),
  savingsAccounts: z.int(),
  savings: z.number(),
  meetingsToday: z.int(),
  sheetsToday: z.int(),
  dueToday: z.number().describe("The repayments that today's meetings ask for."),
  collectedToday: z.number().describe("The repayments on today's sheets."),
});

const centerStandingSchema = standingSchema.extend({
  centerId: z.string(),
  name: z.string(),
  officerId: z.string(),
});

export const portfolioReportSchema = standingSchema.extend({
  date: z.string(),
  at: z.number().describe('When the records were read.'),
  centers: z.array(centerStandingSchema),
});

export type Standing = z.output<typeof standingSchema>;
export type CenterStanding = z.output<typeof centerStandingSchema>;
export type PortfolioReport = z.output<typeof portfolioReportSchema>;

const FIGURES = standingSchema.keyof().options;

/** Every open savings account of these centers. */
export const savingsHeld = (book: Book, centers: readonly Center[]) =>
  centers.flatMap(center =>
    book
      .find('client', 'centerId', center.id)
      .flatMap(client =>
        activeSavingsOf(book, client.id).map(account => ({account, client, center})),
      ),
  );

export type SavingsHeld = ReturnType<typeof savingsHeld>[number];

/** A sheet's total stays as it was submitted, so the administrator's corrections are added. */
const repaidAt = ({collectedTotal, amendments = []}: CollectionSheet) =>
  sumAmounts([
    collectedTotal,
    ...amendments
      .filter(({kind}) => kind === 'corrected')
      .flatMap(({before, given}) => [-before.collectedAmount, given.collectedAmount]),
  ]);

export function centerStanding(book: Book, center: Center, today: IsoDate): CenterStanding {
  const loans = loanStandings(book, [center], today);
  const savings = savingsHeld(book, [center]);
  const sheet = sheetOn(book, center.id, today);
  const sumOf = (amountOf: (loan: LoanStanding) => number) => sumAmounts(loans.map(amountOf));
  return {
    centerId: center.id,
    name: center.name,
    officerId: center.officerId,
    borrowers: new Set(loans.map(({client}) => client.id)).size,
    loans: loans.length,
    principalOutstanding: sumOf(each => each.principalOutstanding),
    outstanding: sumOf(each => each.loan.outstanding),
    loansInArrears: loans.filter(each => each.arrears > 0).length,
    arrears: sumOf(each => each.arrears),
    par0: sumOf(each => atRiskOver(0, each)),
    par30: sumOf(each => atRiskOver(30, each)),
    par60: sumOf(each => atRiskOver(60, each)),
    par90: sumOf(each => atRiskOver(90, each)),
    savingsAccounts: savings.length,
    savings: sumAmounts(savings.map(({account}) => account.balance)),
    meetingsToday: sheet || meetingOn(book, center, today) ? 1 : 0,
    sheetsToday: sheet ? 1 : 0,
    dueToday: sheet?.dueTotal ?? dueToday(book, center.id, today),
    collectedToday: sheet ? repaidAt(sheet) : 0,
  };
}

export const addStandings = (standings: readonly Standing[]) =>
  Object.fromEntries(
    FIGURES.map(figure => [figure, sumAmounts(standings.map(standing => standing[figure]))]),
  ) as Standing;

/** The one definition of a branch's figures, for a phone's book and the server's. */
export function portfolioOf(book: Book, centers: readonly Center[], today: IsoDate) {
  const standings = centers
    .map(center => centerStanding(book, center, today))
    .sort((a, b) => compareText(a.centerId, b.centerId));
  return {date: today, ...addStandings(standings), centers: standings};
}

/** The principal at risk of the loans of one age. */
export function atRiskOfAge(standing: Standing, age: Age): number {
  const older = AGES.find(each => each > age);
  return sumAmounts([standing[`par${age}`], older ? -standing[`par${older}`] : 0]);
}

/** To one decimal, and never 0 or 100 by rounding alone. */
export function percentOf(part: number, whole: number): number {
  if (part <= 0 || whole <= 0) return 0;
  const percent = Math.max(0.1, Math.round((1000 * part) / whole) / 10);
  return part < whole ? Math.min(99.9, percent) : percent;
}
