import {memoize} from './memoize';

export const REMEMBERED_NAMES = 20_000;

const NON_ASCII = /[^ -~]/;
const NOT_CLEAN_ASCII = /[^ -~]|^ | $| {2}/;
// The Devanagari here is all that has no nukta, and so is folded as it stands.
const NOT_PLAIN_WORDS =
  /[^A-Za-z0-9 \u0900-\u0928\u092a-\u0930\u0932\u0933\u0935-\u093b\u093d-\u094d]|^ | $| {2}/;
const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;
const LETTER = /\p{L}/u;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const LINE_BREAKS = /\r\n|[\n\r\u0085\u2028\u2029]/;
const CONTROLS = /\p{Cc}/gu;
// The joiners U+200C and U+200D are not here: Indic and Persian spelling needs them.
const INVISIBLES = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const JOINERS = /\u200c|\u200d/g;

// Unicode lays out every script's digits in order, in runs of ten.
const asciiDigit = memoize((digit: string) => {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
});

export const foldDigits = (text: string): string =>
  NON_ASCII.test(text) ? text.replace(DIGITS, asciiDigit) : text;

/** One line of text as it is stored. */
export function cleanText(text: string): string {
  if (!NOT_CLEAN_ASCII.test(text)) return text;
  return text
    .replace(SURROGATES, units => (units.length === 2 ? units : ''))
    .replace(INVISIBLES, '')
    .replace(/[\s\u0085]/g, ' ')
    .replace(CONTROLS, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Like `cleanText`, but keeps line breaks and one empty line between paragraphs. */
export const cleanParagraphs = (text: string): string =>
  text
    .split(LINE_BREAKS)
    .map(cleanText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** What the parsers start from: clean text with ASCII digits, one kind of dash and no joiners. */
export const plainText = (text: string): string =>
  NOT_CLEAN_ASCII.test(text)
    ? foldDigits(cleanText(text.replace(JOINERS, ''))).replace(/[\u2010-\u2015\u2212]/g, '-')
    : text;

/** Letters that people swap for a plainer one, and that Unicode does not decompose. */
const PLAINER_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ɛ: 'e',
  ɔ: 'o',
  ŋ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
};
const SWAPPED_LETTERS = new RegExp(`[${Object.keys(PLAINER_LETTERS).join('')}]`, 'g');
// Latin accents, Arabic vowel marks, the nukta and apostrophes: all optional in typing.
const OPTIONAL_MARKS = /[\u0300-\u036f\u064b-\u0655]|\u093c|[\u0640'`‘’ʼ]/g;
const WORD_BREAKS = /[^\p{L}\p{M}\p{N}]+/gu;

const asWords = (text: string) => text.replace(OPTIONAL_MARKS, '').replace(WORD_BREAKS, ' ').trim();

// Names repeat across a branch, so each word is folded once.
const foldWord = memoize(
  (word: string) =>
    asWords(
      plainText(word)
        .normalize('NFKD')
        .toLowerCase()
        .replace(SWAPPED_LETTERS, letter => PLAINER_LETTERS[letter] ?? letter),
    ),
  REMEMBERED_NAMES,
);

/** Lower-case words, one space apart, without accents or punctuation. */
export function foldForSearch(text: string): string {
  if (!NOT_PLAIN_WORDS.test(text)) return text.toLowerCase();
  if (!NON_ASCII.test(text)) return asWords(text.toLowerCase());
  return text.split(' ').map(foldWord).filter(Boolean).join(' ');
}

export const hasLetter = (text: string): boolean => LETTER.test(text);

/** The first letters of the first and last words. */
export function initialsOf(name: string): string {
  const letters = cleanText(name)
    .split(' ')
    .flatMap(word => LETTER.exec(word) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
