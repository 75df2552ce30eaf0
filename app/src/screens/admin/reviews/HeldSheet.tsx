import {useState} from 'react';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {destinationsOf, type Preview} from '@field/core/review/preview';
import {bookWithHeldRecords} from '@field/offline/review/preview';
import {Button} from '../../../components/Button';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {cashIn, payerOf, rowsIn} from '../../officer/sync/describe';

const DESTINATIONS = ['loans', 'savings', 'alreadyPosted', 'review'] as const;

/** Where a held sheet's cash would go, and on request what each client paid. */
export function HeldSheet({item, preview}: {item: ReviewItem; preview: Preview}) {
  const {t} = useTranslation();
  const [store, {money}] = [useStore(), useFormats()];
  const [isExpanded, setExpanded] = useState(false);
  const {work = []} = item;
  const amounts = destinationsOf(item, preview);
  const places = preview.refused ? [] : DESTINATIONS.filter(place => amounts[place] > 0);
  const payers = [...new Map(rowsIn(work).map(row => [row.clientId, row])).values()];
  const paidBy = (clientId: string) =>
    cashIn(work.filter(({payload}) => payload?.clientId === clientId));
  return (
    <Column gap="xs">
      {places.length > 0 && <Text variant="strong">{t('reviews.held')}</Text>}
      {places.map(place => (
        <FigureLine key={place} label={t(`reviews.sheet.${place}`)} value={money(amounts[place])} />
      ))}
      <Row>
        <Button
          variant="link"
          label={t(`reviews.sheet.${isExpanded ? 'hide' : 'show'}`, {count: payers.length})}
          onPress={() => setExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded &&
        payers.map(row => (
          <FigureLine
            key={row.clientId}
            label={payerOf(row, bookWithHeldRecords(store))}
            value={money(paidBy(row.clientId))}
          />
        ))}
    </Column>
  );
}
