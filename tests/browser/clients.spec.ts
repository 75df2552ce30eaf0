import {expect, test} from './support/fixtures';
import {cardOf, fillWizard, newcomer, searchClients} from './support/onboarding';

test.describe('two centers', () => {
  test.use({sample: {clients: 40, weeks: 1}});

  test('filters narrow the list, and a new client starts in that center and group', async ({
    openPhone,
  }) => {
    const phone = await openPhone('ravi');
    await phone.goOffline();
    await phone.open('Clients');
    await phone.tap('Center');
    await phone.page.getByRole('dialog').getByRole('button', {name: 'Belaganj'}).click();
    await phone.tap('Group');
    await phone.page.getByRole('dialog').getByRole('button', {name: /^Rose/}).click();
    await phone.see('5 clients');
    await phone.tap('Status');
    await phone.tap('Pending');
    await phone.see('1 client');
    await searchClients(phone, 'nobody');
    await phone.see('No client matches');

    await phone.tap('New client');
    await fillWizard(phone, newcomer(0));
    await expect(phone.button('Center: Belaganj')).toBeVisible();
    await expect(phone.page.getByRole('radio', {name: /^Rose/})).toBeChecked();
    await phone.tap('Center: Belaganj');
    await phone.tap('Rampur East');
    await expect(phone.page.getByRole('radio', {name: 'No group'})).toBeChecked();
  });

  test('the list scrolls to its last client', async ({openPhone, server}) => {
    const names = (await server.book('ravi')).all('client').map(client => client.displayName);
    const phone = await openPhone('ravi');
    await phone.open('Clients');
    await phone.page.mouse.move(200, 500);
    await expect(async () => {
      await phone.page.mouse.wheel(0, 2000);
      await expect(cardOf(phone, names.sort().at(-1)).last()).toBeInViewport({timeout: 500});
    }).toPass();
  });
});

test.describe('no clients', () => {
  test.use({sample: {clients: 0, weeks: 1}});

  test('the empty list offers to add one', async ({openPhone}) => {
    const phone = await openPhone('ravi');
    await phone.open('Clients');
    await phone.see('No clients yet');
    await phone.tap('Add a client');
    await expect(phone.field('First name')).toBeFocused();
  });
});

test('New client covers nothing, on Home or in the list', async ({openPhone}) => {
  const phone = await openPhone('ravi', {viewport: {width: 360, height: 640}});
  const coversContent = () =>
    phone.button('New client').evaluate(button => {
      const {x, y, width, height} = button.getBoundingClientRect();
      const beneath = document.elementsFromPoint(x + width / 2, y + height / 2);
      return beneath.some(element => getComputedStyle(element).overflowY === 'auto');
    });
  expect(await coversContent()).toBe(false);
  await phone.open('Clients');
  expect(await coversContent()).toBe(false);
});
