import {readdirSync} from 'node:fs';
import {catalogOf, LANGUAGES} from './languages';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const textsOf = (part, path = []) =>
  Object.entries(part).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : textsOf(value, [...path, key]),
  );

const english = new Map(textsOf(catalogOf('en')));

/** Each key that a language needs, with the English that it stands for. */
function sourcesFor(language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return [...english].flatMap(([key, text]) => {
    if (key.endsWith('_one')) return [];
    if (!key.endsWith('_other')) return [[key, text]];
    const keys = forms.map(form => key.replace(PLURAL_FORM, `_${form}`));
    return keys.map(each => [each, english.get(each) ?? text]);
  });
}

const placeholdersIn = text => [...new Set(text.match(/\$t\(.*?\)|{{.*?}}/g))];

function faultsOf(language, catalog) {
  const [texts, sources] = [new Map(textsOf(catalog)), new Map(sourcesFor(language))];
  const unknown = [...texts.keys()].filter(key => !sources.has(key));
  const faults = [...sources].flatMap(([key, source]) => {
    if (!texts.get(key)?.trim()) return `${key} is missing`;
    const [given, needed] = [placeholdersIn(texts.get(key)), placeholdersIn(source)];
    // English may write "a day" where another language needs the number.
    const allowed = PLURAL_FORM.test(key) ? [...needed, '{{count}}'] : needed;
    return [
      ...needed.filter(each => !given.includes(each)).map(each => `${key} lacks ${each}`),
      ...given.filter(each => !allowed.includes(each)).map(each => `${key} cannot have ${each}`),
    ];
  });
  return [...faults, ...unknown.map(key => `${key} is not used`)];
}

test.each(LANGUAGES)('%s has every key, plural form and placeholder', language => {
  expect(faultsOf(language, catalogOf(language))).toEqual([]);
});

test('each kind of slip in a catalog is named', () => {
  const catalog = JSON.parse(JSON.stringify(catalogOf('sw')));
  delete catalog.about.title;
  delete catalog.centers.count_one;
  catalog.about.version = 'Toleo {{toleo}}';
  catalog.about.kichwa = 'Kuhusu';
  expect(faultsOf('sw', catalog)).toEqual([
    'about.title is missing',
    'about.version lacks {{version}}',
    'about.version cannot have {{toleo}}',
    'centers.count_one is missing',
    'about.kichwa is not used',
  ]);
  expect(faultsOf('fr', catalogOf('en'))).toContain('centers.count_many is missing');
});

test('every catalog is listed as a language', () => {
  const files = readdirSync(__dirname).filter(name => name.endsWith('.json'));
  expect(files.sort()).toEqual(LANGUAGES.map(language => `${language}.json`).sort());
});

test('only the catalog that is used is parsed', () => {
  jest.isolateModules(() => {
    const parsed = jest.fn();
    jest.doMock('./en.json', parsed);
    jest.doMock('./sw.json', parsed);
    jest.requireActual('../entities');
    jest.requireActual('../values/typed');
    expect(jest.requireActual('./translator').translatorOf('hi')('centers.title')).toBe('केंद्र');
    expect(parsed).not.toHaveBeenCalled();
    jest.dontMock('./en.json').dontMock('./sw.json');
  });
});
