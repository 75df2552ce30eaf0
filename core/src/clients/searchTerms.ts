import {foldIdentifier, maskedAadhaar} from '../values/identifiers';
import {memoize} from '../values/memoize';
import {joinSoundKeys, soundKey} from '../values/nameSounds';
import {phoneQueryKey} from '../values/phones';
import {foldForSearch} from '../values/text';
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

/** In words and sounds a space stands on both sides of each. Details are the relative and villages. */
export type Terms = {
  nameWords: string;
  /** The name without its spaces, and from `detailsAt` the words of the details. */
  text: string;
  detailsAt: number;
  /** The sounds of the name, and from `detailSoundsAt` those of the details. */
  sounds: string;
  detailSoundsAt: number;
  member: string;
  phone: string;
};

const SHORTEST_NUMBER = 3;
const SHORTEST_BEGUN_SOUND = 2;
/** Enough for a branch's villages and its commonest full names. */
const REMEMBERED_TEXTS = 2000;

export const wordsOf = (text: string) => ` ${foldForSearch(text)} `;

const formsOf = memoize((text: string) => {
  const words = wordsOf(text);
  const keys = words.trim().split(' ').map(soundKey);
  const pairs = keys.slice(1).map((key, index) => joinSoundKeys(keys[index] ?? '', key));
  return {words, letters: words.replaceAll(' ', ''), sounds: ` ${keys.concat(pairs).join(' ')} `};
}, REMEMBERED_TEXTS);

export function termsOf(person: Findable, villages: string): Terms {
  const {displayName, relativeName = '', memberNumber, phone = ''} = person;
  const name = formsOf(displayName);
  const relative = formsOf(relativeName);
  const places = formsOf(villages);
  // `join` makes one flat text, where `+` would keep its parts in memory.
  return {
    nameWords: name.words,
    text: [name.letters, relative.words, places.words].join(''),
    detailsAt: name.letters.length,
    sounds: [name.sounds, relative.sounds, places.sounds].join(''),
    detailSoundsAt: name.sounds.length,
    member: memberNumber ? memberNumberKey(memberNumber) : '',
    phone,
  };
}

function needlesOf(word: string) {
  const key = soundKey(word);
  const sound = ` ${key || word} `;
  const soundBegun = key.length < SHORTEST_BEGUN_SOUND ? sound : ` ${key}`;
  return {
    word,
    begun: ` ${word}`,
    whole: ` ${word} `,
    sound,
    soundBegun,
    isNumber: /\d/.test(word),
  };
}

type Needles = ReturnType<typeof needlesOf>;

/** For a name that is known to hold the word. */
function rankInName({begun, whole}: Needles, nameWords: string): number {
  if (!nameWords.includes(begun)) return RANK.inside;
  return nameWords.includes(whole) ? RANK.whole : RANK.begun;
}

function rankOfWord(needles: Needles, terms: Terms): number {
  const wordAt = terms.text.indexOf(needles.word);
  if (wordAt >= 0 && wordAt < terms.detailsAt) return rankInName(needles, terms.nameWords);
  const byText = wordAt >= 0 && terms.text.includes(needles.begun) ? RANK.byDetails : RANK.none;
  if (needles.isNumber || !terms.sounds.includes(needles.soundBegun)) return byText;
  const soundAt = terms.sounds.indexOf(needles.sound);
  if (soundAt < 0) return Math.min(byText, RANK.soundsBegun);
  return soundAt < terms.detailSoundsAt ? RANK.soundsAlike : RANK.byDetails;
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
  /** Present where the name's words alone decide. */
  rankOfName?(nameWords: string): number;
};

/** One letter says too little of how a name sounds, or of which village is meant. */
function queryOfLetter(letter: string): Query {
  const needles = needlesOf(letter);
  const rankOfName = (nameWords: string) =>
    nameWords.includes(letter) ? rankInName(needles, nameWords) : RANK.none;
  return {rankOfName, rankOf: terms => rankOfName(terms.nameWords)};
}

/** Gives nothing for a query with no letter or digit, which everyone matches. */
export function readQuery(text: string): Query | undefined {
  const folded = foldForSearch(text);
  if (!folded) return undefined;
  const hasDigit = /\d/.test(folded);
  if (folded.length === 1 && !hasDigit) return queryOfLetter(folded);
  const words = folded.split(' ');
  // The longest word rules out the most.
  const needles = [...new Set(words)].sort((a, b) => b.length - a.length).map(needlesOf);
  const asOneWord = words.length > 1 && ` ${words.map(soundKey).reduce(joinSoundKeys)} `;
  const member = memberNumberKey(text);
  const digits = phoneQueryKey(text);
  return {
    matchesIdentifier: identifierTest(text),
    rankOf(terms, hasIdentifier) {
      if (terms.member === member) return RANK.whole;
      const hasNumber =
        hasIdentifier ||
        (hasDigit && terms.member && terms.member.includes(member)) ||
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
