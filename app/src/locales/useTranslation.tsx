import {createContext, type ReactNode, useContext, useMemo} from 'react';
import {useTranslation as useSubscription} from 'react-i18next';
import {t as fixedT} from './i18n';

const Translation = createContext({t: fixedT});

/** react-i18next's hook copies the whole instance for each caller, so it is called once, here. */
export function TranslationProvider({children}: {children: ReactNode}) {
  const {t} = useSubscription();
  return <Translation value={useMemo(() => ({t}), [t])}>{children}</Translation>;
}

export const useTranslation = () => useContext(Translation);
