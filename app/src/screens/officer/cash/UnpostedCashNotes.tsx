import type {Client} from '@field/core/clients/client';
import {cashOf, totalCashOf} from '@field/core/collections/rowCash';
import {leftOutCash} from '@field/offline/lending/leftOutCash';
import {useBook, usePendingChanges, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/** Tells of what a client has paid that her balances do not count yet. */
export function UnpostedCashNotes({client: {id, cashInReview}}: {client: Client}) {
  const {t} = useTranslation();
  const [{money, date}, store] = [useFormats(), useStore()];
  const notes = useBook(() => leftOutCash(store), [usePendingChanges()])
    .filter(paid => paid.clientId === id && cashOf(paid) > 0)
    .map(paid => t('stuck.leftOut.cash', {cash: money(cashOf(paid)), date: date(paid.date)}));
  if (cashInReview) notes.push(t('payment.inReview', {amount: money(totalCashOf(cashInReview))}));
  return (
    notes.length > 0 && (
      <Text variant="detail" tone="warning">
        {notes.join('\n')}
      </Text>
    )
  );
}
