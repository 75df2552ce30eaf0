import {call} from '../device/dialer';
import {useTranslation} from '../locales/useTranslation';
import {Button} from './Button';
import {toast} from './toast/toast';

/** Opens the dialer on a stored number. `name` is whose it is, for screen readers. */
export function CallButton({phone, name}: {phone: string; name: string}) {
  const {t} = useTranslation();

  async function dial() {
    if (!(await call(phone))) toast.error(t('profile.personal.cannotCall'));
  }

  const spokenLabel = t('profile.personal.call', {name});
  return (
    <Button variant="link" label={t('common.call')} spokenLabel={spokenLabel} onPress={dial} />
  );
}
