import {type ReactNode, useEffect, useEffectEvent, useImperativeHandle} from 'react';
import type {Answers} from '@field/offline/onboarding/drafts';
import {stepForm} from '@field/offline/onboarding/submission';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {Form} from '../../../components/form/Form';
import {type SchemaForm, useSchemaForm} from '../../../components/form/useSchemaForm';
import {Page} from '../../../components/Page';
import type {Wizard} from './useWizard';

export type StepProps = {wizard: Wizard};

export type AnswersForm = SchemaForm<Answers, unknown>;

type Props = StepProps & {
  /** Runs once the step's answers are sound. */
  onNext?: (form: AnswersForm) => unknown;
  children: ReactNode;
};

/** A form over all the answers that checks only this step's, and saves the draft at each keystroke. */
export function StepForm({wizard, onNext = wizard.next, children}: Props) {
  const {step, arrival, keeper} = wizard;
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
  const goOn = form.submit(() => onNext(form));
  useImperativeHandle(wizard.submitStep, () => goOn);

  return (
    <Page>
      <Form form={form} onSubmit={goOn}>
        {children}
      </Form>
    </Page>
  );
}
