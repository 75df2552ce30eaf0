import {useIsFocused} from '@react-navigation/native';
import {type Ref, useImperativeHandle, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {Answers} from '@field/offline/onboarding/drafts';
import {Card} from '../../../components/Card';
import {Dialog} from '../../../components/dialog/Dialog';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {LookAlikeNotices, useLookAlikes} from '../clientForms/LookAlikeNotices';
import {PersonalFields} from '../clientForms/PersonalFields';
import {ScanCardButton} from './ScanCardButton';
import {StepForm, type StepProps} from './StepForm';

export function PersonalStep({wizard}: StepProps) {
  const checkAndGoOn = useRef<() => void>(null);
  return (
    <StepForm wizard={wizard} onNext={() => checkAndGoOn.current?.()}>
      <ScanCardButton wizard={wizard} />
      <Card>
        <PersonalFields
          path="personal"
          autoFocus={wizard.keeper.draft.answers.personal.firstName === ''}
        />
      </Card>
      <LookAlikeCheck ref={checkAndGoOn} wizard={wizard} />
    </StepForm>
  );
}

function LookAlikeCheck({wizard, ref}: StepProps & {ref: Ref<() => void>}) {
  const {t} = useTranslation();
  const personal = useWatch<Answers, 'personal'>({name: 'personal'});
  const {alike} = useLookAlikes(personal);
  const [isAsking, setAsking] = useState(false);
  const isShown = useIsFocused();

  // The keyboard can hide the warning under the form, so Next stops for it once.
  function next() {
    if (alike.every(({id}) => wizard.ruledOut.has(id))) return wizard.next();
    Keyboard.dismiss();
    setAsking(true);
  }

  useImperativeHandle(ref, () => next);

  function goOn() {
    for (const {id} of alike) wizard.ruledOut.add(id);
    wizard.next();
  }

  return (
    <>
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
    </>
  );
}
