import {expect} from '@playwright/test';
import {noDialog} from './centers';
import type {Phone} from './phone';
import type {Stop} from './tour';

type Reach = Stop[2];

/** A step is a function, or the start of a button's name. */
export const steps =
  (...all: (Reach | string)[]): Reach =>
  async (phone, server) => {
    for (const step of all)
      await (typeof step === 'string' ? phone.open(step) : step(phone, server));
  };

export const home = (phone: Phone) => phone.backToHome();
export const back = (phone: Phone) => phone.tap('Go back');
export const offline = (phone: Phone) => phone.goOffline();
export const online = (phone: Phone) => phone.goOnline();
export const tap = (name: string | RegExp) => (phone: Phone) => phone.tap(name);
export const see = (text: string | RegExp) => (phone: Phone) => phone.see(text);
export const tab = (name: string) => (phone: Phone) => phone.choose(name, 'tab');
export const chip = (name: string | RegExp) => (phone: Phone) => phone.choose(name);
export const menuItem = (name: string) => (phone: Phone) => phone.choose(name, 'menuitem');
export const drawer = (entry: string) => steps(home, phone => phone.fromDrawer(entry));
export const switchTo = (username: string) =>
  steps(
    home,
    phone => phone.signOut(),
    phone => phone.signIn(username),
  );
export const type = (label: string, text: string) => (phone: Phone) =>
  phone.field(label).fill(text);

export const search = (text: string) => (phone: Phone) =>
  phone.page.getByRole('searchbox').fill(text);
export const scrollTo = (name: string) => (phone: Phone) =>
  phone.page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());

/** The menu grows by script, which `settle` cannot see. */
export async function openMenu(phone: Phone) {
  await phone.tap('More actions');
  const entry = phone.page.getByRole('menuitem').first();
  await expect.poll(async () => (await entry.boundingBox())?.height).toBeGreaterThan(47.99);
}

/** Closes the dialog or menu on top. */
export async function dismiss(phone: Phone) {
  await phone.page.keyboard.press('Escape');
  await noDialog(phone);
}
