import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import UPNG from 'upng-js';
import {test} from '../browser/support/fixtures';
import type {Phone} from '../browser/support/phone';
import {settle, SMALL_PHONE, TOUR, walk} from '../browser/support/tour';
import {scaleText} from './largeText';

const ROOT = resolve(__dirname, '../..');
const PHONE = {width: 390, height: 844};

/** The stops that the README and the guides show. */
const IN_DOCS = new Set([
  ...['home', 'onboarding', 'profile', 'center', 'sheet', 'sync', 'path'],
  ...['officer', 'center-form', 'application', 'reviews', 'totals'],
]);

const VIEWS = {
  small: {size: SMALL_PHONE, textScale: 1},
  'large-text': {size: SMALL_PHONE, textScale: 1.5},
  desk: {size: {width: 1280, height: 800}, textScale: 1},
  phone: {size: PHONE, textScale: 1},
};

async function saveForDocs(phone: Phone, name: string) {
  if (!IN_DOCS.has(name)) return;
  await phone
    .text(/^Saved$/)
    .and(phone.page.locator('[role=status] *'))
    .waitFor({state: 'hidden'});
  const image = UPNG.decode(await phone.page.screenshot());
  const paletted = UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, 256);
  writeFileSync(`${ROOT}/docs/screens/${name}.png`, Buffer.from(paletted));
}

async function saveEveryView(phone: Phone, name: string) {
  for (const [view, {size, textScale}] of Object.entries(VIEWS)) {
    await phone.page.setViewportSize(size);
    await settle(phone);
    await scaleText(phone, textScale);
    await phone.page.screenshot({path: `${ROOT}/.cache/screens/${view}/${name}.png`});
    await scaleText(phone, 1);
  }
}

for (const leg of TOUR) {
  test(leg.title, ({openPhone, server}) =>
    walk(leg, {openPhone, server}, process.env.ALL_SCREENS ? saveEveryView : saveForDocs),
  );
}
