/** The template's headers, in its order. */
const TEMPLATE_HEADERS = {
  memberNumber: 'Member no.',
  firstName: 'First name',
  lastName: 'Last name',
  name: 'Name',
  relativeName: 'Husband or father',
  gender: 'Gender',
  dateOfBirth: 'Date of birth',
  age: 'Age',
  joinedOn: 'Joined on',
  status: 'Status',
  phone: 'Phone',
  nationalId: 'National ID',
  voterId: 'Voter ID',
  passport: 'Passport',
  line: 'Address',
  village: 'Village',
  district: 'District',
  postalCode: 'Postal code',
  center: 'Center',
  meetingWeekday: 'Meeting day',
  meetingTime: 'Meeting time',
  meetsEvery: 'Meets every',
  nextMeeting: 'Next meeting',
  officer: 'Officer',
  group: 'Group',
  loanNumber: 'Loan no.',
  product: 'Product',
  principal: 'Principal',
  termCount: 'Installments',
  installment: 'Installment',
  totalInterest: 'Total interest',
  disbursedOn: 'Disbursed on',
  outstanding: 'Total outstanding',
  principalOutstanding: 'Principal outstanding',
  paid: 'Paid so far',
  savingsBalance: 'Savings balance',
  meetingAmount: 'Savings per meeting',
};

/** An export adds these where a client could not be imported again without them. */
const EXTRA_HEADERS = {otherIds: 'Other IDs', birthDateEstimated: 'Birth date estimated'};

export const HEADERS = {...TEMPLATE_HEADERS, ...EXTRA_HEADERS};

export type Column = keyof typeof HEADERS;

export const COLUMNS = Object.keys(HEADERS) as Column[];
export const TEMPLATE_COLUMNS = Object.keys(TEMPLATE_HEADERS) as Column[];

export const isColumn = (name: string | undefined): name is Column =>
  name !== undefined && Object.hasOwn(HEADERS, name);

export const NAME_COLUMNS = ['name', 'firstName', 'lastName'] as const;
export const ID_COLUMNS = ['nationalId', 'voterId', 'passport'] as const;
export const DATE_COLUMNS = ['dateOfBirth', 'joinedOn', 'nextMeeting', 'disbursedOn'] as const;
export const BALANCE_COLUMNS = ['outstanding', 'principalOutstanding', 'paid'] as const;

/** The columns in which one value can be true of every row. */
export const SETTABLE_COLUMNS: readonly Column[] = [
  ...([
    'lastName',
    'relativeName',
    'gender',
    'age',
    'dateOfBirth',
    'joinedOn',
    'status',
    'line',
  ] as const),
  ...(['village', 'district', 'postalCode', 'center', 'meetingWeekday', 'meetingTime'] as const),
  ...(['meetsEvery', 'nextMeeting', 'officer', 'group', 'product', 'principal'] as const),
  ...(['termCount', 'installment', 'totalInterest', 'disbursedOn', ...BALANCE_COLUMNS] as const),
  ...(['savingsBalance', 'meetingAmount'] as const),
];
