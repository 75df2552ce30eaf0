import {AADHAAR_NUMBER, XML_CODE} from '@field/core/testing/aadhaarCodes';
import {choosePictureOf, denseSecureCode} from './support/cards';
import {expect, test} from './support/fixtures';
import {cardOf, next, searchClients, submit} from './support/onboarding';

const PHONE = '9876543210';

test('a client scanned offline takes no keys but those of her phone and number', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  await phone.goOffline();
  let keys = 0;
  await phone.page.exposeFunction('countKey', () => keys++);
  await phone.page.evaluate('addEventListener("beforeinput", () => countKey(), true)');

  await phone.tap('New client');
  await phone.tap('Scan the card');
  await choosePictureOf(phone, denseSecureCode());
  await phone.see('Card read');
  await phone.field('Phone').pressSequentially(PHONE);
  await next(phone, 2);
  await phone.see('ends in 7058');
  await phone.field('Aadhaar number').pressSequentially(AADHAAR_NUMBER);
  await next(phone, 3);
  await next(phone, 4);
  await submit(phone);
  expect(keys).toBe(PHONE.length + AADHAAR_NUMBER.length);
  await expect(phone.text(/verified/i)).toHaveCount(0);

  await phone.backToHome();
  await phone.open('Clients');
  await searchClients(phone, 'फूलमणी बुधन');
  await expect(cardOf(phone, 'Phulmani Kumari Oraon')).toContainText('c/o Budhan Oraon');
  await phone.goOnline();
  async function stored() {
    const book = await server.book();
    const [card] = book.find('identifier', 'value', AADHAAR_NUMBER);
    return {
      ...book.get('client', card?.clientId),
      ...book.find('address', 'clientId', card?.clientId ?? '')[0],
    };
  }
  await expect.poll(stored).toMatchObject({
    ...{
      lastName: 'Oraon',
      relativeName: 'Budhan Oraon',
      dateOfBirth: '1984-03-05',
      gender: 'female',
    },
    ...{line: '14, Pipal Gali, Tola 2', village: 'Kesapi', district: 'Gaya', postalCode: '824220'},
  });
});

test('the camera reads a card, which replaces typed details only when the officer agrees', async ({
  openPhone,
}) => {
  const phone = await openPhone('ravi');
  const {default: encodeQR} = await import('qr');
  await phone.page.evaluate(
    modules => {
      navigator.mediaDevices.getUserMedia = async () => {
        const side = modules.length * 6;
        const canvas = Object.assign(document.createElement('canvas'), {width: side, height: side});
        const context = canvas.getContext('2d');
        const stream = canvas.captureStream();
        modules.forEach((row, y) =>
          row.forEach((isDark, x) => {
            context.fillStyle = isDark ? 'black' : 'white';
            context.fillRect(x * 6, y * 6, 6, 6);
          }),
        );
        return stream;
      };
    },
    encodeQR(XML_CODE, 'raw', {border: 4}),
  );
  await phone.tap('New client');
  await phone.field('First name').fill('Kavita');
  await phone.field('Date of birth').fill('5/3/84');
  await phone.see('5 Mar 1984');
  await phone.field('Phone').fill(PHONE);
  await phone.tap('Scan the card');
  await phone.tap('Cancel');
  await expect(phone.field('First name')).toHaveValue('Kavita');
  await phone.tap('Scan the card');
  await phone.tap('Use this card');
  await expect(phone.field('First name')).toHaveValue('Phulmani Kumari');
  await expect(phone.field('Phone')).toHaveValue(PHONE);
  await next(phone, 2);
  await expect(phone.field('Aadhaar number')).toHaveValue('9999 4105 7058');
});
