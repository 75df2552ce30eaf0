import {ENTITY_NAMES} from '@field/core/entities';
import {catalogOf, LANGUAGES} from '@field/core/locales/languages';
import {XML_CODE} from '@field/core/testing/aadhaarCodes';
import type {Phone} from './phone';
import type {SampleServer} from './server';

export const TRANSLATIONS = LANGUAGES.filter(language => language !== 'en');

/** English in Greek letters, so that any Latin letter on a screen comes from outside the catalogs. */
const PSEUDO = 'en-XA';

const pseudoCatalog = JSON.stringify(catalogOf('en'), (_key, text) =>
  typeof text === 'string'
    ? text.replace(/\$t\(.*?\)|{{.*?}}|[a-z]/gi, part =>
        part.length > 1 ? part : String.fromCharCode(0x3b0 + (part.charCodeAt(0) % 32)),
      )
    : text,
);

const INITIALS_OR_PASSWORD = /^([A-Z]{2}|\w{4}(-\w{4})+)$/;

/** What the tour's cards and phones say of themselves. */
const FROM_HARDWARE = [...XML_CODE.match(/"[^"]*"/g), 'ABC1234567', 'Xiaomi Redmi 9A'];

const wordsIn = (text: string) => text.match(/[A-Za-z]{2,}/g) ?? [];

const ENGLISH_WORDS = new Set(wordsIn(JSON.stringify(catalogOf('en')).replaceAll('\\n', ' ')));

/**
 * Changes the language under whatever is open, which a user can do only from the menu. i18next is
 * reached through React's tree. Returns false on a page that is not the app's.
 */
export const showIn = ({page}: Phone, language: string, catalog?: string) =>
  page.evaluate(
    async ([tag, json]) => {
      const root: any = document.getElementById('root');
      if (!root) return false;
      let fiber = root[Object.keys(root).find(key => key.startsWith('__reactContainer'))];
      for (fiber = fiber.stateNode.current; !fiber.memoizedProps?.i18n;) fiber = fiber.child;
      const {i18n} = fiber.memoizedProps;
      if (json && !i18n.hasResourceBundle(tag, 'translation'))
        i18n.addResourceBundle(tag, 'translation', JSON.parse(json));
      await i18n.changeLanguage(tag);
      await new Promise(done => requestIdleCallback(done, {timeout: 2000}));
      await document.fonts.ready;
      return true;
    },
    [language, catalog],
  );

/** What was typed, and every stored value that is not a code such as `pending`. */
async function wordsOfUsers(phone: Phone, {database, branch, users, url}: SampleServer) {
  const tables = await Promise.all(
    ENTITY_NAMES.map(entity => database.db.selectFrom(entity).selectAll().execute()),
  );
  const stored = [branch, ...tables.flat()].flatMap(Object.values).map(String);
  const names = wordsIn(stored.join(' ')).filter(word => /^[A-Z]/.test(word));
  const sentences = stored.filter(value => /^[^[{].* /.test(value));
  return new Set([
    ...names,
    ...wordsIn(
      [...sentences, ...phone.typed, ...FROM_HARDWARE, ...Object.keys(users), url].join(' '),
    ),
  ]);
}

/** Shows the screen in the pseudo-language, and returns the texts that kept a word of their own. */
export async function textOutsideCatalogs(phone: Phone, server: SampleServer) {
  if (!(await showIn(phone, PSEUDO, pseudoCatalog))) return [];
  const texts = await phone.page.evaluate(() => {
    // A toast, a field's error, a question or the server's report was worded when it arose, and so in English.
    function isOfAMoment(element: any) {
      const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
      for (let fiber = key && element[key]; fiber; fiber = fiber.return) {
        const {choice, report} = fiber.memoizedProps ?? {};
        if (fiber.memoizedState?.memoizedState?.confirmLabel || choice?.label || report?.problems)
          return true;
      }
      return !!element.closest('[role=alert], [role=status]');
    }
    return [...document.body.querySelectorAll('*')]
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .flatMap(element =>
        [
          ...['aria-label', 'placeholder', 'alt'].map(name => element.getAttribute(name) ?? ''),
          ...[...element.childNodes].map(node => (node instanceof Text ? node.data : '')),
        ]
          .filter(text => /[a-z]/i.test(text))
          .map(text => ({text, isOfAMoment: isOfAMoment(element)})),
      );
  });
  const known = await wordsOfUsers(phone, server);
  const strays = texts.filter(({text, isOfAMoment}) =>
    wordsIn(text).some(word => !known.has(word) && !(isOfAMoment && ENGLISH_WORDS.has(word))),
  );
  return [...new Set(strays.map(({text}) => text))].filter(
    text => !INITIALS_OR_PASSWORD.test(text),
  );
}

/** Texts that end in an ellipsis, or are too wide for their field. A long name may be cut. */
export async function cutTexts(phone: Phone, server: SampleServer) {
  const texts = await phone.page.evaluate(() => {
    const ruler = document.createElement('canvas').getContext('2d');
    return [...document.querySelectorAll<HTMLInputElement>('[dir=auto]')]
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .flatMap(element => {
        const {font, overflowX, webkitLineClamp} = getComputedStyle(element);
        const {placeholder, clientWidth, clientHeight, scrollWidth, scrollHeight} = element;
        ruler.font = font;
        if (placeholder)
          return ruler.measureText(placeholder).width > clientWidth ? placeholder : [];
        const isTooWide = overflowX === 'hidden' && scrollWidth > clientWidth;
        const hasLostLine = webkitLineClamp !== 'none' && scrollHeight > clientHeight + 8;
        return isTooWide || hasLostLine ? element.textContent : [];
      })
      .filter(Boolean);
  });
  if (texts.length === 0) return [];
  const known = await wordsOfUsers(phone, server);
  return texts.filter(text => !wordsIn(text).some(word => known.has(word)));
}
