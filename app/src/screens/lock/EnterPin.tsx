import {type ComponentProps, useEffect, useReducer, useState} from 'react';
import type {PinLock} from '@field/offline/vault/pinLock';
import {useTranslation} from '../../locales/useTranslation';
import {PinPad} from './PinPad';

const COUNT_DOWN_FROM_TRIES = 5;

type Props = Pick<ComponentProps<typeof PinPad>, 'title' | 'detail' | 'children'> & {
  pinLock: PinLock;
};

export function EnterPin({pinLock, ...pad}: Props) {
  const {t} = useTranslation();
  const [wrongTries, setWrongTries] = useState(0);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const minutes = Math.ceil(pinLock.waitMs / 60_000);
  const isWaiting = minutes > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  function warning() {
    const count = pinLock.triesLeft;
    if (isWaiting) return t('lock.wait', {count: minutes});
    if (count <= COUNT_DOWN_FROM_TRIES) return t('lock.triesLeft', {count});
    return wrongTries > 0 ? t('lock.wrong') : undefined;
  }

  async function unlock(pin: string) {
    if (!(await pinLock.unlock(pin))) setWrongTries(wrongTries + 1);
  }

  return <PinPad {...pad} warning={warning()} disabled={isWaiting} onEntered={unlock} />;
}
