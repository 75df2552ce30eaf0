import {expect} from '@playwright/test';
import type {Phone} from './phone';
import {PASSWORD, type SampleServer} from './server';

export const inDialog = (phone: Phone, name: string) =>
  phone.page.getByRole('dialog').getByRole('button', {name, exact: true}).last().click();

export const noDialog = (phone: Phone) => expect(phone.page.getByRole('dialog')).toHaveCount(0);

export async function openCenter(phone: Phone, name: string) {
  await phone.backToHome();
  await phone.open('Centers');
  await phone.open(name);
}

export async function chooseOfficer(admin: Phone, name: string) {
  await admin.open('Officer:');
  await admin.open(name);
  await noDialog(admin);
}

export async function fillCenter(
  admin: Phone,
  name: string,
  officer: string,
  day: string,
  time: string,
) {
  await admin.field('Name').fill(name);
  await chooseOfficer(admin, officer);
  await admin.choose(day);
  await admin.field('Meeting time').fill(time);
}

export async function readOneTimePassword(admin: Phone) {
  const shown = await admin.page.getByRole('group', {name: 'Password'}).innerText();
  await admin.tap('Done');
  return shown.split('\n').at(-1)!;
}

export async function signInAfresh(phone: Phone, username: string, oneTimePassword: string) {
  await phone.enterPassword(username, oneTimePassword);
  await phone.page.getByLabel('New password', {exact: true}).fill(PASSWORD);
  await phone.page.getByLabel('Repeat new password').fill(PASSWORD);
  await phone.tap('Save and sign in');
  await phone.finishSignIn();
}

/** Gives all of one officer's centers to another, on the server. */
export async function handOver(server: SampleServer, from: string, to: string) {
  const payload = {officerId: server.users[to].id};
  for (const {id, version} of (await server.book(from)).all('center'))
    await server.push('priya', {
      op: 'update',
      entity: 'center',
      recordId: id,
      baseVersion: version,
      payload,
    });
}
