import {useState} from 'react';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {ReasonDialog} from '../../../components/form/FormDialog';
import {Column} from '../../../components/layout';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {bookBefore, describeHeld} from '../../officer/sync/describeHeld';
import {DifferingRows} from '../../officer/sync/DifferingRows';
import {adviceOn} from './adviceOn';
import {HeldWork} from './HeldWork';

export function ReviewCard({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const [store, today, {book, formats}] = [useStore(), useToday(), useWording()];
  const [deciding, setDeciding] = useState<'applied' | 'dismissed'>();
  const {id, kind, officerId, at, work = []} = item;
  const {title, detail, row} = describeHeld(item, store, formats);
  const before = bookBefore(item, store);
  const stack = useStack();
  const advice = useBook(now => adviceOn(item, now), [item]);
  const clientId = advice?.clientId;
  const isUnknown = kind === 'staleRow' && !book.get('client', row?.clientId);

  return (
    <Card>
      <Column gap="sm">
        <Column gap="none">
          <Text variant="strong">{title}</Text>
          {!!detail && <Text>{detail}</Text>}
          <Text variant="detail">
            {t('reviews.from', {
              name: recordName('officer', officerId, book),
              when: whenText(at, today, formats),
            })}
          </Text>
        </Column>
        <Text>{t(`reviews.kind.${isUnknown ? 'unknownClient' : kind}`)}</Text>
        {advice && <Text tone="warning">{advice.text}</Text>}
        {!row && work.map(change => <HeldWork key={change.id} change={change} book={before} />)}
        {row && kind === 'differingRow' && (
          <DifferingRows
            rows={[row]}
            postedSheetId={row.sheetId}
            titles={[t('reviews.held'), t('reviews.posted')]}
          />
        )}
      </Column>
      <ButtonRow>
        <Button
          grow
          variant="outline"
          tone="danger"
          label={t('reviews.dismiss')}
          onPress={() => setDeciding('dismissed')}
        />
        {clientId !== undefined && (
          <Button
            grow
            label={t('reviews.openClient')}
            onPress={() => stack.navigate('Client', {clientId})}
          />
        )}
        {(!advice || advice.canApply) && (
          <Button
            grow
            tone="success"
            label={t('reviews.apply')}
            onPress={() => setDeciding('applied')}
          />
        )}
      </ButtonRow>
      {deciding && (
        <ReasonDialog
          title={t(`reviews.${deciding}`)}
          detail={title}
          confirmLabel={t(deciding === 'applied' ? 'reviews.apply' : 'reviews.dismiss')}
          tone={deciding === 'applied' ? 'success' : 'danger'}
          onSave={reason => store.save([revision('reviewItem', id, {status: deciding, reason})])}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </Card>
  );
}
