import {useState} from 'react';
import {centersOf, handoverClashes} from '@field/core/centers/assignment';
import type {OfficerSummary} from '@field/core/protocol/signIn';
import {revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Chooser} from '../../../components/dialog/Chooser';
import {confirm} from '../../../components/dialog/confirm';
import {Notice} from '../../../components/Notice';
import {recordName} from '../../../components/records/fieldText';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {toast} from '../../../components/toast/toast';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {scheduleText} from '../../officer/centers/meetingText';
import {useOfficerOptions} from '../../officer/centers/useOfficerOptions';
import {LeftOutNotices} from '../../officer/sync/LeftOutNotices';
import {useVerdictToast} from '../../officer/sync/useVerdictToast';

export function OfficerCenters({id, name: from, active}: OfficerSummary) {
  const {t} = useTranslation();
  const [store, stack, formats] = [useStore(), useStack(), useFormats()];
  const centers = useBook(book => centersOf(book, id), [id]);
  const colleagues = useOfficerOptions().filter(({value}) => value !== id);
  const [isChoosing, setChoosing] = useState(false);
  const reportVerdict = useVerdictToast();

  async function handOver(officerId: string) {
    const to = recordName('officer', officerId, store.book);
    const clashes = handoverClashes(store.book, id, officerId).map(([first, second]) =>
      t('officers.handOver.clash', {to, first: first.name, second: second.name}),
    );
    const agreed = await confirm({
      title: t('officers.handOver.question', {count: centers.length, to}),
      detail: [t('officers.handOver.detail', {from}), ...clashes].join('\n\n'),
      confirmLabel: t('officers.handOver.confirm'),
      tone: clashes.length > 0 ? 'warning' : 'primary',
    });
    if (!agreed) return;
    const edits = centers.map(center => revision('center', center.id, {officerId}));
    if (!isSaved(await store.save(edits))) return;
    reportVerdict({
      done: t('officers.handOver.done', {to}),
      unsent: t('stuck.handOver.unsent', {to}),
      refused: t('stuck.handOver.refused'),
    });
  }

  return (
    <Section title={t('centers.title')}>
      <LeftOutNotices about={id} entities={['center']} />
      {!active && centers.some(center => !center.closed) && (
        <Notice title={t('officers.stranded')} />
      )}
      {centers.length === 0 ? (
        <Card>
          <Text tone="neutral">{t('centers.count', {count: 0})}</Text>
        </Card>
      ) : (
        <>
          <Card divided>
            {centers.map(center => (
              <ListRow
                key={center.id}
                title={center.name}
                detail={center.closed ? t('words.status.closed') : scheduleText(center, formats)}
                onPress={() => stack.navigate('Center', {centerId: center.id})}>
                <SyncBadge id={center.id} />
              </ListRow>
            ))}
          </Card>
          <Button
            icon="account-switch"
            label={t('officers.handOver.label')}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {isChoosing && (
        <Chooser
          title={t('officers.handOver.to')}
          options={colleagues}
          emptyText={t('officers.handOver.nobody')}
          // The list closes first, so that the question does not stand on top of it.
          onChoose={officerId => void handOver(officerId).catch(toast.error)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
