import {expect, test} from './support/fixtures';
import {
  atStep,
  bornAged,
  fillCardAndAddress,
  fillPersonal,
  fillWizard,
  newcomer,
  next,
  onboard,
  photograph,
  submit,
  WITH_CAMERA_AND_GPS,
} from './support/onboarding';

const MISTYPED = '9999 4105 7059';

test('drafts survive a kill, resume at their step, and go only after a confirmation', async ({
  openPhone,
}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  await phone.tap('New client');
  await phone.tap('Close and keep the draft');
  await expect(phone.text('Drafts')).toHaveCount(0);

  await phone.tap('New client');
  await phone.field('First name').fill('Kavita');
  await phone.tap('Close and keep the draft');
  await phone.tap('New client');
  await fillPersonal(phone, newcomer(0));
  await next(phone, 2);
  await phone.field('Aadhaar number').fill('999941');
  await phone.tap('Add another identifier');
  await phone.field('Voter ID number').fill('abc12');
  await phone.tap('Back');
  await expect(phone.field('Last name')).toHaveValue('Tirkey');
  await next(phone, 2);
  await phone.tap('Close and keep the draft');
  await phone.see('Draft · step 2 of 4');

  await phone.restart();
  await phone.open('Clients');
  await phone.checkAccessibility();
  await phone.open('Boja Tirkey');
  await atStep(phone, 2);
  await expect(phone.field('Aadhaar number')).toHaveValue('9999 41');
  await expect(phone.field('Voter ID number')).toHaveValue('ABC12');
  await phone.tap('Remove identifier 1');
  await phone.tap('Close and keep the draft');
  await phone.open('Boja Tirkey');
  await expect(phone.field('Voter ID number')).toHaveValue('ABC12');
  await expect(phone.field('Aadhaar number')).toHaveCount(0);
  await phone.tap('Close and keep the draft');

  await phone.tap('Discard the draft of Kavita');
  await phone.tap('Keep');
  await phone.tap('Discard the draft of Kavita');
  await phone.tap('Discard');
  await expect(phone.button(/Kavita/)).toHaveCount(0);
  await expect(phone.button(/^Boja Tirkey/)).toBeVisible();
});

test('each error sits under its field, and the focus goes to the first', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  await fillPersonal(phone, newcomer(0, {last: '1234', born: '31021990', phone: '98765'}));
  await phone.tap('Next');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'A name needs at least one letter.',
    /There is no 31 February 1990/,
    /missing or extra digit/,
  ]);
  await expect(phone.field('Last name')).toBeFocused();
  await expect(phone.field('First name')).toHaveValue('Boja');
  await phone.checkAccessibility();
  await phone.field('Date of birth').fill('01012150');
  await phone.see('This date is in the future');
});

test('a mistyped ID is the only error, and mending it keeps the rest', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  await fillPersonal(phone, newcomer(0));
  await next(phone, 2);
  await phone.field('Aadhaar number').fill(MISTYPED);
  await phone.tap('Next');
  await expect(phone.page.getByRole('alert')).toHaveText([/A digit is wrong/]);
  await phone.checkAccessibility();
  const number = phone.field('Aadhaar number');
  await number.evaluate((input: HTMLInputElement) => input.setSelectionRange(7, 7));
  await number.press('Backspace');
  await number.press('2');
  await expect(number).toHaveValue('9999 4205 7059');
  await fillCardAndAddress(phone, newcomer(0));
  await phone.see('Boja Tirkey, 30');
  await expect(phone.button('Submit')).toBeEnabled();
  await phone.checkAccessibility();

  await phone.tap('Edit Personal');
  await phone.tap('Only knows the age');
  await phone.field('Age').fill('42');
  await phone.see('About 42');
  await phone.tap('Done');
  await phone.see('Boja Tirkey, about 42');
});

test('a failing ID that is typed twice is kept as unverified, with its scan', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi', WITH_CAMERA_AND_GPS);
  await phone.tap('New client');
  await fillPersonal(phone, newcomer(0));
  await next(phone, 2);
  await phone.field('Aadhaar number').fill(MISTYPED);
  await phone.tap('Next');
  await phone.field('Type the number again').fill('999941057050');
  await phone.see('The two numbers differ');
  await phone.field('Type the number again').fill(MISTYPED);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await photograph(phone, 'Photograph card');
  await phone.tap('Add another identifier');
  await next(phone, 3);
  await phone.field('Village').fill('ram');
  await phone.checkAccessibility();
  await phone.tap('Rampur, Gaya');
  await expect(phone.field('District')).toHaveValue('Gaya');
  await next(phone, 4);
  await submit(phone);

  const stored = async () => {
    const book = await server.book();
    const [card] = book.find('identifier', 'value', MISTYPED.replaceAll(' ', ''));
    return [card?.unverified, book.get('document', card?.scanDocId)?.kind];
  };
  await expect.poll(stored).toEqual([true, 'idScan']);
});

test('a look-alike and a number on this phone both lead to that client', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  const sunita = newcomer(0, {first: 'Sunita', last: 'Devi', born: bornAged(34)});
  await onboard(phone, sunita);
  await phone.tap('Add another');
  await fillPersonal(phone, {...sunita, first: 'Suneeta'});
  await phone.see('Sunita Devi, 34, Rampur East');
  await phone.tap('Next');
  await phone.tap('Open Sunita Devi');
  await expect(phone.button('Activate')).toBeVisible();
  await phone.tap('Go back');
  await phone.tap('Yes, go on');

  await phone.field('Aadhaar number').fill(sunita.id);
  await phone.see('This number belongs to');
  await phone.tap('Next');
  await phone.see('This number is already registered');
  await phone.tap('Open Sunita Devi');
  await phone.tap('Go back');
  await atStep(phone, 2);
});

test('two sisters share a phone, with a notice and no GPS', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await onboard(phone, newcomer(0, {phone: '098765 43210'}));
  await phone.tap('Add another');
  await fillPersonal(phone, newcomer(1, {phone: '+91 98765-43210'}));
  await phone.see('This phone is also used by');
  await next(phone, 2);
  await phone.field('Aadhaar number').fill(newcomer(1).id);
  await next(phone, 3);
  await phone.tap('Pin this place');
  await phone.see(/go on without a pin/);
  await next(phone, 4);
  await submit(phone);
  await phone.see('Doja Tirkey');
});

test('a draft whose number was taken meanwhile goes back to that step', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  await fillWizard(phone, newcomer(0));
  await phone.tap('Close and keep the draft');
  await onboard(phone, newcomer(1, {id: newcomer(0).id}));
  await phone.backToHome();
  await phone.open('Boja Tirkey');
  await phone.tap('Submit');
  await phone.see('This number is already registered');
  await phone.field('Aadhaar number').fill(newcomer(1).id);
  await phone.tap('Done');
  await submit(phone);
});
