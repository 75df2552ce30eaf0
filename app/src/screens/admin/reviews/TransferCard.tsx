import type {Client} from '@field/core/clients/client';
import {holderOf, type TransferRequest} from '@field/core/clients/transferRequest';
import {owedBy} from '@field/core/lending/dues';
import {revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useBook, useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Column} from '../../../components/layout';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {entityLabel, fieldText, recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useVerdictToast} from '../../officer/sync/useVerdictToast';

/** An officer's request for a client, beside the client who holds that number. */
export function TransferCard({request}: {request: TransferRequest}) {
  const {t} = useTranslation();
  const [store, stack, today, wording] = [useStore(), useStack(), useToday(), useWording()];
  const reportVerdict = useVerdictToast();
  const {book, formats} = wording;
  const {id, name, centerId} = request;
  const holder = useBook(() => holderOf(store.book, request), [request]);
  const center = recordName('center', centerId, book);
  const card = {
    type: request.label ?? fieldText('identifier', 'type', request.type, wording),
    number: fieldText('identifier', 'value', request.value, wording),
  };
  const from = t('reviews.from', {
    name: recordName('officer', request.officerId, book),
    when: whenText(request.at, today, formats),
  });

  async function grant(client: Client) {
    const isSure = await confirm({
      title: t('transfers.review.grantQuestion', {name: client.displayName, center}),
      detail: t('transfers.review.grantDetail', {owed: formats.money(owedBy(book, client.id))}),
      confirmLabel: t('transfers.review.grant'),
    });
    const edits = [
      revision('client', client.id, {centerId}),
      revision('transferRequest', id, {status: 'granted'}),
    ];
    if (isSure && isSaved(await store.save(edits)))
      reportVerdict({done: t('transfers.granted.title')});
  }

  async function decline() {
    const isSure = await confirm({
      title: t('transfers.review.declineQuestion'),
      detail: t('transfers.review.declineDetail'),
      confirmLabel: t('transfers.review.decline'),
      tone: 'danger',
    });
    const edits = [revision('transferRequest', id, {status: 'declined'})];
    if (isSure && isSaved(await store.save(edits)))
      reportVerdict({done: t('transfers.declined.title')});
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{t('transfers.review.title', {name})}</Text>
        <IconLine icon="account" text={from} />
      </Column>
      <Text>{t('transfers.review.why', card)}</Text>
      {holder ? (
        <>
          <FieldComparison
            titles={[t('transfers.review.registered'), t('transfers.review.asked')]}
            differences={[
              {
                field: 'client',
                label: entityLabel('client'),
                left: `${holder.displayName}\n${recordName('center', holder.centerId, book)}`,
                right: `${name}\n${center}`,
              },
            ]}
          />
          <Button
            variant="link"
            label={t('reviews.openClient')}
            onPress={() => stack.navigate('Client', {clientId: holder.id})}
          />
        </>
      ) : (
        <Text tone="warning">{t('transfers.review.noHolder')}</Text>
      )}
      <ButtonRow>
        <Button
          grow
          variant="outline"
          tone="danger"
          label={t('transfers.review.decline')}
          onPress={decline}
        />
        {holder && (
          <Button
            grow
            tone="success"
            label={t('transfers.review.grant')}
            onPress={() => grant(holder)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
