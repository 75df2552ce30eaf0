import {LinkError} from '@field/offline/http/linkError';
import {t} from './i18n';

/** Words for anything that was thrown. A refusal comes with the server's own sentence. */
export function errorText(error: unknown): string {
  if (!(error instanceof LinkError)) return t('common.failed');
  return error.kind === 'refused' ? error.message : t(`link.error.${error.kind}`);
}
