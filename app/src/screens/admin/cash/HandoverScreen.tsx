import {handoversOf} from '@field/core/cash/cashDay';
import {sumAmounts} from '@field/core/values/money';
import {compareNames} from '@field/core/values/order';
import {cashToday} from '@field/offline/cash/cashInHand';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats, useToday, useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {FigureLine} from '../../../components/FigureLine';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {figureColumn} from '../../../components/table/columns';
import {Table} from '../../../components/table/Table';
import {Text} from '../../../components/Text';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {usePhoneSync} from './usePhoneSync';

/** What each officer should hold. Administrators and former officers show only while they hold cash. */
export function HandoverScreen() {
  const {t} = useTranslation();
  const [{store, syncer}, formats, today] = [useWorkspace(), useFormats(), useToday()];
  const [stack, syncOf, isDesk] = [useStack(), usePhoneSync(), useIsDesk()];
  const officers = useBook(
    book =>
      book
        .all('officer')
        .map(officer => ({...officer, inHand: cashToday(store, officer.id).inHand}))
        .filter(({active, role, inHand}) => (active && role === 'officer') || inHand !== 0)
        .sort((a, b) => compareNames(a.name, b.name)),
    [],
  );

  function lastHandoverOf(officerId: string) {
    const [last] = handoversOf(store.book, officerId);
    if (!last) return t('handover.never');
    const when = whenText(last.at, today, formats);
    return t('handover.last', {amount: formats.money(last.amount), when});
  }

  const total = formats.money(sumAmounts(officers.map(each => each.inHand)));
  if (isDesk && officers.length > 0) {
    return (
      <Screen wide title={t('handover.title')} onRefresh={syncer.syncNow}>
        <Table<(typeof officers)[number]>
          label={t('handover.title')}
          rows={officers}
          keyOf={({id}) => id}
          onOpen={({id}) => stack.navigate('OfficerCash', {officerId: id})}
          columns={[
            {title: t('reports.officer'), text: ({name}) => name},
            {
              title: t('reports.cash.lastHandover'),
              text: ({id}) => lastHandoverOf(id),
              sortBy: ({id}) => handoversOf(store.book, id)[0]?.at ?? 0,
              share: 1.5,
            },
            {
              title: t('reports.phone'),
              text: ({id}) => syncOf(id)?.text ?? '',
              tone: ({id}) => (syncOf(id)?.isBehind ? 'warning' : undefined),
              share: 2,
            },
            figureColumn(t('reports.cash.inHand'), ({inHand}) => inHand, formats.money, {total}),
          ]}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('handover.title')}
      onRefresh={syncer.syncNow}
      footer={<FigureLine isTotal label={t('handover.all')} value={total} />}>
      {officers.length === 0 && (
        <EmptyRecords
          icon="account-tie"
          title={t('handover.empty.title')}
          detail={t('handover.empty.detail')}
        />
      )}
      {officers.map(({id: officerId, name, inHand}) => {
        const sync = syncOf(officerId);
        return (
          <Card key={officerId} dense>
            <ListRow title={name} onPress={() => stack.navigate('OfficerCash', {officerId})}>
              <Text variant="title" tone="primary">
                {formats.money(inHand)}
              </Text>
              <Text variant="detail">{lastHandoverOf(officerId)}</Text>
              {sync && (
                <Text variant="detail" tone={sync.isBehind ? 'warning' : undefined}>
                  {sync.text}
                </Text>
              )}
            </ListRow>
          </Card>
        );
      })}
    </Screen>
  );
}
