import {expect, test} from './support/fixtures';

test('the space bar presses a control that is not a button', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  const other = phone.page.getByRole('radio', {name: 'Other'});
  await expect(other).not.toBeChecked();
  await other.press('Space');
  await expect(other).toBeChecked();
});
