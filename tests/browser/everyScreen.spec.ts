import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {expect, test} from './support/fixtures';
import {cutTexts, showIn, textOutsideCatalogs, TRANSLATIONS} from './support/languages';
import {LARGE_TEXT, scaleText} from './support/largeText';
import type {Phone} from './support/phone';
import {TOUR, walk} from './support/tour';

const NAVIGATOR = resolve(__dirname, '../../app/src/navigation/SignedInStack.tsx');

const declaredRoutes = () =>
  readFileSync(NAVIGATOR, 'utf8').match(/(?<=<Stack\.Screen\s+name=")\w+/g) ?? [];

/** Controls smaller than a thumb, anything past a side of the screen, and words split over lines. */
const layoutFaults = ({page}: Phone) =>
  page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];
    const controls = ['a', 'button', 'input', ...roles.map(role => `[role=${role}]`)].join();
    const inSideScroller = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || inSideScroller(element.parentElement));
    function splitWordsIn(element: Element) {
      const range = document.createRange();
      return [...element.childNodes]
        .filter(node => node instanceof Text)
        .flatMap(node =>
          [...node.data.matchAll(/[\p{L}\p{M}\d]+(?:[.,]\d+)*/gu)].filter(({0: word, index}) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
          }),
        );
    }
    const faults =
      document.documentElement.scrollWidth > innerWidth ? ['The page is too wide'] : [];
    for (const element of document.querySelectorAll(`${controls}, [dir=auto]`)) {
      if (element.closest('[aria-hidden=true], [inert]')) continue;
      if (!element.checkVisibility({visibilityProperty: true})) continue;
      const {left, right, width, height} = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      if (element.matches(controls) && Math.round(Math.min(width, height)) < 48)
        faults.push(`"${name}" is only ${width} by ${height}`);
      if ((left < -1 || right > innerWidth + 1) && !inSideScroller(element))
        faults.push(`"${name}" is past the edge`);
      for (const [word] of splitWordsIn(element)) faults.push(`"${word}" is split`);
    }
    return faults;
  });

test('the tour visits every route', () => {
  const visited = new Set(TOUR.flatMap(leg => leg.stops.map(([, route]) => route)));
  expect([...visited].sort()).toEqual([...declaredRoutes(), 'SignIn'].sort());
});

for (const leg of TOUR) {
  test(`accessible on a small phone: ${leg.title}`, async ({openPhone, server}) => {
    await walk(leg, {openPhone, server}, (phone, name) =>
      test.step(name, async () => {
        await expect.soft(phone.checkAccessibility(), name).resolves.toBeUndefined();
        expect.soft(await layoutFaults(phone), name).toEqual([]);
        await scaleText(phone, LARGE_TEXT);
        expect.soft(await layoutFaults(phone), `${name}, in large text`).toEqual([]);
        await scaleText(phone, 1);
        expect.soft(await textOutsideCatalogs(phone, server), `${name}, untranslated`).toEqual([]);
        for (const language of TRANSLATIONS) {
          await showIn(phone, language);
          expect.soft(await layoutFaults(phone), `${name}, in ${language}`).toEqual([]);
          expect.soft(await cutTexts(phone, server), `${name}, cut in ${language}`).toEqual([]);
        }
        await showIn(phone, 'en');
      }),
    );
  });
}
