import {range} from 'es-toolkit/math/range';
import fc from 'fast-check';
import {cleanParagraphs, cleanText, foldDigits, foldForSearch, hasLetter, initialsOf} from './text';

fc.configureGlobal({seed: 1, numRuns: 500});

const awkward = fc.constantFrom(...' \t\n\r\0e\u0301\u200d\u202e\ufeff\u00a0', '\ud83d', '\ude00');
const anyText = fc.string({unit: fc.oneof(awkward, fc.string({unit: 'binary', maxLength: 1}))});

describe('foldDigits', () => {
  it.each([
    'deva',
    'beng',
    'arab',
    'arabext',
    'tamldec',
    'mymr',
    'khmr',
    'thai',
    'fullwide',
    'mathmono',
  ])('reads %s digits', numberingSystem => {
    const digits = (9876543210).toLocaleString('en', {numberingSystem, useGrouping: false});
    expect(digits).not.toMatch(/\d/);
    expect(foldDigits(`नं ${digits}`)).toBe('नं 9876543210');
  });
});

describe('cleanText', () => {
  it.each([
    ['  Sunita \t\n Devi\u00a0', 'Sunita Devi'],
    ['Jose\u0301', 'José'],
    ['Su\0ni\u0007ta', 'Sunita'],
    ['\u202eSunita\u202c', 'Sunita'],
    ['Sunita \ud83d', 'Sunita'],
    ['Sunita 😀', 'Sunita 😀'],
    ['क्\u200dष زهرا\u200cخانم', 'क्\u200dष زهرا\u200cخانم'],
    ['<b>Ma</b>', '<b>Ma</b>'],
    ['\ufeff \u200b', ''],
  ])('cleans %j', (text, clean) => expect(cleanText(text)).toBe(clean));

  it('keeps line breaks in paragraphs', () => {
    expect(cleanParagraphs('\n By the  well \r\nAsk\0 Gita\n \n\n\nNot Fridays\n')).toBe(
      'By the well\nAsk Gita\n\nNot Fridays',
    );
  });

  it.each([cleanText, cleanParagraphs])('%p is idempotent and safe to store', clean => {
    fc.assert(
      fc.property(anyText, text => {
        const once = clean(text);
        expect(clean(once)).toBe(once);
        expect(once).not.toContain('\0');
        expect(Buffer.from(once).toString()).toBe(once);
      }),
    );
  });
});

describe('foldForSearch', () => {
  it.each([
    ['Ma Nu', 'ma nu'],
    ['  MARÍA   Peña ', 'maria pena'],
    ['Nguyễn Thị Đào', 'nguyen thi dao'],
    ['Ọláyínká Ɗanjuma', 'olayinka danjuma'],
    ['İPEK Işık', 'ipek isik'],
    ['Ng’ang’a - Mary-Ann', 'nganga mary ann'],
    ['Ward १२', 'ward 12'],
    ['सुनीता देवी', 'सुनीता देवी'],
    ['ज़रीना', 'जरीना'],
    ['فَاطِمَة', 'فاطمة'],
    ['.*', ''],
  ])('folds %j', (text, folded) => expect(foldForSearch(text)).toBe(folded));

  it('keeps names apart that differ in a vowel sign', () => {
    expect(foldForSearch('रीना')).not.toBe(foldForSearch('राना'));
  });

  it('folds ASCII and Devanagari alone as it does beside another script', () => {
    for (const code of [...range(0x20, 0x7f), ...range(0x900, 0x980)]) {
      const text = `K${String.fromCharCode(code)}1`;
      expect(`${foldForSearch(text)} e`).toBe(foldForSearch(`${text} é`));
    }
  });

  it('is idempotent, and the same for raw and stored text', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(foldForSearch(foldForSearch(text))).toBe(foldForSearch(text));
        expect(foldForSearch(cleanText(text))).toBe(foldForSearch(text));
      }),
    );
  });
});

it.each([
  ['A', true],
  ['李', true],
  ['देवी', true],
  ['12345', false],
  ['१२३ .', false],
  ['😀', false],
])('hasLetter(%j) is %s', (text, expected) => expect(hasLetter(text)).toBe(expected));

it.each([
  ['sunita kumari devi', 'SD'],
  ['Ma', 'M'],
  ['(Élise) 2 Ndiaye', 'ÉN'],
  ['सुनीता देवी', 'सद'],
  ['', ''],
])('initialsOf(%j) is %j', (name, initials) => expect(initialsOf(name)).toBe(initials));
