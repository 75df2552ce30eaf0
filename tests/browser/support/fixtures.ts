import {test as base, type BrowserContextOptions, expect} from '@playwright/test';
import {clockScript} from './clock';
import {Phone} from './phone';
import {type Sample, type SampleServer, startSampleServer} from './server';

type Fixtures = {
  /** Set it with `test.use`. */
  sample: Sample;
  server: SampleServer;
  /** A fresh install. With a username, it is signed in and has finished its first download. */
  openPhone(username?: string, options?: BrowserContextOptions): Promise<Phone>;
};

/** Headless Chromium gives its fake camera to every page or to none, whatever the permission says. */
function obeyCameraPermission() {
  const {mediaDevices, permissions} = navigator;
  // A blank page has none.
  if (!mediaDevices) return;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async constraints => {
    const {state} = await permissions.query({name: 'camera'});
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    return open(constraints);
  };
}

export const test = base.extend<Fixtures>({
  sample: [{clients: 20, weeks: 2}, {option: true}],

  async server({sample}, use) {
    const server = await startSampleServer(sample);
    await use(server);
    await server.close();
  },

  async openPhone({browser, server}, use) {
    const phones: Phone[] = [];
    const crashes: Error[] = [];
    await use(async (username, options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: {width: 390, height: 844},
        reducedMotion: 'reduce',
        ...options,
      });
      context.on('weberror', error => crashes.push(error.error()));
      const phone = new Phone(context, await context.newPage());
      phones.push(phone);
      await context.exposeFunction('noteTyped', text => void phone.typed.add(text));
      await context.addInitScript(
        "addEventListener('input', ({target}) => noteTyped(target.value))",
      );
      await context.addInitScript(clockScript());
      await context.addInitScript(obeyCameraPermission);
      await (username ? phone.openSignedIn(server.url, username) : phone.page.goto('/'));
      return phone;
    });
    for (const {context} of phones) await context.close();
    expect(crashes).toEqual([]);
  },
});

export {expect};
