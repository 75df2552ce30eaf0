import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';
import {StepBar} from './StepBar';
import type {Wizard} from './useWizard';

const DOUBLE_TAP_MS = 400;

/** Submit appears where Next was, so the second half of a double tap must miss it. */
function SubmitButton({onPress}: {onPress: Action}) {
  const {t} = useTranslation();
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      grow
      tone="success"
      label={t('common.submit')}
      disabled={!hasSettled}
      onPress={onPress}
    />
  );
}

/** What stays in place from step to step. */
export function WizardFrame({wizard, children}: {wizard: Wizard; children: ReactNode}) {
  const {t} = useTranslation();
  const {step, arrival, saveState, back, submitStep} = wizard;
  const goOn = () => submitStep.current?.();
  const forward = arrival === 'inOrder' ? t('common.next') : t('common.done');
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
      footer={
        <ButtonRow>
          {back && <Button grow variant="outline" label={t('common.back')} onPress={back} />}
          {step === 'placement' ? (
            <SubmitButton onPress={goOn} />
          ) : (
            <Button grow label={forward} onPress={goOn} />
          )}
        </ButtonRow>
      }>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({saveState: {paddingRight: space.md}});
