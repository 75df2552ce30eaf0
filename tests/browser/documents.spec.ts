import {pickFile} from './support/clientTabs';
import {expect, test} from './support/fixtures';
import {addZoya, fromMenu, openProfile, photograph} from './support/profile';

test('scans are shrunk, told apart, replaced, and deleted offline', async ({openPhone, server}) => {
  await addZoya(server);
  const phone = await openPhone('ravi', {
    permissions: ['camera'],
    viewport: {width: 360, height: 640},
  });
  await openProfile(phone);
  for (const isReplacing of [false, true]) {
    await fromMenu(phone, 'Edit', 'Actions for Voter ID');
    if (isReplacing) await phone.tap('Remove photo of the card');
    await phone.tap('Photograph card');
    await photograph(phone);
    await phone.tap('Save');
  }
  await fromMenu(phone, 'History');
  await phone.see('Replaced');
  await phone.tap('Go back');

  await phone.choose('Documents', 'tab');
  await phone.tap('Add document');
  const largePng = Buffer.concat([await phone.page.screenshot()], 5_000_000);
  await pickFile(phone, 'Ration card.jpg', 'image/jpeg', largePng);
  await expect(phone.button(/^ID scan · Ration card/)).toContainText(
    /\d{4}, \d\d:\d\d.*Ravi.* KB.*Uploaded/,
  );
  await phone.see('ID scan · Voter ID');

  await phone.goOffline();
  await phone.open('ID scan · Ration card');
  await phone.tap('Delete document');
  await phone.tap('Delete');
  await expect(phone.button(/^ID scan · Ration card/)).toBeHidden();
  await phone.backToHome();
  await phone.tap(/pending change/);
  await phone.see('Document deleted: Zoya Qureshi');
  await expect(phone.text('Uploaded')).toHaveCount(0);
});
