import type {EntityName} from '@field/core/entities/records';
import {cashOf} from '@field/core/lending/rowCash';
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
    const {seq} = save.blocker ?? save.action;
    if (!byCard.has(seq) && concerns(save.action, about, entities)) byCard.set(seq, save);
  }
  return [...byCard].map(([seq, save]) => <LeftOutNotice key={seq} {...save} about={about} />);
}

function reasonOf({action, blocker}: LeftOut) {
  if (blocker !== action) return blocker ? 'waiting' : 'outdated';
  return action.state === 'conflict' ? 'conflict' : 'failed';
}

function LeftOutNotice({action, blocker, about}: LeftOut & Props) {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const {changes, subject} = action;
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
      title={t(`stuck.leftOut.${reasonOf({action, blocker})}`)}
      detail={detail}
      action={{
        label: t('common.open'),
        onPress: () =>
          blocker ? stack.push('StuckSave', {seq: blocker.seq}) : stack.navigate('Sync'),
      }}
    />
  );
}
