import {useState} from 'react';
import type {Client} from '@field/core/clients/client';
import {payableAccountsOf} from '@field/offline/cash/payments';
import {Button} from '../../../components/Button';
import {useBook} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {useTranslation} from '../../../locales/useTranslation';
import {PaymentDialog} from './PaymentDialog';

/** Shows only for a client who has an account to pay into. */
export function PaymentButton({client}: {client: Client}) {
  const {t} = useTranslation();
  const today = useToday();
  const [isPaying, setPaying] = useState(false);
  const {loans, savings} = useBook(
    book => payableAccountsOf(book, client.id, today),
    [client.id, today],
  );
  return (
    <>
      {(loans.length > 0 || savings) && (
        <Button
          variant="link"
          tone="success"
          icon="cash-plus"
          label={t('payment.take')}
          onPress={() => setPaying(true)}
        />
      )}
      {isPaying && <PaymentDialog client={client} onClose={() => setPaying(false)} />}
    </>
  );
}
