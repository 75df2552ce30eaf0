import type {ReactNode} from 'react';
import {useSession, useSessionState} from '../../components/context/session';
import {useTranslation} from '../../locales/useTranslation';
import {Explanation, MainButton, SignInFrame, Warning} from '../signIn/signInParts';

type Props = {detail: string; warning?: string | false; children?: ReactNode};

/** For an officer who is signed in, and whose PIN or key no longer lets her in. */
export function PasswordNeeded({detail, warning, children}: Props) {
  const {t} = useTranslation();
  const session = useSession();
  const {problem, isSigningIn} = useSessionState();
  return (
    <SignInFrame title={t('lock.password.title')}>
      <Explanation text={detail} />
      <Warning text={problem ? t(`signIn.problem.${problem}`) : warning} />
      <MainButton label={t('signIn.button')} busy={isSigningIn} onPress={() => session.signIn()} />
      {children}
    </SignInFrame>
  );
}
