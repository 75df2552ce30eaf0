import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Card} from '../../../components/Card';
import {Dialog} from '../../../components/dialog/Dialog';
import {Text} from '../../../components/Text';
import {LookAlikeNotices, useLookAlikes} from '../clientForms/LookAlikeNotices';
import {PersonalFields} from '../clientForms/PersonalFields';
import {StepFrame, type StepProps, useStepForm} from './StepFrame';

export function PersonalStep({wizard}: StepProps) {
  const {t} = useTranslation();
  const form = useStepForm(wizard);
  const personal = useWatch({control: form.control, name: 'personal'});
  const {alike} = useLookAlikes(personal);
  const [isAsking, setAsking] = useState(false);
  const isShown = useIsFocused();

  // The keyboard can hide the warning under the form, so Next stops for it once.
  function next() {
    if (alike.every(({id}) => wizard.ruledOut.has(id))) return wizard.next();
    Keyboard.dismiss();
    setAsking(true);
  }

  function goOn() {
    for (const {id} of alike) wizard.ruledOut.add(id);
    wizard.next();
  }

  return (
    <StepFrame wizard={wizard} form={form} onNext={next}>
      <Card>
        <PersonalFields path="personal" autoFocus={personal.firstName === ''} />
      </Card>
      <LookAlikeNotices typed={personal} />
      {isAsking && isShown && (
        <Dialog
          title={t('onboarding.alike.title')}
          onClose={() => setAsking(false)}
          action={{label: t('onboarding.alike.goOn'), onPress: goOn}}>
          <Text>{t('onboarding.alike.detail')}</Text>
          <LookAlikeNotices typed={personal} />
        </Dialog>
      )}
    </StepFrame>
  );
}
