import {dayOf} from '@field/core/values/dates';
import {openSheet} from './lending';
import {
  bornAged,
  branchToday,
  fillPersonal,
  newcomer,
  next,
  searchClients,
  submit,
  WITH_CAMERA_AND_GPS,
} from './onboarding';
import type {Phone} from './phone';
import {openProfile} from './profile';
import type {SampleServer} from './server';
import type {Leg} from './tour';
import {
  back,
  chip,
  dismiss,
  drawer,
  home,
  menuItem,
  offline,
  see,
  steps,
  tab,
  tap,
  type,
} from './tourSteps';
import {moveClockTo, startAndWalk, WITH_LOCATION} from './walking';

const KAVITA = newcomer(1, {first: 'Kavita', last: 'Tirkey', phone: '81234 56789'});

/** The profile of Ravi's first client, by name, who is repaying a loan. */
export async function openBorrower(phone: Phone, server: SampleServer) {
  const book = await server.book('ravi');
  const [name] = book
    .all('loanAccount')
    .filter(loan => loan.status === 'disbursed')
    .map(loan => book.get('client', loan.clientId)!.displayName)
    .sort();
  await openProfile(phone, name);
}

const onboarding: Leg = {
  title: 'an officer signs in and registers a client offline',
  begin: openPhone => openPhone(undefined, WITH_CAMERA_AND_GPS),
  stops: [
    ['sign-in', 'SignIn', see('Sign in once')],
    ['sign-in-page', 'SignIn', steps('Sign in', see('Username'))],
    [
      'home-first',
      'Main',
      steps(
        phone => phone.page.goto('/'),
        phone => phone.signIn('ravi'),
      ),
    ],
    ['onboarding-errors', 'Onboarding', steps(offline, 'New client', 'Next')],
    [
      'onboarding-too-young',
      'Onboarding',
      steps(phone => fillPersonal(phone, {...KAVITA, born: bornAged(17)}), 'Next'),
    ],
    ['onboarding', 'Onboarding', phone => fillPersonal(phone, KAVITA)],
    [
      'onboarding-identifiers',
      'Onboarding',
      steps(phone => next(phone, 2), type('Aadhaar number', KAVITA.id)),
    ],
    [
      'onboarding-address',
      'Onboarding',
      steps(phone => next(phone, 3), type('Village', 'Rampur'), type('District', 'Gaya')),
    ],
    ['onboarding-center', 'Onboarding', phone => next(phone, 4)],
    ['profile-new', 'Client', submit],
    ['family-empty', 'Client', tab('Family')],
    ['documents-empty', 'Client', tab('Documents')],
    ['accounts-empty', 'Client', tab('Accounts')],
    ['visits-new', 'Client', tab('Visits')],
    ['home-offline', 'Main', home],
    ['sync-waiting', 'Sync', tap(/pending change/)],
    ['clients', 'Clients', steps(home, 'Clients')],
    ['clients-filter', 'Clients', tap('Status')],
    ['clients-no-match', 'Clients', steps(dismiss, phone => searchClients(phone, 'Xyzzy'))],
  ],
};

const profile: Leg = {
  title: 'an officer goes through a profile',
  begin: openPhone => openPhone('ravi', WITH_CAMERA_AND_GPS),
  stops: [
    ['profile', 'Client', openBorrower],
    ['profile-edit', 'EditClient', tap('Edit personal details')],
    ['identifier-form', 'EditIdentifier', steps(back, 'Add identifier')],
    [
      'profile-move',
      'MoveClient',
      steps(back, 'More actions', menuItem('Move to another group or center')),
    ],
    ['history', 'History', steps(back, 'History', see('Client added'))],
    ['family', 'Client', steps(back, tab('Family'))],
    ['family-form', 'Client', tap('Add family member')],
    ['addresses', 'Client', steps(dismiss, tab('Addresses'))],
    ['address-form', 'EditAddress', tap('Add address')],
    ['document-form', 'Client', steps(back, tab('Documents'), 'Add document')],
    [
      'camera',
      'Client',
      steps('Camera', ({page}) =>
        page.waitForFunction(() => document.querySelector('video')?.videoWidth),
      ),
    ],
    ['documents', 'Client', steps('Take photo', see('Uploaded'))],
    ['document', 'Client', steps('ID scan')],
    [
      'visit-form',
      'Client',
      steps(dismiss, tab('Visits'), 'Record a visit', see('Location found')),
    ],
    ['accounts', 'Client', steps('Save', see('Visit recorded'), tab('Accounts'))],
    ['loan', 'Loan', tap(/outstanding/)],
    ['loan-repayments', 'Loan', chip('Repayments')],
    ['savings', 'Savings', steps(back, tap(/Balance/))],
    ['loan-products', 'LoanApplication', steps(back, 'Apply for a loan', 'Product')],
    [
      'loan-application',
      'LoanApplication',
      steps('Starter loan', type('Amount', '1200'), type('Term, in installments', '12')),
    ],
    ['discard-question', 'LoanApplication', steps(back, see('Discard your changes?'))],
  ],
};

const day: Leg = {
  title: 'an officer walks to a center',
  begin(openPhone, server) {
    // Tracking stops at midnight, so a walk that might meet it waits for the morning.
    if (dayOf(Date.now() + 600_000, server.branch.timeZone) !== branchToday())
      moveClockTo(server, '03:00');
    return openPhone('ravi', WITH_LOCATION);
  },
  stops: [
    ['path-empty', 'Path', steps('Path', see('No path on this day'))],
    ['home', 'Main', steps(home, phone => startAndWalk(phone, 900), 'Done')],
    ['path', 'Path', steps('Path')],
    ['menu', 'Main', steps(home, 'Open menu')],
    ['about', 'About', steps('About')],
    ['products', 'Products', steps(home, 'Products')],
    ['product', 'Product', steps('Starter loan')],
    ['centers', 'Centers', steps(home, 'Centers')],
    ['center', 'Center', steps('Rampur East')],
    ['center-edit', 'CenterForm', tap('Edit center')],
    ['group', 'Group', steps(back, 'Lotus')],
    ['group-add-member', 'Group', tap('Add member')],
    ['sign-out', 'Main', steps(dismiss, drawer('Sign out'))],
  ],
};

const meeting: Leg = {
  title: 'an officer collects',
  begin: openPhone => openPhone('ravi'),
  stops: [
    ['sync-empty', 'Sync', steps(tap(/pending change/), see('Everything is synced'))],
    ['sheets', 'Sheets', steps(home, 'Collections')],
    ['sheet', 'Sheet', steps(home, offline, phone => openSheet(phone, 'Rampur East'))],
    ['sheet-error', 'Sheet', phone => firstAmount(phone).fill('999999')],
    ['sheet-recap', 'Sheet', steps(phone => firstAmount(phone).fill('50'), 'Submit sheet')],
    ['sheet-submitted', 'Sheet', steps('Confirm', see(/Read-only/))],
    ['profile-menu', 'Client', steps(openBorrower, 'More actions')],
  ],
};

const firstAmount = ({page}: Phone) => page.getByRole('textbox', {name: /^Collected from/}).first();

export const OFFICER_LEGS = [onboarding, profile, day, meeting];
