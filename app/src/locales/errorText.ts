import {t} from './i18n';

/** Words for anything that was thrown. */
export function errorText(_error: unknown): string {
  return t('common.failed');
}
