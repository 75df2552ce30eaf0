/* eslint-disable @typescript-eslint/no-require-imports -- unlike an import, it waits until it is called */
import type english from './en.json';

export type Catalog = typeof english;

/** One line for each language. A catalog is parsed when it is first needed. */
const CATALOGS = {
  en: () => require('./en.json'),
  hi: () => require('./hi.json'),
  sw: () => require('./sw.json'),
};

export type Language = keyof typeof CATALOGS;

export const LANGUAGES = Object.keys(CATALOGS) as Language[];

/** That of the wire's errors, the command line, and phones whose own has no catalog. */
export const ENGLISH: Language = 'en';

export const isLanguage = (tag: unknown): tag is Language => LANGUAGES.includes(tag as Language);

export const catalogOf = (language: Language) => CATALOGS[language]() as Catalog;
