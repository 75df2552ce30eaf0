import {resolve} from 'node:path';
import {test} from '../browser/support/fixtures';
import {showIn, TRANSLATIONS} from '../browser/support/languages';
import {LARGE_TEXT, scaleText} from '../browser/support/largeText';
import type {Phone} from '../browser/support/phone';
import {settle} from '../browser/support/settle';
import {SMALL_PHONE, TOUR, walk} from '../browser/support/tour';

const ROOT = resolve(__dirname, '../..');
const PHONE = {width: 390, height: 844};
const DESK = {width: 1366, height: 768};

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

for (const leg of TOUR)
  test(leg.title, ({openPhone, server}) => walk(leg, {openPhone, server}, saveEveryView));
