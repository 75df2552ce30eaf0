import {DAY_MS} from '@field/core/values/dates';
import {handOver} from './support/centers';
import {expect, test} from './support/fixtures';
import {
  addLakeside,
  atLakeside,
  submitFromTwoPhones,
  openSheet,
  payAtBranch,
  seeFigure,
  submitSheet,
  tapText,
} from './support/lending';

test.describe('a meeting of 20', () => {
  // The sample's last client is still pending, and has no row.
  test.use({sample: {clients: 21, weeks: 2}});

  test('takes at most 5 taps from Home when all pay, and records a visit', async ({
    openPhone,
    server,
  }) => {
    const place = {permissions: ['geolocation'], geolocation: {latitude: 24.8, longitude: 85}};
    const phone = await openPhone('ravi', place);
    phone.taps = 0;
    await openSheet(phone, 'Rampur East');
    await submitSheet(phone);
    expect(phone.taps).toBeLessThanOrEqual(5);

    await seeFigure(phone, 'Present: 20 of 20');
    await phone.see(/^Synced$/);
    const visits = async () => (await server.book()).find('visit', 'purpose', 'collection');
    await expect.poll(visits).toMatchObject([{lat: 24.8, lng: 85}]);
  });

  test('redraws only the row that is typed in', async ({openPhone}) => {
    const phone = await openPhone('ravi');
    await openSheet(phone, 'Rampur East');
    const fields = phone.page.getByRole('textbox', {name: /^Collected from/});
    await expect.poll(() => fields.count()).toBeGreaterThan(15);
    await fields.first().focus();
    // React hands an element a new props object each time that it is drawn.
    const redrawn = () =>
      fields.evaluateAll(inputs =>
        inputs.flatMap((input: any, index) => {
          const [, props] = Object.entries(input).find(([key]) => key.startsWith('__reactProps'));
          const isNew = input.seenProps !== props;
          input.seenProps = props;
          return isNew ? index : [];
        }),
      );
    await redrawn();

    await fields.first().fill('');
    await fields.first().pressSequentially('12.5');
    await expect(fields.first()).toHaveValue('12.5');
    expect(await redrawn()).toEqual([0]);
  });
});

