import {useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {SessionContext, useSession, useSessionState} from '../../components/context/session';
import {useWorkspace} from '../../components/context/workspace';
import {screenLock} from '../../components/lock/screenLock';
import {useTranslation} from '../../locales/useTranslation';
import {Link} from '../signIn/signInParts';
import {ChoosePin} from './ChoosePin';
import {EnterPin} from './EnterPin';
import {PasswordNeeded} from './PasswordNeeded';

/** Tells every window what to show in place of the app, before the frame is painted. */
export function PinGate() {
  const {t} = useTranslation();
  const session = useSession();
  const name = useSessionState().profile?.name ?? '';
  const {pinLock} = useWorkspace();
  const status = useSyncExternalStore(pinLock.subscribe, () => pinLock.status);
  const [wish, setWish] = useState<'password' | 'newPin'>();
  const [lastStatus, setLastStatus] = useState(status);
  const dropWish = () => setWish(undefined);
  if (status !== lastStatus) {
    setLastStatus(status);
    if (status !== 'unlocked') dropWish();
  }

  function screen() {
    if (status === 'needsPassword' || wish === 'password') {
      const isSpent = status === 'needsPassword';
      return (
        <PasswordNeeded
          detail={t('lock.password.forgot')}
          warning={isSpent && t('lock.password.spent')}>
          {!isSpent && <Link label={t('lock.backToPin')} onPress={dropWish} />}
        </PasswordNeeded>
      );
    }
    const cancel = wish && <Link label={t('common.cancel')} onPress={dropWish} />;
    if (status === 'locked') {
      return (
        <EnterPin
          pinLock={pinLock}
          title={t(wish ? 'lock.enterPresent' : 'lock.enter')}
          detail={name}>
          <Link label={t('lock.forgot')} onPress={() => setWish('password')} />
          {cancel ?? <Link label={t('lock.change')} onPress={() => setWish('newPin')} />}
        </EnterPin>
      );
    }
    if (status !== 'unchosen' && !wish) return undefined;
    return <ChoosePin onChosen={pin => pinLock.choose(pin).then(dropWish)}>{cancel}</ChoosePin>;
  }

  const shown = screen();
  useLayoutEffect(() => {
    // It is drawn by the topmost window, which may be outside the session's provider.
    const cover = shown && <SessionContext value={session}>{shown}</SessionContext>;
    screenLock.set({pinLock, cover});
    return () => screenLock.set({});
  }, [pinLock, session, shown]);

  return null;
}
