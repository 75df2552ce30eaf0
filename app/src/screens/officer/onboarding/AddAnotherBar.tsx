import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** For the profile of a client who was just onboarded. The wizard takes the profile's place. */
export function AddAnotherBar({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <Notice
      tone="success"
      title={t('onboarding.submitted')}
      action={{
        label: t('onboarding.addAnother'),
        onPress: () => stack.replace('Onboarding', {afterClientId: clientId}),
      }}
    />
  );
}
