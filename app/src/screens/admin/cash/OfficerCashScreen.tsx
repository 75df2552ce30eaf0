import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {CashHandover} from '@field/core/cash/cashHandover';
import {lineField} from '@field/core/records/fields';
import {parseAmount, sumAmounts, toTypedAmount} from '@field/core/values/money';
import {blankOr, typedAmount} from '@field/core/values/typed';
import {creation, revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {useRecord, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday, useWorkspace} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {CashDayCard, useCashDay} from '../../officer/cash/CashDayCard';
import {Handovers} from '../../officer/cash/Handovers';
import {LeftOutNotices} from '../../officer/sync/LeftOutNotices';
import {usePhoneSync} from './usePhoneSync';

function Difference({expected}: {expected: number}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const counted = parseAmount(useWatch({name: 'amount'}), useBranch());
  if (!counted.ok) return null;
  const left = sumAmounts([expected, -counted.value]);
  if (left === 0) return <Text tone="success">{t('handover.even')}</Text>;
  const amount = money(Math.abs(left));
  return <Text tone="warning">{t(left > 0 ? 'handover.short' : 'handover.over', {amount})}</Text>;
}

type DialogProps = {officerId: string; inHand: number; corrected?: CashHandover; onClose(): void};

function HandoverDialog({officerId, inHand, corrected, onClose}: DialogProps) {
  const {t} = useTranslation();
  const [store, branch, date, {money}] = [useStore(), useBranch(), useToday(), useFormats()];
  const {name = ''} = useRecord('officer', officerId) ?? {};
  const [id] = useState(() => store.newIds()());
  const expected = sumAmounts([inHand, corrected?.amount ?? 0]);
  return (
    <FormDialog
      title={corrected ? t('handover.correct') : t('handover.from', {name})}
      tone="success"
      schema={z.object({amount: typedAmount(branch), note: blankOr(lineField)})}
      defaults={{
        amount: corrected ? toTypedAmount(corrected.amount, branch) : '',
        note: corrected?.note ?? '',
      }}
      onClose={onClose}
      onSave={fields =>
        store.save([
          corrected
            ? revision('cashHandover', corrected.id, fields)
            : creation('cashHandover', id, {officerId, date, ...fields}),
        ])
      }>
      <FigureLine isTotal label={t('handover.shouldHold')} value={money(expected)} />
      <AmountField name="amount" label={t('handover.counted')} required autoFocus />
      <Difference expected={expected} />
      <TextField name="note" label={t('handover.note')} icon="text" required={!!corrected} />
    </FormDialog>
  );
}

export function OfficerCashScreen({route}: ScreenProps<'OfficerCash'>) {
  const {t} = useTranslation();
  const {officerId} = route.params;
  const [{money}, {syncer}, day] = [useFormats(), useWorkspace(), useCashDay(officerId)];
  const sync = usePhoneSync()(officerId);
  const [counting, setCounting] = useState<Pick<DialogProps, 'corrected'>>();
  return (
    <Screen
      title={useRecord('officer', officerId)?.name ?? t('handover.title')}
      onRefresh={syncer.syncNow}
      footer={
        <>
          <FigureLine isTotal label={t('handover.shouldHold')} value={money(day.inHand)} />
          <Button tone="success" label={t('handover.record')} onPress={() => setCounting({})} />
        </>
      }>
      {sync?.isBehind ? (
        <Notice icon="cloud-off-outline" title={sync.text} detail={t('handover.sync.detail')} />
      ) : (
        sync && <Text variant="detail">{sync.text}</Text>
      )}
      <LeftOutNotices about={officerId} entities={['cashHandover']} />
      <CashDayCard {...day} />
      <Handovers officerId={officerId} onCorrect={corrected => setCounting({corrected})} />
      {counting && (
        <HandoverDialog
          {...counting}
          officerId={officerId}
          inHand={day.inHand}
          onClose={() => setCounting(undefined)}
        />
      )}
    </Screen>
  );
}
