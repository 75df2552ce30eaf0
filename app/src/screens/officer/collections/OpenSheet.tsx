import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, useRef, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {cashInHand, groupRows} from '@field/core/collections/sheet';
import {sheetDrafts} from '@field/offline/lending/sheets';
import type {OlderRecordsRead} from '../../../components/api/olderRecords';
import {useIsPastFirstFrame} from '../../../components/BelowFold';
import {isSaved, useStore, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {Screen} from '../../../components/Screen';
import {useSignal} from '../../../components/signal';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteParams} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {createDraftEditor, type DraftEditor} from './draftEditor';
import {EditableRow} from './EditableRow';
import {ColumnHeads, GroupCard} from './sheetParts';
import {SheetWarnings} from './SheetWarnings';
import {SubmitBar} from './SubmitBar';
import {UnsubmittedSheets} from './UnsubmittedSheets';

/** Usual heights, by which the first frame has about enough rows to fill the screen. */
const [CHROME_HEIGHT, ROW_HEIGHT] = [230, 70];

function GroupTotal({editor, indexes}: {editor: DraftEditor; indexes: number[]}) {
  const {rows} = useSignal(editor.draft);
  const totals = editor.totals(indexes.flatMap(index => rows[index] ?? []));
  return useFormats().money(cashInHand(totals));
}

const Groups = memo(({editor}: {editor: DraftEditor}) => {
  const {t} = useTranslation();
  const store = useStore();
  // Worked out once, so that a sync never moves a row from under the officer's thumb.
  const groups = useMemo(
    () =>
      groupRows(
        store.book,
        editor.draft.get().rows.map((row, index) => ({...row, index})),
      ),
    [store, editor],
  );
  const {height, fontScale} = useWindowDimensions();
  let room = useIsPastFirstFrame() ? Infinity : Math.ceil((height - CHROME_HEIGHT) / ROW_HEIGHT);
  return groups.map(({id, name, rows}) => {
    if (room <= 0) return null;
    const shown = rows.slice(0, room);
    room -= rows.length + 1;
    return (
      <GroupCard
        key={id}
        name={name}
        total={<GroupTotal editor={editor} indexes={rows.map(({row}) => row.index)} />}>
        {shown.map(
          ({
            row: {index},
            position,
            relativeName,
            name: client = t('collections.formerClient'),
          }) => (
            <EditableRow
              key={index}
              {...{editor, index, position, relativeName, fontScale}}
              name={client}
            />
          ),
        )}
      </GroupCard>
    );
  });
});

/** A payment taken from a row's profile changes the draft, which is then read again. */
function useDraftEditor(centerId: string, date: string, lacksHistory: boolean) {
  const store = useStore();
  const [editor, setEditor] = useState(() =>
    createDraftEditor(store, centerId, date, lacksHistory),
  );
  const savesSeen = useRef(store.queuedCount);
  useFocusEffect(
    useCallback(() => {
      if (savesSeen.current === store.queuedCount) return;
      savesSeen.current = store.queuedCount;
      setEditor(createDraftEditor(store, centerId, date, lacksHistory));
    }, [store, centerId, date, lacksHistory]),
  );
  return editor;
}

type Props = RouteParams['Sheet'] & {
  title: string;
  isArriving: boolean;
  /** Of the history since an earlier meeting. The sheet can be entered without it. */
  failedRead?: OlderRecordsRead;
};

export function OpenSheet({title, isArriving, failedRead, centerId, date}: Props) {
  const {t} = useTranslation();
  const [store, stack] = [useStore(), useStack()];
  const editor = useDraftEditor(centerId, date, !!failedRead);
  const {id, rows} = editor.draft.get();
  const isDuplicate = useStoreValue(({book}) => Boolean(sheetOn(book, centerId, date)));

  async function discard() {
    const isSure = await confirm({
      title: t('collections.discard.title'),
      detail: t('collections.discard.detail'),
      confirmLabel: t('common.discard'),
      tone: 'danger',
    });
    if (isSure && isSaved(await store.save([sheetDrafts.remove(id)]))) stack.goBack();
  }

  if (rows.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="cash-remove"
          title={t('collections.noRows')}
          detail={t(isArriving ? 'collections.arriving' : 'collections.noRowsDetail')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={
        <OverflowMenu
          choices={[
            {
              label: t('collections.discard.action'),
              icon: 'delete',
              tone: 'danger',
              onPress: discard,
            },
          ]}
        />
      }
      toolbar={<ColumnHeads date={date} />}
      footer={<SubmitBar editor={editor} />}>
      {isDuplicate && (
        <Notice title={t('collections.duplicate')} detail={t('collections.duplicateDetail')} />
      )}
      {isArriving && <Notice title={t('collections.arriving')} />}
      {failedRead && (
        <Notice
          icon="cloud-off-outline"
          title={t('older.sheet.title')}
          detail={t('older.sheet.detail')}
          action={{label: t('common.retry'), onPress: () => failedRead.refetch()}}
        />
      )}
      <UnsubmittedSheets beside={{centerId, date}} />
      <LeftOutNotices about={centerId} entities={['collectionSheet']} />
      <SheetWarnings editor={editor} />
      <Groups editor={editor} />
    </Screen>
  );
}
