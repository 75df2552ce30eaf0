import {cardOf as listedClient, searchClients} from './onboarding';
import type {Phone} from './phone';
import type {SampleServer} from './server';

type Parts = {client?: object; identifiers?: object[]; addresses?: object[]};

export const HOME = {type: 'home', line: 'House 4', village: 'Rampur', district: 'Gaya'};
export const STALL = {type: 'business', line: 'Stall 9', village: 'Belaganj', district: 'Gaya'};

/** Puts Zoya Qureshi, pending, in Ravi's center on the server. Her first address is primary. */
export async function addZoya(server: SampleServer, parts: Parts = {}) {
  const {identifiers = [{type: 'voterId', value: 'ABC7654321'}], addresses = [HOME]} = parts;
  const center = (await server.book()).all('center').find(({name}) => name === 'Rampur East')!;
  const clientId = 'client-zoya';
  const personal = {firstName: 'Zoya', lastName: 'Qureshi', gender: 'female', phone: '8123400001'};
  const dateOfBirth = `${new Date(Date.now()).getFullYear() - 35}-03-14`;
  await server.push(
    'ravi',
    {
      entity: 'client',
      recordId: clientId,
      payload: {...personal, dateOfBirth, centerId: center.id, ...parts.client},
    },
    ...identifiers.map(fields => ({entity: 'identifier', payload: {...fields, clientId}})),
    ...addresses.map(fields => ({entity: 'address', payload: {...fields, clientId}})),
  );
  return {clientId, center};
}

/** From anywhere, by way of the search. */
export async function openProfile(phone: Phone, name = 'Zoya Qureshi', query = name) {
  await phone.backToHome();
  await phone.open('Clients');
  await searchClients(phone, query);
  await listedClient(phone, name).first().click();
  await phone.page.getByRole('tab', {name: 'Details'}).waitFor();
}

export async function fromMenu(phone: Phone, entry: string, menu = 'More actions') {
  await phone.tap(menu);
  await phone.choose(entry, 'menuitem');
}

/** An identifier, an address or an entry of the history. */
export const cardOf = (phone: Phone, name: string) =>
  phone.page.getByRole('group', {name, exact: true});

/** Presses the shutter once the browser's stand-in camera shows a picture. */
export async function photograph(phone: Phone) {
  await phone.page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await phone.tap('Take photo');
  await phone.page.locator('video').waitFor({state: 'detached'});
}
