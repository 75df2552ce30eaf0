import {shareText} from '../device/share';
import {toast} from './toast/toast';

/** Opens the share sheet, and says so where the text was copied instead or could not be shared. */
export async function offerText(text: string, words: {copied: string; failed: string}) {
  const outcome = await shareText(text);
  if (outcome === 'copied') toast.success(words.copied);
  if (outcome === 'failed') toast.error(words.failed);
}
