import type {Branch} from '@field/core/branch/branch';
import {settingsOf} from '@field/core/branch/branchSettings';
import type {Book} from '@field/core/records/book';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {repaidOn} from '@field/core/lending/balances';
import type {DisbursedLoan} from '@field/core/lending/dues';
import {latenessOf} from '@field/core/lending/lateness';
import {paymentsOf} from '@field/core/lending/statement';
import type {IsoDate} from '@field/core/values/dates';
import type {Formats} from '@field/core/values/formats';
import {factsIn} from '../../../components/records/fieldText';
import type {Printable} from '../../../device/printer.types';
import {costFigures, lineKindText} from './loanText';
import {installmentStates} from './installmentStates';

type Setting = {book: Book; branch: Branch; formats: Formats; today: IsoDate};
type Lines = Printable['sections'][number]['lines'];

const BORROWER_FIELDS = ['displayName', 'relativeName', 'memberNumber', 'centerId', 'groupId'];

function standingLines(loan: DisbursedLoan, setting: Setting): Lines {
  const {
    book,
    today,
    formats: {t, money},
  } = setting;
  const {arrears} = latenessOf(book, loan, today);
  return [
    {label: t('accounts.loan.repaid'), value: money(repaidOn(loan))},
    ...factsIn('loanAccount', loan, ['waived', 'writtenOff', 'recovered'], setting),
    {label: t('accounts.loan.outstanding'), value: money(loan.outstanding)},
    ...(arrears > 0 ? [{label: t('accounts.loan.arrears'), value: money(arrears)}] : []),
  ];
}

const scheduleLines = (loan: DisbursedLoan, {book, today, formats}: Setting): Lines =>
  installmentStates(book, loan, today, formats).map(({title, state, detail, amount}) => ({
    label: title,
    note: [state && formats.t(`accounts.loan.state.${state}`), detail].filter(Boolean).join(', '),
    value: amount,
  }));

function paymentLines(loan: DisbursedLoan, lines: readonly LedgerLine[], formats: Formats): Lines {
  const {t, money, date} = formats;
  const {payments, earlier} = paymentsOf(loan, lines);
  const listed = payments.map(line => ({
    label: date(line.date),
    note: line.kind === 'opening' || line.recoveredAmount ? lineKindText(line, formats) : undefined,
    value: money(line.loanAmount ?? 0),
  }));
  if (earlier !== 0) return [{label: t('loans.card.earlier'), value: money(earlier)}, ...listed];
  return listed.length > 0 ? listed : [{label: t('loans.card.noPayments'), value: money(0)}];
}

/** The borrower's own copy of her loan, the same on the screen, on paper and in a message. */
export function loanCardOf(
  loan: DisbursedLoan,
  lines: readonly LedgerLine[],
  setting: Setting,
): Printable {
  const {book, branch, formats, today} = setting;
  const {t} = formats;
  const client = book.get('client', loan.clientId) ?? {};
  const terms = [
    ...factsIn('loanAccount', loan, ['productId', 'loanNumber', 'disbursedOn'], setting),
    {label: t('accounts.loan.principal'), value: formats.money(loan.principal)},
    ...costFigures(loan, formats),
  ];
  const contact = settingsOf(book).complaintsContact ?? branch.name;
  return {
    title: t('loans.card.title'),
    subtitle: branch.name,
    sections: [
      {title: t('loans.card.borrower'), lines: factsIn('client', client, BORROWER_FIELDS, setting)},
      {title: t('loans.card.terms'), lines: terms},
      {
        title: t('loans.card.standing', {date: formats.date(today)}),
        lines: standingLines(loan, setting),
      },
      {title: t('accounts.loan.schedule'), lines: scheduleLines(loan, setting)},
      {title: t('loans.card.payments'), lines: paymentLines(loan, lines, formats)},
      {
        title: t('loans.card.complaints'),
        lines: [{label: t('loans.card.contact'), value: contact}],
      },
    ],
  };
}

export const labelWithNote = ({label, note}: Lines[number], {t}: Formats) =>
  note ? t('loans.card.noted', {label, note}) : label;

export const cardAsText = ({title, subtitle, sections}: Printable, formats: Formats) =>
  [
    [title, subtitle],
    ...sections.map(section => [
      section.title,
      ...section.lines.map(line =>
        formats.t('common.labelled', {label: labelWithNote(line, formats), value: line.value}),
      ),
    ]),
  ]
    .map(paragraph => paragraph.join('\n'))
    .join('\n\n');
