import {memoize} from '../values/memoize';
import {foldForSearch} from '../values/text';
import {type Column, COLUMNS, HEADERS} from './columns';

/** How registers head each column. Case, punctuation, word order and `SHORT_FORMS` are ignored. */
const SPELLINGS: Partial<Record<Column, string>> = {
  memberNumber: `member code, member id, membership no, client no, client id, client code,
    customer no, customer id, customer code, external id, सदस्य संख्या, সদস্য নং, namba ya uanachama`,
  firstName: 'given name, jina la kwanza',
  lastName: 'surname, family name, jina la ukoo',
  name: `member name, client name, customer name, borrower name, borrower, full name, नाम,
    सदस्य का नाम, নাম, সদস্যের নাম, jina, jina la mteja, jina kamili`,
  relativeName: `guardian, guardian name, father, father name, husband, husband name, spouse,
    spouse name, father husband name, father spouse name, w/o, d/o, s/o, w/o d/o, w/o s/o, d/o s/o,
    w/o d/o s/o, पिता/पति का नाम, पति का नाम, पिता का नाम, পিতা/স্বামীর নাম, স্বামীর নাম`,
  gender: 'sex, m/f, लिंग, লিঙ্গ, jinsia',
  dateOfBirth: 'dob, birth year, जन्म तिथि, জন্ম তারিখ, tarehe ya kuzaliwa',
  age: 'age years, उम्र, आयु, বয়স, umri',
  joinedOn: `admission date, joining date, join date, date joined, doj, activation date,
    member since, ভর্তির তারিখ, tarehe ya kujiunga`,
  status: 'member status, client status',
  phone: `phone no, mobile, mobile no, mobile phone, contact no, telephone, मोबाइल, मोबाइल नंबर,
    মোবাইল, মোবাইল নম্বর, simu, namba ya simu`,
  nationalId: `national id no, aadhaar, aadhaar no, aadhaar card, aadhaar card no, nid, nid no, आधार,
    आधार नंबर, आधार संख्या, এনআইডি, namba ya nida`,
  voterId: 'voter id no, voter card, voter card no, epic, epic no',
  passport: 'passport no',
  line: 'address line, address line 1, street, पता, ঠিকানা, anwani',
  village: 'village name, village town, town, गाँव, गांव, ग्राम, গ্রাম, kijiji',
  district: 'dist, distt, district name, जिला, জেলা, wilaya',
  postalCode: 'pin, pin code, post code, zip, zip code',
  center: 'center name, केंद्र, केंद्र का नाम, কেন্দ্র, কেন্দ্রের নাম, kituo',
  meetingWeekday: 'recovery day, collection day, center day, center meeting day, repeats on',
  meetingTime: 'time, center time, center meeting time',
  meetsEvery: 'meeting frequency',
  nextMeeting: 'next meeting date',
  officer: `officer name, co, co name, fo name, staff, staff name, loan officer, loan officer name,
    field officer, credit officer, afisa`,
  group: 'group name, group no, jlg, jlg name, समूह, समूह का नाम, দল, kikundi',
  loanNumber: 'loan id, loan code, loan account, loan account no, loan a/c no, namba ya mkopo',
  product: 'product name, loan product, scheme, scheme name',
  principal: `principal amount, loan amount, disbursed amount, ऋण राशि, ঋণের পরিমাণ,
    kiasi cha mkopo`,
  termCount: `period, loan period, term, loan term, tenure, no of repayments, no of installments,
    no of emi, total emi, total installments, কিস্তির সংখ্যা`,
  installment: 'emi, emi amount, installment amount, किस्त, किस्त राशि, কিস্তির পরিমাণ',
  totalInterest: 'total interest amount',
  disbursedOn: 'disbursed date, loan date, वितरण तिथि, বিতরণের তারিখ, tarehe ya kutolewa',
  outstanding: 'total outstanding amount, outstanding with interest',
  principalOutstanding: 'principal outstanding amount, principal balance, pos',
  paid: 'amount repaid, amount paid, total repaid, total paid, total amount repaid',
  savingsBalance: 'savings, total savings, बचत, कुल बचत, সঞ্চয় স্থিতি, akiba',
  meetingAmount: 'weekly savings, savings due',
};

/** These may or may not include interest. */
const UNCLEAR_BALANCES = `outstanding, outstanding amount, outstanding balance, loan outstanding,
  balance, balance amount, loan balance, बकाया, बकाया राशि, ঋণ স্থিতি, salio, kiasi kilichobaki`;

const SHORT_FORMS: [RegExp, string][] = [
  [/\bo ?s\b/g, 'outstanding'],
  [/\b(?:number|num|nos)\b/g, 'no'],
  [/\bamt\b/g, 'amount'],
  [/\bbal\b/g, 'balance'],
  [/\bdt\b/g, 'date'],
  [/\bcentre\b/g, 'center'],
  [/\bsaving\b/g, 'savings'],
  [/\bdisb(?:urse|ursement|ursal)?\b/g, 'disbursed'],
  [/\binstalment/g, 'installment'],
  [/\bprin(?:ciple)?\b/g, 'principal'],
  [/\baa?dhaa?r\b/g, 'aadhaar'],
  [/\b(father|husband|member|guardian|spouse)s\b/g, '$1'],
  [/\b(?:of|or|the|in|rs|inr|tk|bdt|ksh|kes|tsh|tzs|ugx)\b/g, ''],
];

function keysOf(header: string): string[] {
  const folded = foldForSearch(header.replace('#', ' no ').replace(/\bc\/o\b/i, 'guardian'));
  const words = SHORT_FORMS.reduce((text, [from, to]) => text.replace(from, to), folded).split(' ');
  return [words.join(''), words.sort().join('')];
}

export type Meaning = Column | 'unclearBalance';

const entriesFor = (meaning: Meaning, spellings: string) =>
  spellings
    .split(/,\s*/)
    .flatMap(keysOf)
    .filter(Boolean)
    .map(key => [key, meaning] as const);

const MEANINGS = new Map([
  ...COLUMNS.flatMap(column => entriesFor(column, `${HEADERS[column]},${SPELLINGS[column] ?? ''}`)),
  ...entriesFor('unclearBalance', UNCLEAR_BALANCES),
]);

const LONGEST_HEADER = 80;

const lookUp = memoize(
  (header: string) =>
    keysOf(header)
      .map(key => MEANINGS.get(key))
      .find(Boolean) ?? null,
);

export const meaningOf = (header: string): Meaning | undefined =>
  header.length > LONGEST_HEADER ? undefined : (lookUp(header) ?? undefined);
