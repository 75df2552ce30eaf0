import {settingsOf} from '@field/core/branch/branchSettings';
import {isLanguage} from '@field/core/locales/languages';
import {translatorOf} from '@field/core/locales/translator';
import {type Formats, formatsFor} from '@field/core/values/formats';
import {useBook} from '../context/storeHooks';
import {useBranch, useFormats} from '../context/workspace';

/** For what a client is handed: in the branch's language, or else in the officer's. */
export function useClientFormats(): Formats {
  const [branch, own] = [useBranch(), useFormats()];
  const {receiptLanguage} = useBook(settingsOf, []);
  return isLanguage(receiptLanguage) ? formatsFor(branch, translatorOf(receiptLanguage)) : own;
}
