import {expect, test} from './support/fixtures';
import {branchToday} from './support/onboarding';
import {placeAfter, startAndWalk, WITH_LOCATION} from './support/walking';

test('the day goes on after a kill, ends at Stop Day, and reaches the administrator', async ({
  openPhone,
  server,
}) => {
  // 17:00 in the branch.
  server.clock.aheadMs = 7 * 3_600_000;
  const today = branchToday();
  const phone = await openPhone('ravi', WITH_LOCATION);
  await startAndWalk(phone, 200);
  await phone.restart();
  await phone.see(/Day started 17:0/);
  await phone.context.setGeolocation(placeAfter(300));
  await phone.see('0.3 km so far');
  await phone.tap('Stop Day');
  await phone.see('Day stopped');
  await phone.context.setGeolocation(placeAfter(900));
  await phone.sync();
  const served = async () => (await server.call('ravi', `/tracks?date=${today}`)).distanceKm;
  await expect.poll(served).toBe(0.3);

  const desk = await openPhone('priya');
  await desk.open('Path');
  await desk.see('No path on this day');
  await desk.tap(/^Officer/);
  await desk.open('Ravi');
  await desk.see('0.3 km');
  await desk.tap('Day before');
  await expect(desk.text('0.3 km')).toHaveCount(0);
  await desk.tap(/^Date/);
  await desk.field(/^Date/).fill(today.split('-').reverse().join(''));
  await desk.tap('Show');
  await desk.see('0.3 km');
});

test('signing out ends the day, and the way to the next start is neither drawn nor counted', async ({
  openPhone,
}) => {
  const phone = await openPhone('ravi', WITH_LOCATION);
  await startAndWalk(phone, 200);
  await phone.signOut();
  await phone.context.setGeolocation(placeAfter(600));
  await phone.signIn('ravi');
  await phone.tap('Start Day');
  await phone.open('Path');
  const map = phone.page.getByRole('img', {name: /^Path of/});
  await expect(map.locator('circle')).toHaveCount(4);
  await phone.context.setGeolocation(placeAfter(700));
  await phone.see(/^0.3 km$/);
  await expect(map.locator('polyline')).toHaveCount(2);
});
