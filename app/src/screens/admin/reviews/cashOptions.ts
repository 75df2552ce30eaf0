import type {Context} from '@field/core/records/entity';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {figuresOf, seenFieldsOf} from '@field/core/review/cashDecision';
import {tryHeldCash} from '@field/core/review/heldCash';
import type {Payer} from '@field/core/collections/rowCash';
import type {Formats} from '@field/core/values/formats';
import {t} from '../../../locales/i18n';
import {problemText} from '../../../locales/problemText';
import type {Choice} from './DecisionDialog';

type Meaning = 'dismiss' | 'apply' | 'keep' | 'replace' | 'countBoth';

/** Each way to decide held cash, with what it leaves or why it would be refused. */
export function cashOptionsOf(item: ReviewItem, payer: Payer, context: Context, {money}: Formats) {
  function option(meaning: Meaning, choice: Choice) {
    const {posted, owed, saved, problem} =
      choice.status === 'applied'
        ? tryHeldCash({...item, countBoth: meaning === 'countBoth'}, payer, context)
        : {...figuresOf(context.book, payer), problem: undefined};
    const [title, detail] = problem
      ? [t('cash.impossible', {choice: choice.label}), problemText(problem)]
      : [
          t(`cash.choice.${meaning}`, {posted: money(posted)}),
          t('cash.leaves', {owed: money(owed), saved: money(saved)}),
        ];
    return {title, detail, problem, choice: {...choice, outcome: `${title}\n${detail}`}};
  }

  const dismiss = {label: t('reviews.dismiss'), status: 'dismissed'} as const;
  const apply = {label: t('reviews.apply'), status: 'applied'} as const;
  if (item.kind !== 'differingRow') return [option('dismiss', dismiss), option('apply', apply)];
  const fields = seenFieldsOf(context.book, payer);
  return [
    option('keep', {...dismiss, fields}),
    option('replace', {...apply, fields}),
    option('countBoth', {
      ...apply,
      label: t('cash.countBoth'),
      fields: {...fields, countBoth: true},
    }),
  ];
}
