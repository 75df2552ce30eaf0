import {useFormState} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {LookAlikeNotices} from '../clientForms/LookAlikeNotices';
import {PlacementFields} from '../clientForms/PlacementFields';
import {PhotoField} from './PhotoField';
import {Recap} from './Recap';
import {type AnswersForm, StepForm, type StepProps} from './StepForm';

/** Hidden during Submit, when the new client would show as her own look-alike. */
function LateLookAlikes({wizard: {keeper, ruledOut}}: StepProps) {
  const {isSubmitting} = useFormState();
  return (
    !isSubmitting && <LookAlikeNotices typed={keeper.draft.answers.personal} except={ruledOut} />
  );
}

export function PlacementStep({wizard}: StepProps) {
  const {answers} = wizard.keeper.draft;

  async function submit(form: AnswersForm) {
    const outcome = await wizard.submit();
    if (outcome?.ok === false) {
      form.showProblems(outcome.problems, ({field}) => `placement.${field}`);
    }
  }

  return (
    <StepForm wizard={wizard} onNext={submit}>
      <PhotoField name="photo" beforeCamera={() => wizard.keeper.flush()} />
      <Card>
        <PlacementFields path="placement" />
      </Card>
      <Recap answers={answers} onEdit={step => wizard.goTo(step, 'edit')} />
      <LateLookAlikes wizard={wizard} />
    </StepForm>
  );
}
