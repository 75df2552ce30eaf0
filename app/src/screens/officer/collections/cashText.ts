import type {Cash} from '@field/core/collections/rowCash';
import type {Formats} from '@field/core/values/formats';
import {t} from '../../../locales/i18n';

const amountsOf = ({collectedAmount, savingsAmount}: Cash, {money}: Formats) => ({
  collected: money(collectedAmount),
  savings: money(savingsAmount),
});

/** Both amounts, a line each, to stand beside other cash. */
export const cashLines = (cash: Cash, formats: Formats) =>
  t('cash.split', amountsOf(cash, formats));

/** For a sentence, which leaves out an amount of 0. */
export function cashPhrase(cash: Cash, formats: Formats): string {
  const amounts = amountsOf(cash, formats);
  if (cash.collectedAmount === 0)
    return cash.savingsAmount === 0 ? t('cash.none') : t('cash.saved', amounts);
  return t(cash.savingsAmount === 0 ? 'cash.repaid' : 'cash.both', amounts);
}
