import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyChange} from '@field/core/changes/apply';
import {Book} from '@field/core/changes/book';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {revision} from '@field/offline/store/edits';
import {subjectOf} from '@field/offline/store/prepare';
import {contextOn} from '@field/offline/store/replay';
import type {Store} from '@field/offline/store/store';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {ReasonDialog} from '../../../components/form/FormDialog';
import {Column} from '../../../components/layout';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {Text} from '../../../components/Text';
import {cashIn, describe, rowsIn} from '../../officer/sync/describe';
import {DifferingRows} from '../../officer/sync/DifferingRows';
import {HeldWork} from './HeldWork';

/**
 * The record may not exist yet, so the first change is tried on a layer that is thrown away. Its
 * client may be held too, as when a photo follows her onboarding.
 */
function nameOfSubject({work: [first] = [], at}: ReviewItem, {book, owner}: Store) {
  if (!first) return undefined;
  const context = contextOn(new Book(book), owner, at);
  const heldClient = book
    .find('reviewItem', 'status', 'open')
    .flatMap(({work = []}) => work)
    .find(({op, recordId}) => op === 'create' && recordId === first.payload?.clientId);
  if (heldClient) applyChange(heldClient, context);
  const step = applyChange(first, context);
  return step && subjectOf(step, context.book).name;
}

export function ReviewCard({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const [store, today, {book, formats}] = [useStore(), useToday(), useWording()];
  const [deciding, setDeciding] = useState<'applied' | 'dismissed'>();
  const {id, kind, officerId, at, work = []} = item;
  const row = work[0]?.entity === 'collectionEntry' ? rowsIn(work)[0] : undefined;
  const held = describe(work, nameOfSubject(item, store), formats);
  const title = row
    ? t('reviews.cash', {
        cash: formats.money(cashIn(work)),
        name: recordName('client', row.clientId, book),
      })
    : held.title;

  return (
    <Card>
      <Column gap="sm">
        <Column gap="none">
          <Text variant="strong">{title}</Text>
          {work[0]?.entity === 'collectionSheet' && <Text>{held.detail}</Text>}
          <Text variant="detail">
            {t('reviews.from', {
              name: recordName('officer', officerId, book),
              when: whenText(at, today, formats),
            })}
          </Text>
        </Column>
        <Text>{t(`reviews.kind.${kind}`)}</Text>
        {!row && work.map(change => <HeldWork key={change.id} change={change} />)}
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
        <Button
          grow
          tone="success"
          label={t('reviews.apply')}
          onPress={() => setDeciding('applied')}
        />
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
