import {inDialog} from './support/centers';
import {test} from './support/fixtures';
import {addLakeside, openSheet, seeFigure, submitFromTwoPhones} from './support/lending';

test('the administrator counts both sheets, and the sheet says who did it and why', async ({
  openPhone,
  server,
}) => {
  await addLakeside(server);
  const officer = await submitFromTwoPhones(openPhone);
  await officer.see('A second sheet has ₹60.00 repaid. An administrator decides.');

  const admin = await openPhone('priya');
  await admin.fromDrawer('Review list');
  await admin.see('Apply: the client paid ₹60.00');
  await admin.see('Leaves ₹840.00 owed and ₹0.00 saved.');
  await admin.tap('Count both');
  await admin.field('Reason').fill('Came back with more');
  await inDialog(admin, 'Count both');
  await admin.sync();

  await officer.sync();
  await openSheet(officer, 'Lakeside');
  await officer.see(/Priya .*: Came back with more/);
  await seeFigure(officer, 'Collected: ₹360.00');
  await seeFigure(officer, 'Present: 3 of 3');
});
