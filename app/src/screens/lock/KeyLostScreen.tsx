import {useSession} from '../../components/context/session';
import {confirm} from '../../components/dialog/confirm';
import {useTranslation} from '../../locales/useTranslation';
import {Explanation, Link, MainButton, SignInFrame} from '../signIn/signInParts';

/** Neither the phone nor the server has the store's key. Only the officer may give the store up. */
export function KeyLostScreen({onDiscard}: {onDiscard(): Promise<void>}) {
  const {t} = useTranslation();
  const session = useSession();

  async function discard() {
    const isSure = await confirm({
      title: t('lock.keyMissing.discardTitle'),
      detail: t('lock.keyMissing.discardDetail'),
      confirmLabel: t('lock.keyMissing.discardConfirm'),
      tone: 'danger',
    });
    if (isSure) await onDiscard();
  }

  return (
    <SignInFrame title={t('lock.keyMissing.title')}>
      <Explanation text={t('lock.keyMissing.unrecoverable')} />
      <MainButton label={t('lock.keyMissing.discard')} onPress={discard} />
      <Link label={t('signIn.signOut.label')} onPress={session.signOut} />
    </SignInFrame>
  );
}
