import {Chooser} from '../../components/dialog/Chooser';
import {useSignal} from '../../components/signal';
import {
  AS_THE_PHONE,
  chooseLanguage,
  type LanguageChoice,
  languageChoice,
  languageOptions,
} from '../../locales/languageChoice';
import {useTranslation} from '../../locales/useTranslation';

export function LanguageDialog({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <Chooser<LanguageChoice>
      title={t('language.title')}
      options={[...languageOptions(), {value: AS_THE_PHONE, label: t('language.ofPhone')}]}
      value={useSignal(languageChoice)}
      onChoose={chooseLanguage}
      onClose={onClose}
    />
  );
}
