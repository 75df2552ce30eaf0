import {expect, test} from './support/fixtures';

const DESK = {viewport: {width: 1366, height: 768}};

const rupees = (amount: number) => `₹${amount.toLocaleString('en-IN', {minimumFractionDigits: 2})}`;

test("Home has the branch's figures before the download, and the same ones offline", async ({
  openPhone,
  server,
}) => {
  const {principalOutstanding, savings} = await server.call('priya', '/reports/portfolio');
  const admin = await openPhone(undefined, DESK);
  const figures = new RegExp(`^Principal outstanding ${rupees(principalOutstanding)}`);
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await admin.context.route('**/sync/pull*', route => released.then(() => route.continue()));

  await admin.enterPassword('priya');
  await expect(admin.button(figures)).toBeVisible();
  release();
  await admin.see(/Last sync/);

  await admin.goOffline();
  await admin.see(/Figures as of today/);
  await expect(admin.button(figures)).toBeVisible();
  await admin.checkAccessibility();
  await admin.open('Savings');
  await expect(admin.page.getByRole('row', {name: /^Total/})).toContainText(rupees(savings));
});

test('at a desk the menu stays open, and a table works from the keyboard', async ({openPhone}) => {
  const admin = await openPhone('priya', DESK);
  const {page} = admin;
  const menu = page.getByRole('navigation');
  await menu.getByRole('button', {name: 'Clients'}).click();
  await expect(menu.locator('[aria-current=page]')).toHaveAccessibleName('Clients');

  await admin.button('Owed').press('Enter');
  const heading = page.getByRole('columnheader', {name: 'Owed'});
  await expect(heading).toHaveAttribute('aria-sort', 'descending');
  const texts = await page.locator('[role=cell]:last-child').allInnerTexts();
  const owed = texts.map(text => Number(text.replace(/[^\d.]/g, '')));
  expect(owed).toHaveLength(30);
  expect(owed).toEqual([...owed].sort((a, b) => b - a));
  await page.keyboard.press('Space');
  await expect(heading).toHaveAttribute('aria-sort', 'ascending');
  await admin.checkAccessibility();

  for (const key of ['End', 'Home', 'ArrowDown', 'ArrowDown', 'ArrowUp'])
    await page.keyboard.press(key);
  await expect(page.getByRole('row').nth(2).getByRole('button')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', {name: 'Accounts'})).toBeVisible();
  await admin.tap('Go back');
  await expect(heading).toHaveAttribute('aria-sort', 'ascending');
  await expect(page.getByRole('row').nth(2).getByRole('button')).toBeFocused();

  await menu.getByRole('button', {name: 'Centers'}).click();
  await admin.tap('New center');
  await admin.field(/name/i).first().fill('Dobhi');
  await menu.getByRole('button', {name: 'Arrears'}).click();
  await admin.tap('Discard');
  await expect(page.getByRole('heading', {name: 'Arrears', exact: true})).toBeVisible();
  const download = page.waitForEvent('download');
  await admin.tap('Export the branch’s arrears');
  expect((await download).suggestedFilename()).toMatch(/^arrears-.*\.xlsx$/);
});
