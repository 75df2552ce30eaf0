import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import {translatorOf} from '@field/core/locales/translator';
import {expect, test} from '../support/fixtures';
import {TRANSLATIONS} from '../support/languages';
import {addLakeside, BORROWERS, seeFigure, tapText} from '../support/lending';
import {bornAged, cardOf, newcomer} from '../support/onboarding';
import {PASSWORD} from '../support/server';
import {settle} from '../support/settle';

const asha = newcomer(0, {first: 'Asha', last: 'Oraon'});

async function signIn(phone, t) {
  await phone.tap(t('signIn.button'));
  await phone.page.getByLabel(t('signInPage.username')).fill('meera');
  for (const password of ['a wrong password', PASSWORD]) {
    await phone.page.getByLabel(t('signInPage.password'), {exact: true}).fill(password);
    await phone.tap(t('signInPage.signIn'));
    if (password !== PASSWORD) await phone.see(t('signInPage.wrongPassword'));
  }
  await phone.see(t('home.lastSync', {when: ''}));
  await phone.page.evaluate(async () => void (await navigator.serviceWorker.ready));
}

async function onboard(phone, t) {
  const fill = (field, text) => phone.field(t(`records.field.${field}`)).fill(text);
  const next = () => phone.tap(t('common.next'));
  await phone.tap(t('home.newClient'));
  await fill('firstName', asha.first);
  await fill('lastName', asha.last);
  await fill('dateOfBirth', bornAged(17));
  await phone.choose(t('words.gender.female'));
  await next();
  await phone.see(t('problems.ageOutOfRange', {age: 17, min: 18, max: 75}));
  await fill('dateOfBirth', `25 ${t('calendar.months.3')} 1990`);
  await next();
  await phone.field(t('clientForms.number', {card: t('words.card.Aadhaar')})).fill(asha.id);
  await next();
  await fill('village', 'Rampur');
  await fill('district', 'Gaya');
  await next();
  await phone.tap(t('common.submit'));
  await expect(phone.button(t('onboarding.addAnother'))).toBeVisible();
}

async function submitSheet(phone, t) {
  await tapText(phone, t('collections.title'));
  await tapText(phone, `Lakeside · ${t('common.today')}`);
  for (const [index, amount] of ['100', '50', '0'].entries())
    await phone.field(t('collections.row.collected', {name: BORROWERS[index]})).fill(amount);
  await phone.tap(t('collections.submit'));
  await phone.tap(t('collections.recap.confirm'));
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  await seeFigure(phone, `${t('collections.collected')}: ₹150.00`);
}

for (const language of TRANSLATIONS) {
  const t = translatorOf(language);

  test(`Acceptance 1, 2, 3 and 7 on a phone set to ${t('language.name')}`, async ({
    openPhone,
    server,
  }) => {
    const phone = await openPhone(undefined, {locale: language});
    await signIn(phone, t);
    await phone.context.setOffline(true);
    await onboard(phone, t);
    await phone.page.reload();
    await phone.see(t('home.pending', {count: 1}));
    await phone.tap(t('home.search'));
    await expect(cardOf(phone, 'Asha Oraon')).toContainText(t('words.status.pending'));
    await phone.tap(t('common.goBack'));

    await addLakeside(server);
    await phone.goOnline();
    await phone.see(t('home.pending', {count: 0}));
    expect((await server.book()).find('client', 'displayName', 'Asha Oraon')).toMatchObject([
      {dateOfBirth: '1990-03-25', status: 'pending'},
    ]);
    await submitSheet(phone, t);
  });
}

test("a chosen language holds offline, and receipts keep the branch's", async ({
  openPhone,
  server,
}) => {
  const [hindi, swahili] = [translatorOf('hi'), translatorOf('sw')];
  await addLakeside(server);
  const {version} = (await server.book()).get('branchSettings', SETTINGS_ID);
  await server.push('priya', {
    op: 'update',
    entity: 'branchSettings',
    recordId: SETTINGS_ID,
    baseVersion: version,
    payload: {receiptLanguage: 'sw'},
  });

  const phone = await openPhone(undefined, {locale: 'fr'});
  await phone.tap('Language: English');
  await settle(phone);
  await phone.checkAccessibility();
  await phone.tap('Kiswahili');
  await signIn(phone, swahili);
  await phone.context.setOffline(true);
  await phone.tap(swahili('home.menu'));
  await phone.tap(swahili('language.title'));
  await phone.tap('हिन्दी');
  await phone.see(hindi('link.banner.offline'));
  await phone.page.reload();
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'hi');

  await submitSheet(phone, hindi);
  await tapText(phone, BORROWERS[1]);
  await seeFigure(phone, `${swahili('receipt.total')}: ₹50.00`);
  await expect(phone.button(hindi('receipt.sms'))).toBeVisible();

  await phone.page.reload();
  await phone.tap(hindi('home.search'));
  await tapText(phone, BORROWERS[1]);
  await phone.choose(hindi('profile.tabs.accounts'), 'tab');
  await tapText(phone, 'Free loan');
  await phone.tap(hindi('loans.card.title'));
  await seeFigure(phone, `${swahili('records.field.centerId')}: Lakeside`);
  await seeFigure(phone, `${swahili('accounts.loan.outstanding')}: ₹950.00`);
});
