import type {ScreenProps} from '../../../navigation/SignedInStack';
import {AddressStep} from './AddressStep';
import {IdentifiersStep} from './IdentifiersStep';
import {LeaveGuard} from './LeaveGuard';
import {PersonalStep} from './PersonalStep';
import {PlacementStep} from './PlacementStep';
import {useWizard} from './useWizard';
import {WizardFrame} from './WizardFrame';

const STEP_SCREENS = {
  personal: PersonalStep,
  identifiers: IdentifiersStep,
  address: AddressStep,
  placement: PlacementStep,
};

export function OnboardingScreen({route}: ScreenProps<'Onboarding'>) {
  const wizard = useWizard(route.params);
  const Step = STEP_SCREENS[wizard.step];
  return (
    <WizardFrame wizard={wizard}>
      <LeaveGuard wizard={wizard} />
      <Step wizard={wizard} />
    </WizardFrame>
  );
}
