import {expect, test} from '../support/fixtures';
import {addZoya, cardOf, HOME, openProfile, STALL} from '../support/profile';

test('Acceptance 4: primary address', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server, {addresses: [HOME, STALL]});
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.choose('Addresses', 'tab');
  const badgeOf = (name: string) => cardOf(phone, name).getByText('Primary', {exact: true});
  await expect(badgeOf('Home address in Rampur')).toBeVisible();

  await phone.tap('Make primary: Business address in Belaganj');

  await expect(badgeOf('Business address in Belaganj')).toBeVisible();
  await expect(phone.text(/^Primary$/)).toHaveCount(1);
  const primaryTypes = async () =>
    (await server.book())
      .find('address', 'clientId', clientId)
      .flatMap(({isPrimary, type}) => (isPrimary ? type : []));
  await expect.poll(primaryTypes).toEqual(['business']);
});
