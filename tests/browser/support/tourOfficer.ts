import {openSheet} from './lending';
import {bornAged, fillPersonal, newcomer, next, submit, WITH_CAMERA_AND_GPS} from './onboarding';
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
  openMenu,
  scrollTo,
  search,
  see,
  steps,
  tab,
  tap,
  type,
} from './tourSteps';
import {startAndWalk, WITH_LOCATION} from './walking';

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
  title: 'an officer registers a client offline',
  begin: openPhone => openPhone('ravi', WITH_CAMERA_AND_GPS),
  stops: [
    ['home-first', 'Main', see('Ready for offline work')],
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
      'onboarding-retype',
      'Onboarding',
      steps(type('Aadhaar number', '9999 4105 7059'), 'Next', see('Type the number again')),
    ],
    [
      'onboarding-address',
      'Onboarding',
      steps(
        type('Aadhaar number', KAVITA.id),
        phone => next(phone, 3),
        type('Village', 'Rampur'),
        type('District', 'Gaya'),
      ),
    ],
    ['onboarding-center', 'Onboarding', phone => next(phone, 4)],
    ['onboarding-group', 'Onboarding', tap('New group')],
    ['profile-new', 'Client', steps(dismiss, submit)],
    ['family-empty', 'Client', tab('Family')],
    ['documents-empty', 'Client', tab('Documents')],
    ['accounts-empty', 'Client', tab('Accounts')],
    ['visits-new', 'Client', tab('Visits')],
    [
      'camera-denied',
      'Client',
      steps(
        ({context}) => context.clearPermissions(),
        tab('Details'),
        'Take a photo',
        see('You can still choose'),
      ),
    ],
    ['client-close', 'Client', steps(dismiss, 'More actions', menuItem('Close client'))],
    [
      'onboarding-look-alike',
      'Onboarding',
      steps(
        dismiss,
        home,
        'New client',
        phone => fillPersonal(phone, KAVITA),
        'Next',
        see('Is this someone new?'),
      ),
    ],
    ['home-offline', 'Main', steps(dismiss, 'Close and keep the draft', home)],
    ['sync-waiting', 'Sync', tap(/pending change/)],
    ['clients', 'Clients', steps(home, 'Clients')],
    ['clients-filter', 'Clients', tap('Status')],
    ['clients-no-match', 'Clients', steps(dismiss, search('Xyzzy'))],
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
    ['address-delete', 'Client', tap(/^Delete: Home/)],
    ['address-form', 'EditAddress', steps(dismiss, 'Add address')],
    ['address-pinned', 'EditAddress', steps('Pin this place', see('Pinned'))],
    ['document-form', 'Client', steps(back, 'Discard', tab('Documents'), 'Add document')],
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
    ['savings-amount', 'Savings', steps('More actions', menuItem('Change amount to save'))],
    ['loan-products', 'LoanApplication', steps(dismiss, back, 'Apply for a loan', 'Product')],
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
  begin: openPhone => openPhone('ravi', WITH_LOCATION),
  stops: [
    ['path-empty', 'Path', steps('Path', see('No path on this day'))],
    ['home', 'Main', steps(home, phone => startAndWalk(phone, 900), 'Done')],
    ['path', 'Path', steps('Path')],
    ['path-date', 'Path', steps('Date:')],
    ['menu', 'Main', steps(dismiss, home, 'Open menu')],
    ['about', 'About', steps('About')],
    ['phone-check', 'PhoneCheck', steps('Check this phone', see(/to finish$|attention$/))],
    ['products', 'Products', steps(home, 'Products')],
    ['product', 'Product', steps('Starter loan')],
    ['centers', 'Centers', steps(home, 'Centers')],
    ['centers-no-match', 'Centers', steps(search('Xyzzy'), see('No center matches'))],
    ['center', 'Center', steps('Show all centers', 'Rampur East')],
    ['center-groups', 'Center', scrollTo('Groups')],
    ['center-meetings', 'Center', scrollTo('Recent meetings')],
    ['center-pin', 'Center', tap('Move pin')],
    ['center-edit', 'CenterForm', steps(dismiss, 'Edit center')],
    ['group', 'Group', steps(back, 'Lotus')],
    ['group-add-member', 'Group', tap('Add member')],
    ['group-remove-member', 'Group', steps(dismiss, 'Remove ')],
    ['sign-out', 'Main', steps(dismiss, drawer('Sign out'))],
  ],
};

const meeting: Leg = {
  title: 'an officer collects',
  begin: openPhone => openPhone('ravi'),
  stops: [
    ['sync-empty', 'Sync', steps(tap(/pending change/), see('Everything is synced'))],
    ['sheets', 'Sheets', steps(home, 'Collections')],
    ['sheet-form', 'Sheets', tap('New sheet')],
    ['sheet', 'Sheet', steps(dismiss, home, offline, phone => openSheet(phone, 'Rampur East'))],
    ['sheet-error', 'Sheet', phone => firstAmount(phone).fill('999999')],
    ['sheet-recap', 'Sheet', steps(phone => firstAmount(phone).fill('50'), 'Submit sheet')],
    ['sheet-submitted', 'Sheet', steps('Confirm', see(/Read-only/))],
    [
      'client-cannot-close',
      'Client',
      steps(openBorrower, 'More actions', menuItem('Close client')),
    ],
    ['profile-menu', 'Client', steps(dismiss, openMenu)],
  ],
};

const firstAmount = ({page}: Phone) => page.getByRole('textbox', {name: /^Collected from/}).first();

export const OFFICER_LEGS = [onboarding, profile, day, meeting];
