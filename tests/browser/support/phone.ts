import {signInForm} from '@field/server/testing/signInForm';
import {type BrowserContext, expect, type Page} from '@playwright/test';
import axeCore from 'axe-core';
import {PASSWORD} from './server';
import {settle} from './settle';

/** In a page, once its source has run there. */
declare const axe: typeof axeCore;

export const PIN = '402817';

const named = (name: string | RegExp) => ({name, exact: true});

/** One browser context, used as an officer uses a phone. Locators see only the screen on top. */
export class Phone {
  /** Counts `tap`, `choose` and `open`. */
  taps = 0;

  /** Every value that a field has been given, and what a chosen file holds. */
  typed = new Set<string>();

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', named(name)).last();

  field = (label: string | RegExp) => this.page.getByRole('textbox', named(label)).last();

  text = (text: string | RegExp) => this.page.getByText(text).filter({visible: true});

  async tap(name: string | RegExp) {
    this.taps++;
    await this.button(name).click();
  }

  /** Taps a radio chip, a tab or a menu entry. */
  async choose(name: string | RegExp, role: 'radio' | 'tab' | 'menuitem' | 'checkbox' = 'radio') {
    this.taps++;
    await this.page.getByRole(role, named(name)).last().click();
  }

  /** Taps a row or tile whose text starts so. */
  open = (start: string) =>
    this.tap(new RegExp(`^${start.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`));

  see = (text: string | RegExp) => expect(this.text(text).first()).toBeVisible();

  /** A screen may close by itself meanwhile, so the last press is called off, not waited for. */
  async backToHome() {
    const atHome = new AbortController();
    const keepGoingBack = async () => {
      for (;;) await this.button('Go back').click({signal: atHome.signal});
    };
    await Promise.race([keepGoingBack(), this.button('Open menu').waitFor()]).finally(() =>
      atHome.abort(),
    );
  }

  async fromDrawer(entry: string) {
    await this.tap('Open menu');
    await this.tap(entry);
  }

  async enterPassword(username: string, password = PASSWORD) {
    await this.tap('Sign in');
    await this.page.getByLabel('Username').fill(username);
    await this.page.getByLabel('Password', {exact: true}).fill(password);
    await this.tap('Sign in');
  }

  /** Signs in through the server's page, and waits until the app would work offline. */
  async signIn(username: string, password = PASSWORD) {
    await this.enterPassword(username, password);
    await this.finishSignIn();
  }

  /** Opens the app as it returns from the sign-in page, which spares a launch and that page. */
  async openSignedIn(serverUrl: string, username: string) {
    const {link, codeVerifier, submit} = signInForm(serverUrl, `${serverUrl}/`);
    const {location: returnUrl} = await submit({username, password: PASSWORD});
    await this.page.addInitScript(
      pending => {
        if (location.search.includes(pending.state))
          sessionStorage.setItem('pendingSignIn', JSON.stringify(pending));
      },
      {codeVerifier, state: link.state},
    );
    await this.page.goto(returnUrl!);
    await this.finishSignIn();
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  /** Chooses a PIN, if the branch asks for one. */
  async finishSignIn() {
    await this.see(/Last sync|Choose a PIN/);
    if (await this.text('Choose a PIN').isVisible()) await this.choosePin(PIN);
    await this.see(/Last sync/);
    await this.page.evaluate(async () => void (await navigator.serviceWorker.ready));
  }

  /** Taps the digits, and waits until a whole PIN has been judged. */
  async enterPin(digits: string) {
    for (const digit of digits) await this.button(digit).click();
    await expect(this.page.getByRole('img', {name: '6 of 6 digits entered'})).toBeHidden();
  }

  async choosePin(pin: string) {
    for (const title of ['Choose a PIN', 'Enter it once more']) {
      await this.see(title);
      await this.enterPin(pin);
    }
  }

  async signOut() {
    await this.fromDrawer('Sign out');
    await this.page.getByRole('dialog').getByRole('button', named('Sign out')).click();
    await expect(this.button('Sign in')).toBeVisible();
  }

  async goOffline() {
    await this.context.setOffline(true);
    await this.see('Offline. Your work is saved on this phone.');
  }

  goOnline = () => this.context.setOffline(false);

  /** As after a kill: the app starts again on Home. */
  async restart() {
    await this.page.reload();
    await expect(this.button('Open menu')).toBeVisible();
  }

  /** Syncs from the Sync screen, and returns to Home. */
  async sync() {
    await this.backToHome();
    await this.tap(/pending change/);
    await this.tap('Sync now');
    await expect(this.button('Sync now')).toHaveAttribute('aria-busy', 'false');
    await this.backToHome();
  }

  async checkAccessibility() {
    await settle(this);
    if (!(await this.page.evaluate(() => 'axe' in window)))
      await this.page.evaluate(axeCore.source);
    const faults = await this.page.evaluate(async () => {
      const {violations} = await axe.run(
        // react-native-web takes the role from a dialog that another one covers.
        {exclude: '[aria-modal]:not([role])'},
        {
          runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
          resultTypes: ['violations'],
          selectors: false,
        },
      );
      return violations.map(({id, nodes}) => [id, ...nodes.map(node => node.html)]);
    });
    expect(faults).toEqual([]);
  }
}
