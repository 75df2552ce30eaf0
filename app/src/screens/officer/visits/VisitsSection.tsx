import {useState} from 'react';
import {byTime} from '@field/core/paths/tracks';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {useOlderOnRequest} from '../../../components/api/olderRecords';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStoreValue} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {VisitDialog, type VisitTarget} from './VisitDialog';
import {VisitRow} from './VisitRow';

type Props = {target: VisitTarget; shownAtFirst?: number};

/** The visits to a client or a center, latest first, and the way to record one. */
export function VisitsSection({target, shownAtFirst = 3}: Props) {
  const {t} = useTranslation();
  const {book, formats} = useWording();
  const [isRecording, setRecording] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const [entity, id] =
    'clientId' in target
      ? (['client', target.clientId] as const)
      : (['center', target.centerId] as const);
  const isOnServer = useStoreValue(({confirmedBook}) => !!confirmedBook.get(entity, id));
  const {isWhole, control} = useOlderOnRequest(isOnServer && `/reports/${entity}s/${id}/visits`);
  const visits = (
    'clientId' in target
      ? book.find('visit', 'clientId', target.clientId)
      : book.find('visit', 'centerId', target.centerId).filter(visit => !visit.clientId)
  ).sort((a, b) => byTime(b, a));
  const shown = showsAll || (isOnServer && isWhole) ? visits : visits.slice(0, shownAtFirst);
  return (
    <Section
      title={t('visits.title')}
      add={{label: t('visits.record'), onPress: () => setRecording(true)}}>
      {visits.length === 0 ? (
        <EmptyState
          icon="walk"
          title={isWhole ? t('visits.empty') : t('older.noVisits', {days: POSTING_DAYS})}
          detail={t('visits.emptyDetail')}
        />
      ) : (
        <Card divided>
          {shown.map(visit => (
            <VisitRow
              key={visit.id}
              visit={visit}
              detail={t('visits.by', {
                date: formats.date(formats.day(visit.at)),
                time: formats.time(visit.at),
                officer: recordName('officer', visit.officerId, book),
              })}
            />
          ))}
          {shown.length < visits.length && (
            <Button
              variant="link"
              label={t('visits.showAll', {count: visits.length})}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      )}
      {shown.length === visits.length && control}
      {isRecording && <VisitDialog target={target} onClose={() => setRecording(false)} />}
    </Section>
  );
}
