import {Card} from '../../../components/Card';
import {LookAlikeNotices} from '../clientForms/LookAlikeNotices';
import {PlacementFields} from '../clientForms/PlacementFields';
import {PhotoField} from './PhotoField';
import {Recap} from './Recap';
import {StepFrame, type StepProps, useStepForm} from './StepFrame';

export function PlacementStep({wizard}: StepProps) {
  const form = useStepForm(wizard);
  const {answers} = wizard.keeper.draft;

  async function submit() {
    const outcome = await wizard.submit();
    if (outcome?.ok === false) {
      form.showProblems(outcome.problems, ({field}) => `placement.${field}`);
    }
  }

  return (
    <StepFrame wizard={wizard} form={form} onNext={submit}>
      <PhotoField name="photo" beforeCamera={() => wizard.keeper.flush()} />
      <Card>
        <PlacementFields path="placement" />
      </Card>
      <Recap answers={answers} onEdit={step => wizard.goTo(step, 'edit')} />
      {!form.formState.isSubmitting && (
        <LookAlikeNotices typed={answers.personal} except={wizard.ruledOut} />
      )}
    </StepFrame>
  );
}
