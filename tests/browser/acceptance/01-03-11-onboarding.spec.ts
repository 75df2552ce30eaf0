import {gunzipSync} from 'node:zlib';
import type {Request} from '@playwright/test';
import {expect, test} from '../support/fixtures';
import {
  atStep,
  bornAged,
  cardOf,
  fillPersonal,
  newcomer,
  next,
  onboard,
  searchClients,
} from '../support/onboarding';
import type {Phone} from '../support/phone';

const asha = newcomer(0, {first: 'Asha', last: 'Oraon'});

async function onboardOffline(phone: Phone) {
  await phone.goOffline();
  await onboard(phone, asha);
  await phone.backToHome();
}

function pushedChanges(request: Request): any[] {
  const body = request.postDataBuffer();
  const json = request.headers()['content-encoding'] ? gunzipSync(body) : body;
  return JSON.parse(json.toString()).changes;
}

test('Acceptance 1: a client onboarded offline is Pending, and Home counts the change', async ({
  openPhone,
}) => {
  const phone = await openPhone('ravi');
  await onboardOffline(phone);
  await phone.see('1 pending change');
  await phone.open('Clients');
  await expect(cardOf(phone, 'Asha Oraon')).toContainText('Pending');
  await expect(cardOf(phone, 'Asha Oraon')).toContainText('Not synced');
});

test('Acceptance 2: after reconnecting, she reaches the server with the same id', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('ravi');
  await onboardOffline(phone);
  const push = phone.page.waitForResponse(reply => reply.url().endsWith('/sync/push'));
  await phone.goOnline();
  await expect(phone.text(/^(0|No) pending changes/)).toBeVisible({timeout: 30_000});

  const sent = pushedChanges((await push).request()).find(change => change.entity === 'client');
  const book = await server.book();
  expect(book.find('client', 'displayName', 'Asha Oraon')).toEqual([
    expect.objectContaining({id: sent.recordId, status: 'pending'}),
  ]);
});

test('Acceptance 3: a date of birth that makes her 17 stops the step', async ({openPhone}) => {
  const phone = await openPhone('ravi');
  await phone.tap('New client');
  await fillPersonal(phone, {...asha, born: bornAged(17)});
  await phone.tap('Next');
  await phone.see('This makes the age 17. A client must be 18 to 75 years old.');
  await expect(phone.field('Date of birth')).toBeFocused();
  await atStep(phone, 1);

  await phone.field('Date of birth').fill(bornAged(18));
  await next(phone, 2);
});

test("Acceptance 11: a search finds no client of another officer's center", async ({
  openPhone,
  server,
}) => {
  const [all, visible] = [await server.book('ravi'), await server.book('meera')];
  const client = all
    .all('client')
    .find(each => each.phone && !visible.find('client', 'firstName', each.firstName).length);
  const [identifier] = all.find('identifier', 'clientId', client.id);
  const [ravi, meera] = [await openPhone('ravi'), await openPhone('meera')];
  await ravi.open('Clients');
  await meera.open('Clients');

  for (const query of [client.displayName, identifier.value, client.phone]) {
    await searchClients(ravi, query);
    await expect(cardOf(ravi, client.displayName).first()).toBeVisible();
    await searchClients(meera, query);
    await meera.see('No client matches');
    await meera.tap('Show all clients');
  }
});
