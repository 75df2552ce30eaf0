import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import UPNG from 'upng-js';
import {test} from '../browser/support/fixtures';
import {showIn, TRANSLATIONS} from '../browser/support/languages';
import {LARGE_TEXT, scaleText} from '../browser/support/largeText';
import type {Phone} from '../browser/support/phone';
import {settle, SMALL_PHONE, TOUR, walk} from '../browser/support/tour';

const ROOT = resolve(__dirname, '../..');
const PHONE = {width: 390, height: 844};
const DESK = {width: 1366, height: 768};

const SHOWN_AT_DESK = ['branch-figures', 'arrears'];

/** The stops that the README and the guides show. */
const IN_DOCS = new Set([
  ...SHOWN_AT_DESK,
  ...['import-columns', 'import-preview'],
  ...['home', 'onboarding', 'profile', 'center', 'sheet', 'sync', 'path', 'overdue', 'receipt'],
  ...['officer', 'center-form', 'application', 'reviews', 'totals'],
]);

async function saveForDocs(phone: Phone, name: string) {
  if (!IN_DOCS.has(name)) return;
  await phone
    .text(/^Saved$/)
    .and(phone.page.locator('[role=status] *'))
    .waitFor({state: 'hidden'});
  if (SHOWN_AT_DESK.includes(name)) await phone.page.setViewportSize(DESK);
  await settle(phone);
  const image = UPNG.decode(await phone.page.screenshot());
  await phone.page.setViewportSize(PHONE);
  const paletted = UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, 256);
  writeFileSync(`${ROOT}/docs/screens/${name}.png`, Buffer.from(paletted));
}

/** A change of size closes an open menu, so that shows only in the first picture. */
async function saveEveryView(phone: Phone, name: string) {
  const {page} = phone;
  const save = (view: string) =>
    page.screenshot({path: `${ROOT}/.cache/screens/${view}/${name}.png`});
  await save('small');
  await scaleText(phone, LARGE_TEXT);
  await save('large-text');
  await scaleText(phone, 1);
  for (const language of TRANSLATIONS) if (await showIn(phone, language)) await save(language);
  await showIn(phone, 'en');
  for (const [view, size] of Object.entries({phone: PHONE, desk: DESK})) {
    await page.setViewportSize(size);
    await settle(phone);
    await save(view);
  }
  await page.setViewportSize(SMALL_PHONE);
}

for (const leg of TOUR) {
  if (process.env.ALL_SCREENS)
    test(leg.title, ({openPhone, server}) => walk(leg, {openPhone, server}, saveEveryView));
  else if (leg.stops.some(([name]) => IN_DOCS.has(name)))
    test(leg.title, ({openPhone, server}) => walk(leg, {openPhone, server}, saveForDocs, PHONE));
}
