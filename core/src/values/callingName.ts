import {cleanText} from './text';

const TITLE = /^(?:mr|mrs|ms|miss|dr|shri|sri|smt|md|mst|श्री|श्रीमती|सुश्री|डॉ)$/i;

/** What to greet someone by: the first word that is no initial, abbreviation or title. */
export function callingName(fullName: string): string {
  const name = cleanText(fullName);
  const initials = /[a-z]/.test(name) ? /^(?:.|[A-Z]{2,3})$/ : /^.$/;
  const isName = (word: string) => !/[.॰]$/.test(word) && !initials.test(word) && !TITLE.test(word);
  return name.match(/[^ ,.॰]+[.॰]?/g)?.find(isName) ?? name;
}
