import {pinForm} from '../centers/forms';
import {BLANK_IDENTIFIER, identifierListForm} from '../clients/identifierForm';
import {checkGroupName} from '../centers/group';
import {passwordChangeSchema, passwordFormSchema} from '../protocol/passwords';
import {applyHeldCash} from '../review/heldCash';
import {periodSchema} from '../collections/totals';
import {checkRow, newDraft} from '../collections/sheetDraft';
import {newOfficerSchema} from '../protocol/signIn';
import {
  BRANCH,
  CENTER,
  create,
  FIELDS,
  idsOf,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  onboarding,
  OTHER_CENTER,
  PRODUCT,
  remove,
  sheetOf,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {outcome} from '../testing/outcome';
import {OUTSIDE_CODES} from '../testing/outsideCodes';
import {checkFile} from '../values/files';
import {parseCoordinates} from '../values/geo';
import {parseAmount} from '../values/money';
import {parseInteger} from '../values/numbers';
import {parseTypedPhone} from '../values/phones';
import {parseTypedDate} from '../values/typedDates';
import {problemFromIssue} from './fromIssue';
import {catalogOf} from '../locales/languages';

const [ASHA, BINA, DEVI, GITA] = ['asha', 'bina', 'devi', 'gita'].map(idsOf);

/** Each argument is a unit. All are saved but the last, whose refusal gives the code. */
const saving =
  (...units) =>
  (branch: MemoryBranch) => {
    for (const unit of units.slice(0, -1)) branch.save([unit].flat());
    return branch.attempt([units.at(-1)].flat())?.code;
  };
const lastCodeOf = (schema, input) =>
  problemFromIssue(schema.safeParse(input).error.issues.at(-1)).code;
const typingCards =
  (...cards) =>
  ({book}) =>
    lastCodeOf(
      identifierListForm({book, branch: BRANCH}),
      cards.map(card => ({...BLANK_IDENTIFIER, ...card})),
    );
const typingDate = text => () => outcome(parseTypedDate(text, 'IN'));
const typingAmount = text => () => outcome(parseAmount(text, BRANCH));
const picking = file => () =>
  outcome(checkFile({name: 'card', mime: '', sizeBytes: 9, head: new Uint8Array(12), ...file}));

const gita = fields => update('client', GITA.clientId, fields);
const center = fields => update('center', CENTER, fields);
const meetingChange = (fields?, id = 'change-first') =>
  create('meetingChange', id, {centerId: CENTER, date: TODAY, reason: 'Flood', ...fields});
const product = fields => update('loanProduct', PRODUCT, fields);
const card = fields => update('identifier', 'card-of-gita', fields);
const group = (fields?) =>
  create('group', 'group-one', {centerId: CENTER, name: 'Lotus', ...fields});
const closing = ({clientId}) => update('client', clientId, {status: 'closed', closeReason: 'Left'});
const application = (fields?) =>
  create('loanAccount', 'loan-new', {...FIELDS.loanAccount, clientId: GITA.clientId, ...fields});
const line = (id, fields) =>
  create('ledgerLine', id, {kind: 'payment', date: TODAY, reason: 'At the branch', ...fields});
const payment = fields => line('line-paid', {...ASHA, ...fields});
const reversal = (id, reversesId) =>
  line(id, {clientId: ASHA.clientId, kind: 'reversal', reversesId});
const BY_MOBILE = {loanAmount: 1, method: 'mobileMoney', reference: 'QK7'};
const handover = fields =>
  create('cashHandover', 'handover-1', {officerId: OFFICER.id, amount: 50, date: TODAY, ...fields});
const decision = (id, status) => update('reviewItem', id, {status, reason: 'Checked'});

/** Bina, who has no savings account, pays 200 more than she owes. */
function overpay(branch: MemoryBranch) {
  branch.save(sheetOf(TODAY, {...BINA, savingsAccountId: undefined, collectedAmount: 1200}));
  return branch.book.all('reviewItem')[0];
}

const applying = (branch: MemoryBranch, item) =>
  applyHeldCash(item, () => 'line-held', branch.context())?.code;

/** Two sheets differ for Asha, and the first one's line is reversed before this decision. */
const decidingAfterReversal = fields => (branch: MemoryBranch) => {
  const [sheet, row] = sheetOf(TODAY, {...ASHA, collectedAmount: 100});
  const second = {...row.payload, sheetId: 'sheet-second', collectedAmount: 240};
  branch.save([sheet, row]);
  branch.save([
    {...sheet, recordId: second.sheetId},
    create('collectionEntry', 'row-second', second),
  ]);
  branch.save([reversal('line-back', row.recordId)]);
  const [{id}] = branch.book.all('reviewItem');
  return saving(update('reviewItem', id, {status: 'applied', reason: 'Checked', ...fields}))(
    branch,
  );
};

/** A code, a way to provoke it, and a name where the code has several rows. */
const ROWS: [code: string, provoke: (branch: MemoryBranch) => unknown, name?: string][] = [
  ['required', saving(gita({firstName: ' '}))],
  ['invalid', saving(gita({firstName: 7}))],
  ['tooLong', saving(gita({firstName: 'a'.repeat(101)}))],
  ['tooBig', saving(product({feePct: 101}))],
  ['tooSmall', saving(product({minAmount: 0.99}))],
  ['notAChoice', saving(gita({gender: 'f'}))],
  ['notAUsername', () => lastCodeOf(newOfficerSchema, {name: 'Uma', username: 'uma devi'})],
  [
    'passwordLength',
    () => lastCodeOf(passwordChangeSchema, {currentPassword: 'the old one', newPassword: 'short'}),
  ],
  [
    'samePassword',
    () =>
      lastCodeOf(passwordChangeSchema, {
        currentPassword: 'the old one',
        newPassword: 'the old one ',
      }),
  ],
  [
    'passwordsDiffer',
    () =>
      lastCodeOf(passwordFormSchema, {
        currentPassword: 'old',
        newPassword: 'a new one',
        repeatPassword: 'new',
      }),
  ],
  ['needsLetter', saving(gita({firstName: '12'}))],
  ['notADate', saving(gita({dateOfBirth: '1990-02-30'}))],
  ['unreadableDate', typingDate('soon')],
  ['shortYear', typingDate('05/03/199')],
  ['noSuchYear', typingDate('05/03/1090')],
  ['noSuchMonth', typingDate('03/25/1990')],
  ['noSuchDay', typingDate('29/02/1990')],
  ['notATime', saving(center({meetingTime: '9.5'}))],
  ['ambiguousTime', saving(center({meetingTime: '2.30'}))],
  ['noSuchTime', saving(center({meetingTime: '25:00'}))],
  ['notAPhone', saving(gita({phone: '98765'}))],
  ['phoneCharacters', saving(gita({phone: '98765 4321O'}))],
  ['phoneTooShort', () => outcome(parseTypedPhone('98765432', 'IN'))],
  ['phoneTooLong', () => outcome(parseTypedPhone('98765432101', 'IN'))],
  [
    'memberNumberTaken',
    saving(update('client', ASHA.clientId, {memberNumber: '7'}), gita({memberNumber: '7'})),
  ],
  ['alreadyMerged', saving(gita({mergedIntoId: ASHA.clientId}), gita({status: 'active'}))],
  ['mergeWithSelf', saving(gita({mergedIntoId: GITA.clientId}))],
  ['duplicateHasLedger', saving(update('client', ASHA.clientId, {mergedIntoId: GITA.clientId}))],
  [
    'transferNotMade',
    branch => {
      branch.book.put('transferRequest', {
        id: 'request-1',
        version: 1,
        status: 'open',
        centerId: CENTER,
      });
      return saving(update('transferRequest', 'request-1', {status: 'granted'}))(branch);
    },
  ],
  ['needsSecondCard', saving(card({type: 'nationalId', value: 'XXXX XXXX 2346'}))],
  ['identifierLength', typingCards({value: '5678', retyped: '5678'})],
  ['differsFromCard', typingCards({value: '234123412346', lastDigits: '7058'})],
  ['identifierTooShort', saving(card({value: '123'}))],
  ['identifierFiller', saving(card({value: '0000'}))],
  ['identifierFormat', typingCards({value: '134123412346'})],
  ['identifierCheckDigit', typingCards({value: '234123412347'})],
  ['retypeDiffers', typingCards({value: '234123412347', retyped: '234123412348'})],
  ['identifierRepeated', typingCards(...Array(2).fill({type: 'passport', value: 'K4821937'}))],
  ['notANumber', typingAmount('ten')],
  ['notAWholeNumber', () => outcome(parseInteger('1.5'))],
  ['misplacedSeparator', typingAmount('100 50')],
  ['ambiguousAmount', typingAmount('1.200')],
  ['negativeAmount', saving(product({maxAmount: -1}))],
  ['tooManyDecimals', saving(product({maxAmount: 5000.125}))],
  ['notCoordinates', () => outcome(parseCoordinates('24,85'))],
  ['offTheGlobe', saving(center({lat: 91, lng: 0}))],
  ['fileEmpty', picking({sizeBytes: 0})],
  ['fileTooLarge', picking({sizeBytes: 11e6})],
  ['fileType', picking({mime: 'text/html'})],
  ['fileNotAsClaimed', picking({mime: 'image/png'})],

  ['forbidden', branch => branch.attempt([product({active: false})], {actor: OFFICER})?.code],
  ['notFound', saving(gita({centerId: 'center-unknown'}))],
  ['notAnId', saving(gita({centerId: 'short'}))],
  ['halfAPin', saving(center({lat: 24}))],
  ['inTheFuture', saving(sheetOf(NEXT_WEEK))],
  ['clockWrong', saving(sheetOf('1970-01-07'))],
  ['statusOrder', saving(gita({status: 'pending'})), 'an active client is never pending again'],
  [
    'alreadyDecided',
    branch => {
      const {id} = overpay(branch);
      return saving(decision(id, 'dismissed'), decision(id, 'applied'))(branch);
    },
  ],
  [
    'earlierReviewOpen',
    branch => {
      for (const at of [1, 2]) {
        const item = {id: `change-held-${at}`, version: 1, status: 'open', kind: 'leftBehind', at};
        const work = [{...gita({lastName: 'Devi'}), id: item.id}];
        branch.book.put('reviewItem', {...item, officerId: OFFICER.id, work});
      }
      return saving(decision('change-held-2', 'applied'))(branch);
    },
  ],

  ['ageOutOfRange', saving(onboarding('uma', {dateOfBirth: '2009-03-11'}))],
  ['startsPending', saving(onboarding('uma', {status: 'active'}))],
  ['closeNeedsReason', saving(gita({status: 'closed'}))],
  ['loanOpen', saving(closing(BINA))],
  [
    'savingsRemain',
    saving(payment({...DEVI, loanAccountId: undefined, savingsAmount: 5}), closing(DEVI)),
  ],
  ['cashInReview', branch => overpay(branch) && saving(closing(BINA))(branch)],
  [
    'cashOnOpenSheet',
    branch => {
      const openSheets = [newDraft(branch.book, BRANCH, CENTER, TODAY)];
      return branch.attempt([closing(DEVI)], {openSheets})?.code;
    },
  ],
  [
    'clientNotActive',
    saving(onboarding('uma'), application({clientId: 'client-uma'})),
    'only an active client applies',
  ],
  ['needsIdentifier', saving(remove('identifier', 'card-of-gita'))],
  ['needsLabel', saving(card({type: 'other'}))],
  ['duplicateIdentifier', saving(card({value: 'ASHA-4821'}))],
  ['needsAddress', saving(remove('address', 'home-of-gita'))],
  [
    'needsPrimaryAddress',
    saving(
      create('address', 'shop-of-gita', {...FIELDS.address, clientId: GITA.clientId}),
      remove('address', 'home-of-gita'),
    ),
  ],

  ['notAWeekday', saving(center({meetingWeekday: 8}))],
  ['firstMeetingOffDay', saving(center({meetingEveryWeeks: 2, firstMeetingOn: '2027-03-11'}))],
  ['monthlyOrByWeeks', saving(center({meetingEveryWeeks: 2, meetingWeekOfMonth: 2}))],
  ['noMeetingThatDay', saving(meetingChange({date: '2027-03-11'}))],
  ['meetingHeld', saving(sheetOf(TODAY), meetingChange())],
  ['meetingAlreadyChanged', saving(meetingChange(), meetingChange({}, 'change-second'))],
  [
    'tooLongAgo',
    branch => branch.attempt([meetingChange()], {actor: OFFICER, today: '2027-03-18'}).code,
  ],
  ['movedNowhere', saving(meetingChange({movedTo: TODAY}))],
  [
    'movedToHoliday',
    saving(
      create('holiday', 'holiday-holi', {name: 'Holi', from: TODAY, to: NEXT_WEEK}),
      meetingChange({movedTo: '2027-03-11'}),
    ),
  ],
  ['movedToSheet', saving(sheetOf('2027-03-09'), meetingChange({movedTo: '2027-03-09'}))],
  ['movedTooFar', saving(meetingChange({movedTo: NEXT_WEEK}))],
  ['pinNotTaken', () => lastCodeOf(pinForm, {source: 'here', pin: null, coordinates: ''})],
  ['centerNameTaken', saving(center({name: 'belaganj'}))],
  ['officerUnavailable', saving(center({officerId: 'officer-unknown'}))],
  ['centerHasClients', saving(center({closed: true}))],
  [
    'centerClosed',
    saving(update('center', OTHER_CENTER, {closed: true}), gita({centerId: OTHER_CENTER})),
  ],
  ['groupOfOtherCenter', saving(group({centerId: OTHER_CENTER}), gita({groupId: 'group-one'}))],
  [
    'groupNameTaken',
    branch => {
      branch.save([group()]);
      return checkGroupName(branch.book, {centerId: CENTER, name: 'lotus'})?.code;
    },
  ],
  ['groupNotEmpty', saving(group(), gita({groupId: 'group-one'}), remove('group', 'group-one'))],
  ['leaderNotMember', saving(group({leaderClientId: GITA.clientId}))],

  ['maxBelowMin', saving(product({maxAmount: 499}))],
  ['productInactive', saving(product({active: false}), application())],
  ['amountOutOfRange', saving(application({principal: 5000.01}))],
  ['termOutOfRange', saving(application({termCount: 21}))],
  ['startsApplied', saving(application({status: 'approved'}))],
  [
    'statusOrder',
    saving(
      application(),
      update('loanAccount', 'loan-new', {status: 'disbursed', disbursedOn: TODAY}),
    ),
    'no disbursement without approval',
  ],

  [
    'accountNotOpen',
    saving(payment({loanAccountId: BINA.loanAccountId, loanAmount: 100})),
    "a line cannot pay another client's loan",
  ],
  ['beforeDisbursement', saving(payment({loanAmount: 100, date: '2027-03-02'}))],
  ['nothingToPost', saving(payment({loanAmount: 0}))],
  ['moreThanOwed', saving(payment({loanAmount: 1000.01}))],
  ['moreThanSaved', saving(payment({kind: 'withdrawal', savingsAmount: 0.01}))],
  [
    'overdrawnOnDay',
    saving(
      payment({savingsAmount: 500}),
      line('line-taken', {...ASHA, kind: 'withdrawal', savingsAmount: 400, date: '2027-03-09'}),
    ),
  ],
  [
    'quoteDiffers',
    saving(application({quotedFeePct: 0}), update('loanAccount', 'loan-new', {status: 'approved'})),
  ],
  [
    'alreadyRepaid',
    saving(
      payment({loanAmount: 1}),
      update('loanAccount', ASHA.loanAccountId, {status: 'approved', undoReason: 'Wrong loan'}),
    ),
  ],
  [
    'notReversible',
    saving(
      payment({loanAmount: 100}),
      reversal('line-undo', 'line-paid'),
      reversal('line-redo', 'line-undo'),
    ),
  ],
  [
    'alreadyReversed',
    saving(
      payment({loanAmount: 100}),
      reversal('line-undo', 'line-paid'),
      reversal('line-again', 'line-paid'),
    ),
  ],
  ['noLastInstallment', saving(product({roundingStep: 500}), application())],
  [
    'installmentMisfit',
    saving(
      application({
        status: 'disbursed',
        disbursedOn: TODAY,
        broughtOverOn: TODAY,
        agreedInstallment: 90,
      }),
    ),
  ],
  ['waiverAboveOwed', saving(payment({kind: 'waiver', loanAmount: 1000.01}))],
  ['writeOffNotWhole', saving(payment({kind: 'writeOff', loanAmount: 999}))],
  [
    'loanWrittenOff',
    saving(
      payment({loanAmount: 100}),
      line('line-lost', {...ASHA, kind: 'writeOff'}),
      reversal('line-undo', 'line-paid'),
    ),
  ],
  ['periodOutOfRange', () => lastCodeOf(periodSchema, {from: NEXT_WEEK, to: TODAY})],

  [
    'aboveOutstanding',
    ({book}) => {
      const [row] = newDraft(book, BRANCH, CENTER, TODAY).rows;
      return checkRow({...row, collected: '1000.01'}, BRANCH).problems[0]?.code;
    },
  ],
  ['notToday', branch => branch.attempt([payment({date: NEXT_WEEK})], {actor: OFFICER}).code],
  ['referenceWithCash', saving(payment({loanAmount: 1, reference: 'QK7'}))],
  ['referenceUsed', saving(payment(BY_MOBILE), line('line-again', {...ASHA, ...BY_MOBILE}))],
  ['nothingToPost', saving(handover({amount: 0})), 'a handover'],
  ['inTheFuture', saving(handover({date: NEXT_WEEK})), 'a handover'],
  [
    'correctionNeedsNote',
    saving(handover({note: 'Friday'}), update('cashHandover', 'handover-1', {amount: 5})),
  ],
  ['sheetClosed', saving(...sheetOf(TODAY, ASHA))],
  ['repeatedRow', saving(sheetOf(TODAY, ASHA, ASHA))],
  [
    'savingsAlreadyOpen',
    saving(
      create('savingsAccount', 'savings-old', {clientId: ASHA.clientId, status: 'closed'}),
      update('savingsAccount', 'savings-old', {status: 'active'}),
    ),
  ],
  ['staleFigures', decidingAfterReversal({seenPosted: 100})],
  ['correctedSince', decidingAfterReversal({})],
  [
    'rowReplaced',
    branch => {
      const item = overpay(branch);
      branch.book.patch('collectionEntry', item.entryId, {deleted: true});
      return applying(branch, item);
    },
  ],
  ['noAccountForCash', branch => applying(branch, overpay(branch))],
  [
    'noAccountForCash',
    branch => {
      const {loanAccountId} = BINA;
      branch.save(sheetOf(TODAY, {clientId: GITA.clientId, loanAccountId, collectedAmount: 100}));
      expect(branch.book.get('loanAccount', loanAccountId).outstanding).toBe(1000);
      return applying(branch, branch.book.all('reviewItem')[0]);
    },
    "a row cannot pay another client's loan",
  ],
];

test('every code has a row, here or in tests/sync/refusals.test.ts', () => {
  const provoked = [...new Set(ROWS.map(([code]) => code)), ...OUTSIDE_CODES];
  expect(provoked.sort()).toEqual(Object.keys(catalogOf('en').problems).sort());
});

for (const [code, provoke, name] of ROWS) {
  test(name ? `${code}: ${name}` : code, () => expect(provoke(new MemoryBranch())).toBe(code));
}
