import {Card} from '../../../components/Card';
import {AddressFields} from '../clientForms/AddressFields';
import {StepFrame, type StepProps, useStepForm} from './StepFrame';

export function AddressStep({wizard}: StepProps) {
  const form = useStepForm(wizard);
  const {keeper} = wizard;
  const {village, line} = keeper.draft.answers.address;
  const firstBlank = village === '' ? 'village' : 'line';
  return (
    <StepFrame wizard={wizard} form={form}>
      <Card>
        <AddressFields
          path="address"
          autoFocus={line === '' ? firstBlank : undefined}
          // She need not wait on this step for a slow position.
          onPinned={pin => keeper.answer({address: {...keeper.draft.answers.address, pin}})}
        />
      </Card>
    </StepFrame>
  );
}
