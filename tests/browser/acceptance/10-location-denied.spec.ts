import {expect, test} from '../support/fixtures';
import {branchToday} from '../support/onboarding';

test('Acceptance 10: with location denied, Start Day explains, links to settings and records nothing', async ({
  openPhone,
  server,
}) => {
  const today = branchToday();
  const phone = await openPhone('ravi');
  await phone.context.grantPermissions([]);
  await phone.tap('Start Day');
  await phone.see(/Location permission is denied/);
  await phone.see('Day not started');
  await phone.checkAccessibility();
  await phone.tap('Open settings');
  await phone.see(/allow location for this app/);

  await phone.sync();
  await phone.open('Path');
  await phone.see('No path on this day');
  expect((await server.call('ravi', `/tracks?date=${today}`)).points).toEqual([]);
});
