import type {Feature} from '../../../navigation/feature';
import {DraftsSection} from './DraftsSection';
import {OnboardingScreen} from './OnboardingScreen';

export const onboarding: Feature = {
  screens: {Onboarding: OnboardingScreen},
  sections: [{order: 5, Component: DraftsSection}],
};
