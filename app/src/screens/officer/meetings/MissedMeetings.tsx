import {sheetKey} from '@field/core/collections/collectionSheet';
import {missedMeetings} from '@field/core/collections/pastMeetings';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {sheetDrafts} from '@field/offline/lending/sheets';
import {useHistoryFrom} from '../../../components/api/olderRecords';
import {Card} from '../../../components/Card';
import {useBook, useLocalTable, useRecord} from '../../../components/context/storeHooks';
import {useIsAdmin, useToday} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {dotted} from '../centers/meetingText';
import {keyOfEntry, MeetingRow} from './MeetingRow';
import {useOlderSheets} from './useOlderSheets';

/** Of one center or of all. A meeting whose sheet is open on this phone has a notice of its own. */
export function useMissedMeetings(centerId?: string, sheetsFrom?: string) {
  const historyFrom = useHistoryFrom();
  const from = sheetsFrom ?? historyFrom;
  const [today, drafts] = [useToday(), useLocalTable(sheetDrafts)];
  const missed = useBook(
    book => {
      const centers = book.all('center').filter(({id}) => !centerId || id === centerId);
      return missedMeetings(book, centers, today, from);
    },
    [centerId, today, from],
  );
  const begun = new Set(drafts.map(draft => draft.id));
  return missed.filter(({center, date}) => !begun.has(sheetKey(center.id, date)));
}

export function MissedMeetingsNotice({centerId}: {centerId?: string}) {
  const {t} = useTranslation();
  const stack = useStack();
  const count = useMissedMeetings(centerId).length;
  return (
    count > 0 && (
      <Notice
        icon="calendar-alert"
        title={t('meetings.missed.count', {count})}
        detail={t('meetings.missed.detail')}
        action={{
          label: t('meetings.missed.see'),
          spokenLabel: t('meetings.missed.seeSpoken'),
          onPress: () => stack.navigate('MissedMeetings', {centerId}),
        }}
      />
    )
  );
}

type Missed = ReturnType<typeof missedMeetings>[number];

function MissedCard(missed: Missed) {
  const {name, officerId} = missed.center;
  const officer = useRecord('officer', useIsAdmin() ? officerId : undefined);
  return (
    <Card dense>
      <MeetingRow {...missed} place={dotted(name, officer?.name)} />
    </Card>
  );
}

const renderMissed = (missed: Missed) => <MissedCard {...missed} />;
const keyOfMissed = (missed: Missed) => `${missed.center.id} ${keyOfEntry(missed)}`;

export function MissedMeetingsScreen({route: {params}}: ScreenProps<'MissedMeetings'>) {
  const {t} = useTranslation();
  const {from, footer} = useOlderSheets(params?.centerId);
  const missed = useMissedMeetings(params?.centerId, from);
  return (
    <Screen title={t('meetings.missed.title')} scroll={false}>
      <List
        items={missed}
        keyOf={keyOfMissed}
        renderItem={renderMissed}
        footer={footer}
        header={
          missed.length > 0 ? (
            <Text variant="detail">{t('meetings.missed.advice')}</Text>
          ) : undefined
        }
        empty={
          <EmptyRecords
            icon="calendar-check"
            title={t('meetings.missed.none')}
            detail={
              from ? t('older.noneMissed', {days: POSTING_DAYS}) : t('meetings.missed.noneDetail')
            }
          />
        }
      />
    </Screen>
  );
}
