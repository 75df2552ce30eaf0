import {useState} from 'react';
import {z} from 'zod';
import {checkMeetingDate} from '@field/core/collections/collectionSheet';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {sheetDrafts, submissionOf} from '@field/offline/lending/sheets';
import {Card} from '../../../components/Card';
import {ChipRow} from '../../../components/Chip';
import {
  useBook,
  useRecord,
  useLocalTable,
  useStoreValue,
} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import type {Option} from '../../../components/dialog/Chooser';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {FilterChip} from '../../../components/FilterChip';
import {SelectField} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {IconButton} from '../../../components/IconButton';
import {List} from '../../../components/List';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {optionsOf} from '../clientForms/optionsOf';
import {useOlderSheets} from '../meetings/useOlderSheets';
import {useLeftOutSheets} from '../sync/useLeftOut';
import {keyOfListed, type ListedSheet, listSheets, unstartedMeetings} from './sheetList';
import {useUnpostedCash} from './useUnpostedCash';

function SheetCard({sheet}: {sheet: ListedSheet}) {
  const {t} = useTranslation();
  const [{money, date}, stack, today] = [useFormats(), useStack(), useToday()];
  const {centerId, meetingDate, centerName = t('collections.formerCenter')} = sheet;
  const center = useRecord('center', centerId)?.name ?? centerName;
  const trouble = useStoreValue(store => submissionOf(store, sheet)?.trouble);
  return (
    <Card dense>
      <ListRow
        title={t('collections.sheetTitle', {
          center,
          date: meetingDate === today ? t('common.today') : date(meetingDate),
        })}
        detail={t('collections.progress', {
          collected: money(sheet.collectedTotal),
          due: money(sheet.dueTotal),
        })}
        trailing={<StatusPill status={trouble ?? sheet.status} />}
        onPress={() => stack.navigate('Sheet', {centerId, date: meetingDate})}
      />
    </Card>
  );
}

const cardOf = (sheet: ListedSheet) => <SheetCard sheet={sheet} />;

type NewSheetProps = {centers: Option[]; centerId?: string; onClose(): void};

/** For a meeting that was held on another day than planned, or was not written down in time. */
function NewSheetDialog({centers, centerId = '', onClose}: NewSheetProps) {
  const {t} = useTranslation();
  const [branch, today, stack] = [useBranch(), useToday(), useStack()];
  return (
    <FormDialog
      title={t('collections.newSheet')}
      confirmLabel={t('collections.openSheet')}
      schema={z.object({centerId: z.string().min(1), meetingDate: typedDate(branch)})}
      defaults={{centerId, meetingDate: toTypedDate(today, branch.country)}}
      onClose={onClose}
      onSave={async chosen => {
        const problem = checkMeetingDate(chosen.meetingDate, today);
        if (problem) return {ok: false, problems: [problem]};
        stack.navigate('Sheet', {centerId: chosen.centerId, date: chosen.meetingDate});
        return {ok: true};
      }}>
      <SelectField
        name="centerId"
        label={t('collections.center')}
        icon="home-group"
        options={centers}
        required
      />
      <DateField name="meetingDate" label={t('collections.date')} required />
    </FormDialog>
  );
}

export function SheetsScreen() {
  const {t} = useTranslation();
  const [branch, today, drafts] = [useBranch(), useToday(), useLocalTable(sheetDrafts)];
  const [centerId, setCenterId] = useState<string>();
  const [isAdding, setAdding] = useState(false);
  const [leftOut, unsubmitted] = [useLeftOutSheets(), useUnpostedCash()];
  const sheets = useBook(
    book => listSheets(book, drafts, leftOut, {today, unsubmitted}, branch),
    [drafts, leftOut, today, unsubmitted, branch],
  );
  const centers = useBook(book => optionsOf(book.all('center')), []);
  const chosenId = centers.length === 1 ? centers[0]?.value : centerId;
  const older = useOlderSheets(chosenId);
  return (
    <Screen
      title={t('collections.title')}
      scroll={false}
      actions={
        <IconButton icon="plus" label={t('collections.newSheet')} onPress={() => setAdding(true)} />
      }
      toolbar={
        centers.length > 1 && (
          <ChipRow>
            <FilterChip
              label={t('collections.center')}
              options={centers}
              value={centerId}
              onChange={setCenterId}
            />
          </ChipRow>
        )
      }>
      <List
        items={centerId ? sheets.filter(sheet => sheet.centerId === centerId) : sheets}
        keyOf={keyOfListed}
        renderItem={cardOf}
        footer={older.footer}
        empty={
          <EmptyRecords
            icon="clipboard-text-outline"
            title={older.from ? t('older.noSheets', {days: POSTING_DAYS}) : t('collections.empty')}
            detail={t('collections.emptyDetail')}
          />
        }
      />
      {isAdding && (
        <NewSheetDialog centers={centers} centerId={chosenId} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

export function SheetsTile() {
  const {t} = useTranslation();
  const [today, drafts, stack] = [useToday(), useLocalTable(sheetDrafts), useStack()];
  const unstarted = useBook(book => unstartedMeetings(book, drafts, today).length, [drafts, today]);
  return (
    <HomeTile
      icon="cash-multiple"
      label={t('collections.title')}
      value={t('collections.toDo', {count: drafts.length + unstarted})}
      onPress={() => stack.navigate('Sheets')}
    />
  );
}
