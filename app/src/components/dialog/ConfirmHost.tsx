import {useEffect, useId} from 'react';
import {useTranslation} from '../../locales/useTranslation';
import {createSignal, useSignal} from '../signal';
import {Text} from '../Text';
import {openQuestion} from './confirm';
import {DialogFrame} from './DialogFrame';

const hosts = createSignal<string[]>([]);

/** Shows `confirm`'s question. iOS presents only from the topmost window, so the newest host asks. */
export function ConfirmHost() {
  const {t} = useTranslation();
  const id = useId();
  const question = useSignal(openQuestion);
  const isTopmost = useSignal(hosts).at(-1) === id;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter(host => host !== id));
  }, [id]);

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