test.describe('a small center', () => {
  test.beforeEach(({server}) => addLakeside(server));

  test('an invalid row blocks the sheet, and what was typed survives a restart', async ({
    openPhone,
  }) => {
    const phone = await atLakeside(openPhone);
    await phone.choose('Chanda Zed is present', 'checkbox');
    const field = phone.field('Collected from Amina Zed');
    for (const [text, message] of [
      ['-5', 'cannot be negative'],
      ['10.125', 'at most two decimals'],
      ['1,200', 'more than the 1,000.00 that is owed'],
    ]) {
      await field.fill(text);
      await phone.see(message);
      await expect(phone.button('Submit sheet')).toBeDisabled();
    }
    await field.fill('75');
    await phone.tap('Go back');
    await phone.see('Collected ₹175.00 of ₹300.00');

    await phone.restart();
    await openSheet(phone, 'Lakeside');
    await expect(field).toHaveValue('75');
    await submitSheet(phone);
    await seeFigure(phone, 'Present: 2 of 3');
  });

  test('a begun sheet marks what has been paid since', async ({openPhone, server}) => {
    const phone = await atLakeside(openPhone);
    await phone.field('Collected from Bela Zed').fill('60');
    await payAtBranch(server, 40);

    await phone.goOnline();
    await phone.see('40 of this has been paid since.');
    await expect(phone.field('Collected from Amina Zed')).toHaveValue('100');
    await phone.tap('Submit sheet');
    await expect(phone.page.getByRole('dialog')).toContainText('1 client has paid since');
  });

  test('a client has one tick, a typed 0 stays, and an unusual amount is questioned', async ({
    openPhone,
    server,
  }) => {
    const book = await server.book();
    const {id: clientId, centerId, version} = book.get('client', 'client-Amina');
    const [{productId, disbursedOn}] = book.find('loanAccount', 'clientId', clientId);
    const edit = (entity, recordId, baseVersion, payload) =>
      server.push('priya', {op: 'update', entity, recordId, baseVersion, payload});
    const [loanId, groupId] = await server.push(
      'priya',
      {entity: 'loanAccount', payload: {clientId, productId, principal: 500, termCount: 10}},
      {entity: 'group', payload: {centerId, name: 'Jai Maa Santoshi Mahila Swayam Sahayata Samuh'}},
    );
    await edit('loanAccount', loanId, 1, {status: 'approved'});
    await edit('loanAccount', loanId, 2, {status: 'disbursed', disbursedOn});
    await edit('client', clientId, version, {groupId});
    const phone = await atLakeside(openPhone);
    expect((await phone.text(/^₹150.00$/).boundingBox()).height).toBeLessThan(25);

    await phone.field('Collected from Bela Zed').fill('0');
    for (const name of ['Amina', 'Bela', 'Bela'])
      await phone.choose(`${name} Zed is present`, 'checkbox');
    await phone.field('Collected from Chanda Zed').fill('1000');
    await phone.tap('Submit sheet');
    await phone.see('Chanda Zed repays 1,000. The usual is 100.');
    await expect(phone.button('Confirm')).toBeDisabled();
    await phone.choose('Yes, I took this much', 'checkbox');
    await phone.tap('Confirm');
    await phone.see(/Read-only/);
    await seeFigure(phone, 'Collected: ₹1,000.00');
  });

  test('a later sheet points to an unsubmitted one, and asks for its cash only if that is discarded', async ({
    openPhone,
  }) => {
    const phone = await atLakeside(openPhone);
    await phone.field('Collected from Bela Zed').fill('60');
    await phone.tap('Go back');
    await phone.see('Collected ₹260.00 of ₹300.00');
    await phone.page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await phone.restart();
    await phone.see('Sheet not submitted');
    await tapText(phone, 'Collections');
    await phone.tap('New sheet');
    await phone.tap(/^Center/);
    await phone.page.getByRole('dialog').getByText('Lakeside').click();
    await phone.tap('Open sheet');
    await phone.see('60 is on a sheet or payment that is not posted yet.');
    await expect(phone.field('Collected from Bela Zed')).toHaveValue('40');

    await phone.tap('Open');
    await expect(phone.field('Collected from Bela Zed')).toHaveValue('60');
    await phone.tap(/^More/);
    await phone.choose('Discard sheet', 'menuitem');
    await phone.tap('Discard');
    await expect(phone.field('Collected from Bela Zed')).toHaveValue('100');
  });

  test('a sheet for an earlier day says so, with its year', async ({openPhone, server}) => {
    await server.push('priya', {
      entity: 'savingsAccount',
      payload: {clientId: 'client-Amina', meetingAmount: 20},
    });
    const phone = await openPhone('meera');
    await tapText(phone, 'Collections');
    await phone.tap('New sheet');
    await phone.tap(/^Center/);
    await phone.page.getByRole('dialog').getByText('Lakeside').click();
    await phone.field('Meeting date').fill('7/1/2020');
    await phone.tap('Open sheet');
    await phone.tap('Submit sheet');
    await expect(phone.page.getByRole('dialog')).toContainText(/for 7 Jan 2020, \d+ days ago/);
  });

  test('a second phone’s sheet is a conflict that keeps its figures on screen', async ({
    openPhone,
  }) => {
    const second = await submitFromTwoPhones(openPhone);
    await second.see('Another phone submitted this sheet first');
    await second.see('Your figures: 60 and savings 0');
    await seeFigure(second, 'Collected: ₹300.00');
  });

  test('a sheet whose center is reassigned while it is open goes to review', async ({
    openPhone,
    server,
  }) => {
    const phone = await atLakeside(openPhone);
    await submitSheet(phone);
    await handOver(server, 'meera', 'ravi');

    await phone.goOnline();
    await phone.see('Your sheet is submitted');
    await phone.tap('Follow it in Sync');
    await phone.see('In review');
    await phone.see(/₹300.00/);

    const successor = await openPhone('ravi');
    await openSheet(successor, 'Lakeside');
    await successor.see('100 is in review.');
    await expect(successor.field('Collected from Amina Zed')).toHaveValue('0');
  });

  test('a phone whose clock has gone back opens no sheet', async ({openPhone}) => {
    const phone = await openPhone('meera');
    await phone.goOffline();
    await phone.page.clock.setFixedTime(Date.now() - 7 * DAY_MS);
    await phone.restart();
    await openSheet(phone, 'Lakeside');
    await phone.see("Check the phone's clock");
    await expect(phone.button('Submit sheet')).toBeHidden();
  });
});

test.describe('a center with a long history', () => {
  test.use({sample: {clients: 4, weeks: 11}});

  test('reads the rows of a sheet older than 60 days online', async ({openPhone}) => {
    const phone = await openPhone('ravi', {viewport: {width: 390, height: 1600}});
    await tapText(phone, 'Collections');
    const sheets = phone.page.getByRole('button', {name: /Synced/});
    await expect(sheets).toHaveCount(8);
    await phone.tap('Show older');
    await expect(sheets).toHaveCount(11);
    const read = phone.page.waitForResponse(/reports\/sheets/);
    await sheets.last().click();
    await read;
    await expect(phone.page.getByRole('img', {name: /^(Present|Absent)$/})).toHaveCount(3);
  });
});
