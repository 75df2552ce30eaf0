import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {ScannedCard} from '@field/core/clients/cardCode';
import {displayNameOf} from '@field/core/clients/client';
import type {Answers} from '@field/offline/onboarding/drafts';
import {withScannedCard} from '@field/offline/onboarding/scannedAnswers';
import {Button} from '../../../components/Button';
import {confirm} from '../../../components/dialog/confirm';
import {Notice} from '../../../components/Notice';
import {toast} from '../../../components/toast/toast';
import {useTranslation} from '../../../locales/useTranslation';
import {CardScanner} from './CardScanner';
import type {StepProps} from './StepForm';

/** Fills the first three steps from a card's code, for the officer to confirm. */
export function ScanCardButton({wizard: {keeper}}: StepProps) {
  const {t} = useTranslation();
  const {reset} = useFormContext<Answers>();
  const [isScanning, setScanning] = useState(false);
  const [hasFilled, setFilled] = useState(false);

  async function scan() {
    Keyboard.dismiss();
    // The system may end the app while the camera is open.
    await keeper.flush();
    setScanning(true);
  }

  function isWanted({holder, identifier}: ScannedCard) {
    if (!holder) {
      return confirm({
        title: t('cardScan.number.title'),
        detail: identifier.value,
        confirmLabel: t('cardScan.number.confirm'),
      });
    }
    return (
      !displayNameOf(keeper.draft.answers.personal) ||
      confirm({
        title: t('cardScan.replace.title', {name: displayNameOf(holder.personal)}),
        detail: t('cardScan.replace.detail'),
        confirmLabel: t('cardScan.replace.confirm'),
      })
    );
  }

  async function fillFrom(card: ScannedCard) {
    // Asked over the scanner, since iOS cannot open one modal while another closes.
    const isAgreed = await isWanted(card);
    setScanning(false);
    if (!isAgreed) return;
    const answers = withScannedCard(keeper.draft.answers, card);
    if (!answers) return toast.error(t('cardScan.number.full'));
    keeper.answer(answers);
    reset(answers);
    if (card.holder) setFilled(true);
    else toast.success(t('cardScan.number.added'));
  }

  return (
    <>
      {hasFilled ? (
        <Notice
          tone="primary"
          icon="qrcode-scan"
          title={t('cardScan.filled.title')}
          detail={t('cardScan.filled.detail')}
          action={{label: t('cardScan.again'), onPress: scan}}
        />
      ) : (
        <Button variant="outline" icon="qrcode-scan" label={t('cardScan.start')} onPress={scan} />
      )}
      {isScanning && <CardScanner onCard={fillFrom} onClose={() => setScanning(false)} />}
    </>
  );
}
