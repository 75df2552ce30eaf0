import {foldIdentifier, maskedAadhaar} from '../values/identifiers';
import {memoize} from '../values/memoize';
import {joinSoundKeys, soundKey} from '../values/nameSounds';
import {phoneQueryKey} from '../values/phones';
import {foldForSearch, REMEMBERED_NAMES} from '../values/text';
import {memberNumberKey} from './client';

/** Why someone is found, the best reason first. `soundsBegun` counts only if nobody else is. */
export const RANK = {
  whole: 0,
  begun: 1,
  inside: 2,
  soundsAlike: 3,
  byDetails: 4,
  soundsBegun: 5,
  none: 6,
} as const;

/** What someone can be found by. The phone is in international form, or else plain digits. */
export type Findable = {
  displayName: string;
  relativeName?: string;
  memberNumber?: string;
  phone?: string;
};

/** In words and sounds a space stands on both sides of each; `letters` has no spaces. */
type Words = {words: string; letters: string; sounds: string};

/** The name's words, and those of the details: the relative's name and the villages. */
export type Terms = Words & {
  detailWords: string;
  /** The name and the details together, to rule most people out at one look. */
  anyText: string;
  anySound: string;
  member: string;
  phone: string;
};

const SHORTEST_NUMBER = 3;
const SHORTEST_BEGUN_SOUND = 2;

const wordsOf = memoize((text: string): Words => {
  const words = foldForSearch(text).split(' ');
  const keys = words.map(soundKey);
  const pairs = keys.slice(1).map((key, index) => joinSoundKeys(keys[index] ?? '', key));
  return {
    words: ` ${words.join(' ')} `,
    letters: words.join(''),
    sounds: ` ${keys.concat(pairs).join(' ')} `,
  };
}, REMEMBERED_NAMES);

export function termsOf(person: Findable, villages: string): Terms {
  const {displayName, relativeName = '', memberNumber, phone = ''} = person;
  const [name, relative, places] = [wordsOf(displayName), wordsOf(relativeName), wordsOf(villages)];
  const member = memberNumber ? memberNumberKey(memberNumber) : '';
  const detailWords = [relative.words, places.words].join('');
  const anyText = [name.letters, detailWords].join('');
  const anySound = [name.sounds, relative.sounds, places.sounds].join('');
  const {words, letters, sounds} = name;
  return {words, letters, sounds, detailWords, anyText, anySound, member, phone};
}

function needlesOf(word: string) {
  const key = soundKey(word);
  const sound = ` ${key || word} `;
  const soundBegun = key.length < SHORTEST_BEGUN_SOUND ? sound : ` ${key}`;
  return {word, begun: ` ${word}`, whole: ` ${word} `, sound, soundBegun};
}

function rankOfWord(needles: ReturnType<typeof needlesOf>, terms: Terms): number {
  const isInText = terms.anyText.includes(needles.word);
  if (isInText && terms.letters.includes(needles.word)) {
    if (!terms.words.includes(needles.begun)) return RANK.inside;
    return terms.words.includes(needles.whole) ? RANK.whole : RANK.begun;
  }
  const isInDetails = isInText && terms.detailWords.includes(needles.begun);
  if (!terms.anySound.includes(needles.soundBegun)) return isInDetails ? RANK.byDetails : RANK.none;
  if (terms.sounds.includes(needles.sound)) return RANK.soundsAlike;
  return isInDetails || terms.anySound.includes(needles.sound) ? RANK.byDetails : RANK.soundsBegun;
}

function identifierTest(text: string): ((card: {value: string}) => boolean) | undefined {
  const number = foldIdentifier(text);
  if (number.length < SHORTEST_NUMBER) return undefined;
  // Letters alone are more likely a name, so they must be the whole identifier.
  if (!/\d/.test(number)) return ({value}) => value === number;
  const masked = maskedAadhaar(number);
  if (number === masked) return ({value}) => maskedAadhaar(value) === masked;
  const isWholeAadhaar = /^\d{12}$/.test(number);
  return ({value}) => value.includes(number) || (isWholeAadhaar && value === masked);
}

export type Query = {
  /** Absent where the query cannot be part of an identifier. */
  matchesIdentifier?: (card: {value: string}) => boolean;
  rankOf(terms: Terms, hasIdentifier: boolean): number;
};

/** Gives nothing for a query with no letter or digit, which everyone matches. */
export function readQuery(text: string): Query | undefined {
  const folded = foldForSearch(text);
  if (!folded) return undefined;
  const words = folded.split(' ');
  // The longest word rules out the most.
  const needles = [...new Set(words)].sort((a, b) => b.length - a.length).map(needlesOf);
  const asOneWord = words.length > 1 && ` ${words.map(soundKey).reduce(joinSoundKeys)} `;
  const hasDigit = /\d/.test(folded);
  const member = memberNumberKey(text);
  const digits = phoneQueryKey(text);
  return {
    matchesIdentifier: identifierTest(text),
    rankOf(terms, hasIdentifier) {
      if (terms.member === member) return RANK.whole;
      const hasNumber =
        hasIdentifier ||
        (hasDigit && terms.member.includes(member)) ||
        (digits && terms.phone.includes(digits));
      if (hasNumber) return RANK.begun;
      // Every word must match, in any order, and the worst match decides.
      let worst: number = RANK.whole;
      for (let index = 0, next = needles[0]; next && worst < RANK.none; next = needles[++index]) {
        const rank = rankOfWord(next, terms);
        if (rank > worst) worst = rank;
      }
      const isJoined = asOneWord && worst > RANK.soundsAlike && terms.sounds.includes(asOneWord);
      return isJoined ? RANK.soundsAlike : worst;
    },
  };
}
