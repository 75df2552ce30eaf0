import {once} from 'es-toolkit/function/once';
import {type Catalog, catalogOf, LANGUAGES} from '../locales/languages';
import {foldForSearch} from './text';

type NameList = keyof Catalog['calendar'];

const SHORTEST_ABBREVIATION = 3;

/** Hindi writes a nasal as a half letter or as a dot, and a vowel long or short: सितम्बर, सितंबर. */
const fold = (name: string) =>
  foldForSearch(name.replace(/[मन]्/g, 'ं').replace(/ू/g, 'ु').replace(/ी/g, 'ि').replace('क्तु', 'क्टु'));

/** Finds the number of a name in any language. A start that fits two names fits none. */
function finderIn(...lists: NameList[]) {
  const allNames = once(() =>
    LANGUAGES.flatMap(language =>
      lists.flatMap(list => Object.entries(catalogOf(language).calendar[list])),
    ).map(([number, name]) => ({number: Number(number), name: fold(name)})),
  );
  return (word: string): number | undefined => {
    const typed = fold(word);
    const [first, ...others] = allNames().filter(({name}) =>
      typed.length < SHORTEST_ABBREVIATION ? name === typed : name.startsWith(typed),
    );
    return others.every(({number}) => number === first?.number) ? first?.number : undefined;
  };
}

export const monthNamed = finderIn('months', 'shortMonths');

/** 1 is Monday. */
export const weekdayNamed = finderIn('weekdays', 'shortWeekdays');
