import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {addZoya, cardOf, fromMenu, HOME, openProfile, photograph} from './support/profile';

const SMALL = {viewport: {width: 360, height: 640}};

const pushedPayloads = (phone: Phone) =>
  phone.page
    .waitForRequest('**/sync/push')
    .then(request => request.postDataJSON().changes.map((change: any) => change.payload));

test('an edit is checked, guarded, and sends only what changed', async ({server, openPhone}) => {
  await addZoya(server);
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.checkAccessibility();
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('12');
  await phone.tap('Save');
  await expect(phone.field('Phone')).toHaveAttribute('aria-invalid', 'true');
  await phone.field('Phone').fill('81234 00002');
  await phone.tap('Go back');
  await phone.tap('Keep editing');
  const pushed = pushedPayloads(phone);
  await phone.tap('Save');
  expect(await pushed).toEqual([{phone: '+918123400002'}]);
  await expect(phone.button('Call Zoya Qureshi')).toBeVisible();
  await phone.see('081234 00002');
});

test("the browser's Back goes one step back, and asks before typed text is lost", async ({
  server,
  openPhone,
}) => {
  await addZoya(server);
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('81234 00002');
  await phone.page.goBack();
  await phone.see('Discard your changes?');
  await phone.page.goBack();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.field('Phone')).toHaveValue('81234 00002');

  await phone.page.goBack();
  await phone.tap('Discard');
  await phone.see('081234 00001');
  await phone.page.goBack();
  await expect(phone.page.getByRole('searchbox')).toBeVisible();
  await phone.page.goBack();
  await expect(phone.button('Open menu')).toBeVisible();
});

test('the browser asks before a reload loses typed text', async ({server, openPhone}) => {
  await addZoya(server);
  const phone = await openPhone('ravi');
  const questions = [];
  phone.page.on('dialog', question =>
    question.dismiss().then(() => questions.push(question.type())),
  );
  await openProfile(phone);
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('81234 00002');
  await phone.page.evaluate(() => location.reload());
  await expect.poll(() => questions).toEqual(['beforeunload']);

  await phone.tap('Save');
  await phone.see('081234 00002');
  await expect(phone.page.locator('input[aria-label^="Phone"]')).toHaveCount(0);
  await phone.page.reload();
  expect(questions).toHaveLength(1);
});

test('a change that arrives while she edits is shown first', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.tap('Edit personal details');
  await phone.field('Phone').fill('8123400002');
  await phone.goOffline();
  const payload = {phone: '8123400009', lastName: 'Khan'};
  const update = {op: 'update', entity: 'client', recordId: clientId, baseVersion: 1, payload};
  const {id, version} = (await server.book('ravi')).all('client').find(it => it.id !== clientId)!;
  const sharer = {...update, recordId: id, baseVersion: version, payload: {phone: '8123400002'}};
  await server.push('priya', update, sharer);
  await phone.goOnline();
  // This notice is the form's only sign that the sync has finished.
  await phone.see('This phone is also used by');
  await phone.tap('Save');
  await phone.see('Changed while you were editing');
  await phone.see('081234 00009');
  await phone.see('You edited this too. Saving makes it: 081234 00002');
  await phone.tap('Save my edits');
  await expect
    .poll(async () => (await server.book()).get('client', clientId))
    .toMatchObject({lastName: 'Khan', phone: '+918123400002'});
});

test('she is activated, closed with a reason, reopened and moved', async ({server, openPhone}) => {
  const {clientId, center} = await addZoya(server);
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.goOffline();
  await phone.tap('Activate');
  await phone.see(/^Active$/);
  await phone.see('Not synced');
  await fromMenu(phone, 'Close client');
  await phone.field('Reason').fill('Moved to the city');
  await phone.tap('Close client');
  await phone.see(/^Closed$/);
  await phone.see('Moved to the city');
  await phone.tap('Reopen');
  await phone.see(/^Active$/);

  const [group] = (await server.book()).find('group', 'centerId', center.id);
  await fromMenu(phone, 'Move to another group or center');
  await phone.choose(new RegExp(`^${group.name} ·`));
  await phone.tap('Save');
  await phone.see(`Rampur East · ${group.name}`);
  await phone.goOnline();
  await expect
    .poll(async () => (await server.book()).get('client', clientId))
    .toMatchObject({status: 'active', groupId: group.id});
});

