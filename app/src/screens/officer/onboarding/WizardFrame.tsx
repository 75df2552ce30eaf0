import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import {StepBar} from './StepBar';
import type {Wizard} from './useWizard';

const DOUBLE_TAP_MS = 400;

/** A step's buttons appear where the last step's were, so the second half of a double tap must miss them. */
function StepButtons({wizard: {step, arrival, back, submitStep}}: {wizard: Wizard}) {
  const {t} = useTranslation();
  const [settledStep, setSettledStep] = useState<Wizard['step']>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  const shared = {grow: true, disabled: settledStep !== step};
  const forward =
    step === 'placement'
      ? ({label: t('common.submit'), tone: 'success'} as const)
      : {label: arrival === 'inOrder' ? t('common.next') : t('common.done')};
  return (
    <ButtonRow>
      {back && <Button {...shared} variant="outline" label={t('common.back')} onPress={back} />}
      <Button {...shared} {...forward} onPress={() => submitStep.current?.()} />
    </ButtonRow>
  );
}

/** What stays in place from step to step. */
export function WizardFrame({wizard, children}: {wizard: Wizard; children: ReactNode}) {
  const {t} = useTranslation();
  const {step, saveState} = wizard;
  return (
    <Screen
      title={t('onboarding.title')}
      banner={false}
      scroll={false}
      leading={<IconButton icon="close" label={t('onboarding.close')} onPress={wizard.close} />}
      actions={
        saveState && (
          <Text
            variant="detail"
            tone={saveState === 'failed' ? 'danger' : undefined}
            style={styles.saveState}>
            {t(`onboarding.draft.${saveState}`)}
          </Text>
        )
      }
      summary={<StepBar step={step} />}
      footer={<StepButtons wizard={wizard} />}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({saveState: {paddingRight: space.md}});
