import {Card} from '../../../components/Card';
import {AddressFields} from '../clientForms/AddressFields';
import {StepForm, type StepProps} from './StepForm';

export function AddressStep({wizard}: StepProps) {
  const {keeper} = wizard;
  const {village, line} = keeper.draft.answers.address;
  const firstBlank = village === '' ? 'village' : 'line';
  return (
    <StepForm wizard={wizard}>
      <Card>
        <AddressFields
          path="address"
          autoFocus={line === '' ? firstBlank : undefined}
          // The officer need not wait on this step for a slow position.
          onPinned={pin => keeper.answer({address: {...keeper.draft.answers.address, pin}})}
        />
      </Card>
    </StepForm>
  );
}
