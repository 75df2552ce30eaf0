import {cardOf, searchClients} from './onboarding';
import type {Phone} from './phone';
import type {SampleServer} from './server';

/** From Home to one tab of a client of Ravi's, always the same one. Returns her. */
export async function openClientTab(phone: Phone, server: SampleServer, tab: string) {
  const clients = (await server.book('ravi')).all('client').filter(client => client.phone);
  const [client] = clients.sort((a, b) => a.id.localeCompare(b.id));
  await phone.open('Clients');
  await searchClients(phone, client.phone!);
  await cardOf(phone, client.displayName).first().click();
  await phone.choose(tab, 'tab');
  return client;
}

export async function pickFile(phone: Phone, name: string, mimeType: string, buffer: Buffer) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('File');
  await (await choosing).setFiles({name, mimeType, buffer});
}
