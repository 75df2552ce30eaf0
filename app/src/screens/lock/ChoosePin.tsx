import {type ReactNode, useState} from 'react';
import {isEasyToGuess} from '@field/offline/vault/pinLock';
import {useTranslation} from '../../locales/useTranslation';
import {PinPad} from './PinPad';

type Props = {onChosen(pin: string): Promise<void>; children: ReactNode};

export function ChoosePin({onChosen, children}: Props) {
  const {t} = useTranslation();
  const [{first, problem}, setStep] = useState<{
    first?: string;
    problem?: 'easyToGuess' | 'differs';
  }>({});

  function take(pin: string) {
    if (pin === first) return onChosen(pin);
    if (first) return setStep({problem: 'differs'});
    return setStep(isEasyToGuess(pin) ? {problem: 'easyToGuess'} : {first: pin});
  }

  return (
    <PinPad
      title={t(first ? 'lock.repeat' : 'lock.choose')}
      detail={t(first ? 'lock.repeatDetail' : 'lock.chooseDetail')}
      warning={problem && t(`lock.${problem}`)}
      onEntered={take}>
      {children}
    </PinPad>
  );
}