test('a refusal to close says what stands in the way', async ({server, openPhone}) => {
  const book = await server.book('ravi');
  const loan = book.all('loanAccount').find(({status}) => status === 'disbursed')!;
  const [{value}] = book.find('identifier', 'clientId', loan.clientId);
  const phone = await openPhone('ravi');
  await openProfile(phone, book.get('client', loan.clientId)!.displayName, value);
  await fromMenu(phone, 'Close client');
  await phone.see('A loan or loan application is still open.');
  await expect(phone.field('Reason')).toBeHidden();
});

test('the history is kept for offline, under her unsent edits', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server);
  const [{id}] = (await server.book()).find('identifier', 'clientId', clientId);
  const correction = {op: 'update', entity: 'identifier', recordId: id, baseVersion: 1};
  await server.push('priya', {...correction, payload: {value: 'ABC1112223'}});
  const phone = await openPhone('ravi');
  await openProfile(phone);
  await phone.tap('History');
  const corrected = cardOf(phone, 'Voter ID changed');
  await expect(corrected).toContainText(/Priya.*••••••2223.*Was: ••••••4321/);
  await corrected.getByRole('button', {name: 'Show number'}).click();
  await expect(corrected).toContainText('Was: ABC7654321');
  await phone.checkAccessibility();

  await phone.tap('Go back');
  await phone.goOffline();
  await phone.tap('Activate');
  await phone.tap('History');
  const newest = phone.page.getByRole('group').first();
  await expect(newest).toContainText(/Ravi.*Not synced.*Active.*Was: Pending/);
  await expect(corrected).toBeVisible();
  await phone.goOnline();
  await expect(newest).toContainText(/Ravi(?!.*Not synced).*Active.*Was: Pending/);
  await expect(cardOf(phone, 'Client changed')).toHaveCount(1);
});

test('a missing photo is taken from its prompt, then enlarged', async ({server, openPhone}) => {
  const {clientId} = await addZoya(server);
  const phone = await openPhone('ravi', {permissions: ['camera']});
  await openProfile(phone);
  await phone.tap('Take a photo');
  await photograph(phone);
  await expect(phone.button('Take a photo')).toBeHidden();
  await phone.tap('View photo');
  await expect(phone.page.getByRole('img', {name: 'Zoya Qureshi'})).toBeVisible();
  await phone.tap('Retake photo');
  await photograph(phone);
  await expect
    .poll(async () => (await server.book()).find('document', 'clientId', clientId).length)
    .toBe(2);
});

for (const [kind, firstName, lastName] of [
  ['long', 'Venkatanarasimharajuvaripeta'.repeat(3), 'Lakshmi Narayana '.repeat(5).trim()],
  ['right-to-left', 'فاطمة الزهراء', 'بنت عبد الرحمن'],
  ['markup', '<img src=x onerror=alert(1)>', '{{name}} $t(common.save) &amp;'],
]) {
  test(`a ${kind} name stays text and breaks no layout`, async ({server, openPhone}) => {
    const name = `${firstName} ${lastName}`;
    const addresses = [{...HOME, line: firstName, village: lastName}];
    await addZoya(server, {client: {firstName, lastName}, addresses});
    const phone = await openPhone('ravi', SMALL);
    const {page} = phone;
    const textsPastEdge = () =>
      page
        .locator('[dir=auto]:visible')
        .evaluateAll(texts =>
          texts.flatMap(text => (text.getBoundingClientRect().right > 360 ? text.textContent : [])),
        );
    await openProfile(phone, name, 'ABC7654321');
    await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
    await expect(phone.button(`Call ${name}`)).toBeVisible();
    await expect(phone.button('Activate')).toBeInViewport({ratio: 1});
    expect(await textsPastEdge()).toEqual([]);
    await phone.choose('Addresses', 'tab');
    await phone.see(`${lastName}, Gaya`);
    expect(await textsPastEdge()).toEqual([]);
    await fromMenu(phone, 'History');
    await expect(cardOf(phone, 'Client added')).toContainText(firstName);
    expect(await textsPastEdge()).toEqual([]);
  });
}

test('six tabs show their whole labels on a small phone', async ({server, openPhone}) => {
  await addZoya(server);
  const phone = await openPhone('ravi', SMALL);
  await openProfile(phone);
  const names = ['Details', 'Family', 'Addresses', 'Documents', 'Accounts', 'Visits'];
  await expect(phone.page.getByRole('tab')).toContainText(names);
  for (const name of names) {
    const label = phone.page.getByRole('tab').getByText(name);
    await expect(label).toBeInViewport({ratio: 1});
    expect(await label.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
  }
});
