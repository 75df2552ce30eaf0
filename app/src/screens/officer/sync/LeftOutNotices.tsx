import type {EntityName} from '@field/core/records/record';
import {cashOf} from '@field/core/collections/rowCash';
import {sumAmounts} from '@field/core/values/money';
import {concerns, type LeftOut} from '@field/offline/store/leftOut';
import {useFormats} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {describe, rowsIn} from './describe';
import {useLeftOut} from './useLeftOut';

type Props = {
  /** The record on screen. */
  about?: string;
  /** Only saves that change one of these. */
  entities?: readonly EntityName[];
};

/** Stands beside records that do not count some save, and leads to the card that settles it. */
export function LeftOutNotices({about, entities}: Props) {
  const byCard = new Map<number, LeftOut>();
  for (const save of useLeftOut()) {
    const {seq} = save.blocker ?? save.pending;
    if (!byCard.has(seq) && concerns(save.pending, about, entities)) byCard.set(seq, save);
  }
  return [...byCard].map(([seq, save]) => <LeftOutNotice key={seq} {...save} about={about} />);
}

function reasonOf({pending, blocker}: LeftOut) {
  if (blocker !== pending) return blocker ? 'waiting' : 'outdated';
  return pending.state === 'conflict' ? 'conflict' : 'failed';
}

function LeftOutNotice({pending, blocker, about}: LeftOut & Props) {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const {changes, subject} = pending;
  const rows = rowsIn(changes);
  const ownRows = rows.filter(row => about && Object.values(row).includes(about));
  const cash = sumAmounts((ownRows.length > 0 ? ownRows : rows).map(cashOf));
  const detail =
    cash > 0
      ? t('stuck.leftOut.cash', {
          cash: formats.money(cash),
          date: formats.date(String(changes[0]?.payload?.meetingDate)),
        })
      : t('stuck.leftOut.detail', {save: describe(changes, subject.name, formats).title});
  return (
    <Notice
      tone={blocker ? 'danger' : 'warning'}
      title={t(`stuck.leftOut.${reasonOf({pending, blocker})}`)}
      detail={detail}
      action={{
        label: t('common.open'),
        onPress: () =>
          blocker ? stack.push('StuckChange', {seq: blocker.seq}) : stack.navigate('Sync'),
      }}
    />
  );
}
