import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import type {CollectionSheet} from '@field/core/collections/collectionSheet';
import {isReversed} from '@field/core/lending/ledger';
import {cashOf, lacksRowsOf, sumCash, totalCashOf} from '@field/core/collections/rowCash';
import {cashInHand, groupRows, totalsOf} from '@field/core/collections/sheet';
import {dayOf, partsOf} from '@field/core/values/dates';
import {sumAmounts} from '@field/core/values/money';
import {submissionOf} from '@field/offline/lending/sheets';
import {useOlderRecords} from '../../../components/api/olderRecords';
import {ReadState} from '../../../components/api/ReadState';
import {Card} from '../../../components/Card';
import {
  usePendingChanges,
  useBook,
  useStore,
  useStoreValue,
} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {StatusPill} from '../../../components/Pill';
import {distinctName} from '../../../components/records/clientName';
import {recordName} from '../../../components/records/fieldText';
import {IconLine} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE} from '../../../components/theme';
import {Touchable} from '../../../components/Touchable';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {ColumnHeads, columnStyles, GroupCard, RowLayout, useBareAmount} from './sheetParts';
import {SheetAmendments} from './SheetAmendments';
import {SheetRecap} from './SheetRecap';

/** `ownRows` are this phone's, which a duplicate sheet keeps on screen where they differ. */
type RowsProps = {entries: CollectionEntry[]; ownRows?: Partial<CollectionEntry>[]};

const useDismissals = (entries: CollectionEntry[]) =>
  useBook(
    book =>
      book
        .find('reviewItem', 'status', 'dismissed')
        .filter(item => entries.some(({id}) => id === item.entryId)),
    [entries],
  );

/** They open the row's receipt. */
function PostedAmounts({row, name}: {row: CollectionEntry; name: string}) {
  const {t} = useTranslation();
  const [stack, bare] = [useStack(), useBareAmount()];
  const [collected, savings] = [bare(row.collectedAmount), bare(row.savingsAmount)];
  const spokenName = useStoreValue(({book}) => distinctName(row.clientId, book)) ?? name;
  const amounts = (
    <Row gap="sm">
      <Text maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={columnStyles.collected}>
        {row.loanAccountId && collected}
      </Text>
      <Text maxFontSizeMultiplier={NARROW_TEXT_SCALE} style={columnStyles.savings}>
        {row.savingsAccountId && savings}
      </Text>
    </Row>
  );
  if (cashOf(row) === 0) return amounts;
  return (
    <Touchable
      aria-label={t('receipt.ofRow', {name: spokenName, collected, savings})}
      onPress={() => stack.navigate('Receipt', {id: row.id})}>
      {amounts}
      <Text
        variant="caption"
        tone="primary"
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        style={columnStyles.savings}>
        {t('receipt.title')}
      </Text>
    </Touchable>
  );
}

