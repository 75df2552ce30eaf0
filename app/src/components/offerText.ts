import {shareText} from '../device/share';
import {t} from '../locales/i18n';
import {toast} from './toast/toast';

/** Opens the share sheet, and says so where the text was copied instead or could not be shared. */
export async function offerText(text: string) {
  const outcome = await shareText(text);
  if (outcome === 'copied') toast.success(t('loans.card.copied'));
  if (outcome === 'failed') toast.error(t('loans.card.notShared'));
}
