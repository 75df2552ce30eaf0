import type {Book} from '@field/core/records/book';
import type {LoanProduct} from '@field/core/lending/loanProduct';
import type {Formats} from '@field/core/values/formats';
import {byName} from '@field/core/values/order';
import {t} from '../../../locales/i18n';

/** Active ones first, each by name. */
export const productsInOrder = (book: Book) =>
  [...book.all('loanProduct')].sort((a, b) => Number(b.active) - Number(a.active) || byName(a, b));

export const productText = (product: LoanProduct, {money, number}: Formats) => ({
  summary: t('products.summary', {
    rate: number(product.annualRatePct),
    frequency: t(`words.frequency.${product.frequency}`),
  }),
  amounts: t('products.range', {min: money(product.minAmount), max: money(product.maxAmount)}),
  terms: t('products.termRange', {min: product.minTerm, max: product.maxTerm}),
});
