import {useTranslation} from '../../locales/useTranslation';
import {createSignal, useSignal} from '../signal';
import {Text} from '../Text';
import {useIsTopmost} from '../useIsTopmost';
import {openQuestion} from './confirm';
import {DialogFrame} from './DialogFrame';

const hosts = createSignal<string[]>([]);

/** Shows `confirm`'s question. iOS presents only from the topmost window, so the newest host asks. */
export function ConfirmHost() {
  const {t} = useTranslation();
  const question = useSignal(openQuestion);
  const isTopmost = useIsTopmost(hosts);
  if (!question || !isTopmost) return null;
  const {title, detail, confirmLabel, cancelLabel = t('common.cancel'), tone, answer} = question;
  return (
    <DialogFrame
      title={title}
      onClose={() => answer(false)}
      cancel={{label: cancelLabel}}
      action={{label: confirmLabel, tone, onPress: () => answer(true)}}>
      {!!detail && <Text>{detail}</Text>}
    </DialogFrame>
  );
}
