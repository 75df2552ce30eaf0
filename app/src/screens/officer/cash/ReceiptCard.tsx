import type {Receipt} from '@field/core/cash/receipt';
import {groupedReceiptNumber} from '@field/core/cash/receiptNumber';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {offerText} from '../../../components/offerText';
import {recordName} from '../../../components/records/fieldText';
import {useClientFormats} from '../../../components/records/useClientFormats';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {toast} from '../../../components/toast/toast';
import {composeSms} from '../../../device/dialer';
import {useTranslation} from '../../../locales/useTranslation';

/** The screen and the message say the same. */
function useReceiptWords(receipt: Receipt) {
  const [{book}, formats, branch] = [useWording(), useClientFormats(), useBranch()];
  const {t} = formats;
  const {standing, method = 'cash'} = receipt;
  const ifAny = (amount?: number) => (amount ? formats.money(amount) : '');
  const lines = [
    {label: t('receipt.client'), value: recordName('client', receipt.clientId, book, t)},
    {label: t('receipt.date'), value: formats.date(receipt.date)},
    {label: t('payment.loanAmount'), value: ifAny(receipt.loanAmount)},
    {label: t('payment.savingsAmount'), value: ifAny(receipt.savingsAmount)},
    {label: t('receipt.held'), value: ifAny(receipt.heldAmount)},
    {label: t('receipt.total'), value: formats.money(receipt.total), isTotal: true},
    {label: t('payment.method'), value: t(`words.method.${method}`)},
    {label: t('payment.reference'), value: receipt.reference ?? ''},
    {label: t('receipt.stillOwed'), value: formats.money(receipt.stillOwed)},
    {label: t('receipt.officer'), value: recordName('officer', receipt.officerId, book, t)},
    {label: t('receipt.branch'), value: branch.name},
  ].filter(line => line.value);
  const heading = t('receipt.numbered', {number: groupedReceiptNumber(receipt.number)});
  const warning = standing === 'posted' ? '' : t(`receipt.standing.${standing}`);
  const facts = lines.map(({label, value}) => t('common.labelled', {label, value}));
  return {heading, lines, warning, text: [heading, ...facts, warning].filter(Boolean).join('\n')};
}

export function ReceiptCard({receipt}: {receipt: Receipt}) {
  const {heading, lines, warning} = useReceiptWords(receipt);
  return (
    <Card>
      <Text variant="title" role="heading" aria-level={2}>
        {heading}
      </Text>
      {!!warning && <Text tone="warning">{warning}</Text>}
      {lines.map(line => (
        <FigureLine key={line.label} {...line} />
      ))}
    </Card>
  );
}

export function ReceiptButtons({receipt}: {receipt: Receipt}) {
  const {t} = useTranslation();
  const {text} = useReceiptWords(receipt);
  const {phone = ''} = useRecord('client', receipt.clientId) ?? {};

  const share = () =>
    offerText(text, {copied: t('receipt.copied'), failed: t('receipt.notShared')});

  async function sendSms() {
    if (!(await composeSms(phone, text))) toast.error(t('receipt.noSms'));
  }

  return (
    <ButtonRow>
      <Button
        grow
        variant="outline"
        icon="message-text"
        label={t('receipt.sms')}
        onPress={sendSms}
      />
      <Button grow icon="share-variant" label={t('receipt.share')} onPress={share} />
    </ButtonRow>
  );
}
