import {findBestLanguageTag} from 'react-native-localize';
import {
  catalogOf,
  ENGLISH,
  isLanguage,
  type Language,
  LANGUAGES,
} from '@field/core/locales/languages';
import {i18n} from '@field/core/locales/translator';
import {createSignal} from '../components/signal';
import {onForeground} from '../device/foreground';
import {setPageLanguage} from '../device/pageLanguage';
import {openStorage} from '../device/storage';

export const AS_THE_PHONE = 'phone';

export type LanguageChoice = Language | typeof AS_THE_PHONE;

const KEY = 'language';

// It belongs to the phone, and is needed before anyone has signed in.
const storage = () => openStorage('session');

export const languageChoice = createSignal<LanguageChoice>(AS_THE_PHONE);

export const currentLanguage = () => i18n.language as Language;

/** Each under its own name. */
export const languageOptions = () =>
  LANGUAGES.map(value => ({value, label: catalogOf(value).language.name}));

function applyChoice() {
  const choice = languageChoice.get();
  const language =
    choice === AS_THE_PHONE ? (findBestLanguageTag(LANGUAGES)?.languageTag ?? ENGLISH) : choice;
  if (language === i18n.language) return;
  void i18n.changeLanguage(language);
  setPageLanguage(language);
}

export async function chooseLanguage(choice: LanguageChoice) {
  languageChoice.set(choice);
  applyChoice();
  await storage().setItem(KEY, choice);
}

/** Call it once, at launch. Storage that cannot be read leaves the phone's language. */
export async function openLanguage() {
  const stored = await storage()
    .getItem(KEY)
    .catch(() => undefined);
  if (isLanguage(stored)) languageChoice.set(stored);
  applyChoice();
  onForeground(applyChoice);
}
