import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Answers} from '@field/offline/onboarding/drafts';
import {stepForm} from '@field/offline/onboarding/submission';
import {Button, ButtonRow} from '../../../components/Button';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {Form} from '../../../components/form/Form';
import {type SchemaForm, useSchemaForm} from '../../../components/form/useSchemaForm';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {space} from '../../../components/theme';
import type {Action} from '../../../components/useAction';
import {StepBar} from './StepBar';
import type {Wizard} from './useWizard';

const DOUBLE_TAP_MS = 400;

export type StepProps = {wizard: Wizard};

/** A form over all the answers that checks only this step's, and saves the draft as she types. */
export function useStepForm({step, arrival, keeper}: Wizard) {
  const [branch, today] = [useBranch(), useToday()];
  const schema = useBook(book => stepForm(step, {branch, today, book}), [step, branch, today]);
  const form = useSchemaForm(schema, keeper.draft.answers);
  const {subscribe, getValues} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: () => keeper.answer({[step]: getValues(step), photo: getValues('photo')}),
      }),
    [subscribe, getValues, keeper, step],
  );
  const showErrors = useEffectEvent(form.submit(() => {}));
  useEffect(() => {
    if (arrival === 'fault') void showErrors();
  }, [arrival]);
  return form;
}

/** Submit appears where Next was, so the second half of a double tap must miss it. */
function useHasSettled() {
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}

type Props = StepProps & {
  form: SchemaForm<Answers, unknown>;
  /** Runs once the step's answers are sound. */
  onNext?: Action;
  children: ReactNode;
};

export function StepFrame({wizard, form, onNext = wizard.next, children}: Props) {
  const {t} = useTranslation();
  const {step, arrival, saveState, back} = wizard;
  const goOn = form.submit(onNext);
  const hasSettled = useHasSettled();
  const isLast = step === 'placement';
  const forward = arrival === 'inOrder' ? t('common.next') : t('common.done');
  return (
    <Screen
      title={t('onboarding.title')}
      banner={false}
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
          <Button
            grow
            tone={isLast ? 'success' : 'primary'}
            label={isLast ? t('common.submit') : forward}
            disabled={isLast && !hasSettled}
            onPress={goOn}
          />
        </ButtonRow>
      }>
      <Form form={form} onSubmit={goOn}>
        {children}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({saveState: {paddingRight: space.md}});
