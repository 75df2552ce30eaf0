import {expect, test} from '../support/fixtures';
import {branchToday} from '../support/onboarding';
import {startAndWalk, WITH_LOCATION} from '../support/walking';

test('Acceptance 9: a walk of about 1 km shows as a line of 0.8 to 1.2 km', async ({
  openPhone,
  server,
}) => {
  const today = branchToday();
  const phone = await openPhone('ravi', WITH_LOCATION);
  await phone.goOffline();
  await startAndWalk(phone, 1000);
  await phone.tap('Stop Day');
  await phone.see('Day stopped');

  await phone.open('Path');
  const map = phone.page.getByRole('img', {name: /^Path of/});
  await expect(map.locator('polyline')).toBeVisible();
  const km = parseFloat(
    await phone
      .text(/^[\d.]+ km$/)
      .first()
      .innerText(),
  );
  expect(km).toBeGreaterThanOrEqual(0.8);
  expect(km).toBeLessThanOrEqual(1.2);
  await phone.checkAccessibility();

  await phone.goOnline();
  const served = async () => (await server.call('ravi', `/tracks?date=${today}`)).distanceKm;
  await expect.poll(served).toBeCloseTo(1, 1);
});
