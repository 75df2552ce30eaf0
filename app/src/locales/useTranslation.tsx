import {createContext, type ReactNode, useContext, useEffect, useMemo, useState} from 'react';
import {I18nextProvider, useTranslation as useSubscription} from 'react-i18next';
import {i18n, translatorOf} from '@field/core/locales/translator';
import {t as plainT} from './i18n';
import {currentLanguage, openLanguage} from './languageChoice';

const Translation = createContext({t: plainT});

/** react-i18next's hook copies the whole instance for each caller, so it is called once, here. */
function Subscribed({children}: {children: ReactNode}) {
  useSubscription();
  const t = translatorOf(currentLanguage());
  return <Translation value={useMemo(() => ({t}), [t])}>{children}</Translation>;
}

export function TranslationProvider({children}: {children: ReactNode}) {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => void openLanguage().then(() => setOpen(true)), []);
  return (
    <I18nextProvider i18n={i18n}>{isOpen && <Subscribed>{children}</Subscribed>}</I18nextProvider>
  );
}

/** `t` is another function in each language, so list it wherever text is memoized. */
export const useTranslation = () => useContext(Translation);
