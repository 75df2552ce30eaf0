import {t} from '../../locales/i18n';
import {createSignal} from '../signal';
import type {Tone} from '../theme';

type Question = {
  title: string;
  detail?: string;
  /** Names what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
};

export const openQuestion = createSignal<(Question & {answer(yes: boolean): void}) | undefined>(
  undefined,
);

/** Asks, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise(resolve => {
    function answer(yes: boolean) {
      openQuestion.set(undefined);
      resolve(yes);
    }
    openQuestion.set({...question, answer});
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t('common.unsaved.title'),
    detail: t('common.unsaved.detail'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.unsaved.keep'),
    tone: 'danger',
  });
