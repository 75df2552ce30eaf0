import './pluralRules';
import type {Branch} from '@field/core/branch/branch';
import {i18n} from '@field/core/locales/translator';
import {formatsFor} from '@field/core/values/formats';

/** For plain functions. Components take theirs from `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');

/** `{{count, number}}` then follows the branch's country, as amounts do, and not the language. */
export function groupNumbersAs(branch: Branch): void {
  const {amount, number} = formatsFor(branch, t);
  i18n.services.formatter?.add(
    'number',
    (value: number, _language, options: Intl.NumberFormatOptions) =>
      options.minimumFractionDigits ? amount(value) : number(value),
  );
}