function PostedRows({entries, ownRows = []}: RowsProps) {
  const {t} = useTranslation();
  const [{money}, bare] = [useFormats(), useBareAmount()];
  const groups = useBook(book => groupRows(book, entries), [entries]);
  const dismissals = useDismissals(entries);

  /** This phone's cash for a client, where it differs. It goes under the client's last row. */
  function ownCashUnder(row: CollectionEntry) {
    const isOfClient = ({clientId}: Partial<CollectionEntry>) => clientId === row.clientId;
    const [own, posted] = [
      ownRows.filter(isOfClient) as CollectionEntry[],
      entries.filter(isOfClient),
    ];
    const differs = own.length > 0 && totalCashOf(own) !== totalCashOf(posted);
    return differs && row === posted.at(-1) ? sumCash(own) : undefined;
  }

  function postedRow(
    row: CollectionEntry,
    name: string = t('collections.formerClient'),
    relativeName?: string,
  ) {
    const own = ownCashUnder(row);
    const dismissal = dismissals.find(({entryId}) => entryId === row.id);
    const notes = [
      own &&
        t('collections.row.mine', {
          collected: bare(own.collectedAmount),
          savings: bare(own.savingsAmount),
        }),
      dismissal &&
        t('collections.row.unposted', {
          amount: bare(dismissal.heldAmount ?? 0),
          reason: dismissal.reason ?? '',
        }),
    ].filter(Boolean);
    return (
      <RowLayout
        key={row.id}
        name={name}
        relativeName={relativeName}
        asked={row}
        figures={row}
        attendance={
          <Row
            accessible
            role="img"
            aria-label={t(row.attended ? 'collections.present' : 'collections.absent')}>
            <Icon
              name={row.attended ? 'check' : 'close'}
              tone={row.attended ? 'success' : 'neutral'}
            />
          </Row>
        }
        amounts={<PostedAmounts row={row} name={name} />}
        notes={
          notes.length > 0 && (
            <Text variant="detail" tone="warning">
              {notes.join('\n')}
            </Text>
          )
        }
      />
    );
  }

  return (
    <>
      {groups.map(({id, name, rows}) => (
        <GroupCard
          key={id}
          name={name}
          total={money(cashInHand(totalsOf(rows.map(({row}) => row))))}>
          {rows.map(each => postedRow(each.row, each.name, each.relativeName))}
        </GroupCard>
      ))}
    </>
  );
}

export function SubmittedSheet({title, sheet}: {title: string; sheet: CollectionSheet}) {
  const {t} = useTranslation();
  const [formats, {timeZone}, stack] = [useFormats(), useBranch(), useStack()];
  const store = useStore();
  const isOlder = useBook(
    () => sheet.status === 'synced' && lacksRowsOf(store.confirmedBook, sheet.id),
    [sheet],
  );
  const older = useOlderRecords(isOlder && `/reports/sheets/${sheet.id}/entries`);
  const entries = useBook(book => book.find('collectionEntry', 'sheetId', sheet.id), [sheet.id]);
  const pendingChanges = usePendingChanges();
  const {trouble, rows} =
    useBook(book => submissionOf({pendingChanges, book}, sheet), [pendingChanges, sheet]) ?? {};
  const unposted = sumAmounts(useDismissals(entries).map(item => item.heldAmount ?? 0));
  const isCorrected = useBook(book => entries.some(row => isReversed(book, row)), [entries]);
  const submitter = useBook(book => recordName('officer', sheet.officerId, book), [sheet]);
  const {submittedAt = 0} = sheet;
  const isThisYear = partsOf(sheet.meetingDate).year === partsOf(useToday()).year;
  const postedRows = <PostedRows entries={entries} ownRows={rows} />;
  return (
    <Screen title={title}>
      {trouble && (
        <Notice
          tone={trouble === 'review' ? 'warning' : 'danger'}
          title={t(`collections.attention.${trouble}`)}
          action={{label: t('common.open'), onPress: () => stack.navigate('Sync')}}
        />
      )}
      <Card>
        <Row spread>
          <Text variant="heading">
            {(isThisYear ? formats.longDate : formats.date)(sheet.meetingDate)}
          </Text>
          <StatusPill status={trouble ?? sheet.status} />
        </Row>
        <Text variant="detail">
          {t('collections.readOnly', {
            date: formats.shortDate(dayOf(submittedAt, timeZone)),
            time: formats.time(submittedAt),
          })}
        </Text>
        <IconLine icon="account" text={t('cash.submittedBy', {name: submitter})} />
        <SheetRecap totals={sheet} />
      </Card>
      {unposted > 0 && (
        <Notice title={t('collections.unposted', {cash: formats.money(unposted)})} />
      )}
      {isCorrected && (
        <Notice
          tone="primary"
          title={t('collections.corrected.title')}
          detail={t('collections.corrected.detail')}
        />
      )}
      {sheet.amendments && <SheetAmendments amendments={sheet.amendments} />}
      <ColumnHeads date={sheet.meetingDate} />
      {isOlder ? <ReadState read={older}>{() => postedRows}</ReadState> : postedRows}
    </Screen>
  );
}
