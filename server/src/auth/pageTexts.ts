import {type Catalog, ENGLISH, isLanguage, type Language} from '@field/core/locales/languages';
import {translatorOf} from '@field/core/locales/translator';

export type PageText = keyof Catalog['signInPage'];

export const pageText = (
  key: PageText,
  values?: Record<string, number>,
  language = ENGLISH,
): string => translatorOf(language)(`signInPage.${key}`, {replace: values});

/** The first that has a catalog, in a list such as `ui_locales` or Accept-Language. */
export const languageAmong = (tags = ''): Language =>
  tags
    .split(/[\s,;]+/)
    .flatMap(tag => [tag, tag.split('-')[0]])
    .find(isLanguage) ?? ENGLISH;
