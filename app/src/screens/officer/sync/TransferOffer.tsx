import type {Card} from '@field/core/clients/identifier';
import {transferRequestFor} from '@field/core/clients/transferRequest';
import {creation} from '@field/offline/store/edits';
import type {PendingChange} from '@field/offline/store/pendingChange';
import {isSaved, useBook, useRecord, useStore} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceButton} from './ChoiceButton';

const TONES = {open: 'primary', granted: 'success', declined: 'warning'} as const;

type Props = {card: Card; refused: PendingChange; isHolderKnown: boolean};

/** For a number that a colleague's client holds: the way to ask for her, and then the answer. */
export function TransferOffer({card, refused: {subject, changes}, isHolderKnown}: Props) {
  const {t} = useTranslation();
  const [store, isAdmin] = [useStore(), useIsAdmin()];
  const {type, label, value} = card;
  const center = useRecord('center', subject.centerId);
  const savedAt = changes[0]?.at ?? 0;
  const status = useBook(
    book => transferRequestFor(book, store.owner.id, card, savedAt)?.status,
    [type, label, value, savedAt],
  );
  const canAsk = center && !isAdmin && !isHolderKnown && status !== 'open';

  async function ask() {
    const fields = {type, label, value, name: subject.name, centerId: subject.centerId};
    isSaved(await store.save(newId => [creation('transferRequest', newId(), fields)]));
  }

  return (
    <>
      {status && (
        <Notice
          tone={TONES[status]}
          title={t(`transfers.${status}.title`)}
          detail={t(`transfers.${status}.detail`)}
        />
      )}
      {canAsk && (
        <ChoiceButton
          label={t('transfers.ask')}
          outcome={t('transfers.askDetail', {center: center.name})}
          onPress={ask}
        />
      )}
    </>
  );
}
