import {Card} from '../../../components/Card';
import {AddressFields} from '../clientForms/AddressFields';
import {StepForm, type StepProps} from './StepForm';

export function AddressStep({wizard}: StepProps) {
  const {village, line} = wizard.keeper.draft.answers.address;
  const firstBlank = village === '' ? 'village' : 'line';
  return (
    <StepForm wizard={wizard}>
      <Card>
        <AddressFields
          path="address"
          autoFocus={line === '' ? firstBlank : undefined}
          pinSearch={wizard.pinSearch}
        />
      </Card>
    </StepForm>
  );
}
