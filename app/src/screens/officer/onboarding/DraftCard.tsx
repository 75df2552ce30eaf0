import {useMemo} from 'react';
import {displayNameOf} from '@field/core/clients/client';
import {type Draft, draftTable, filesOf, isBlank} from '@field/offline/onboarding/drafts';
import {Card} from '../../../components/Card';
import {isSaved, useLocalTable, useStore} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {stepCount} from './StepBar';

/** The latest first. */
export function useDrafts(): Draft[] {
  const drafts = useLocalTable(draftTable);
  return useMemo(
    () => drafts.filter(draft => !isBlank(draft)).sort((a, b) => b.savedAt - a.savedAt),
    [drafts],
  );
}

export function DraftCard({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const [store, stack, {folder}] = [useStore(), useStack(), useWorkspace()];
  const name = displayNameOf(draft.answers.personal) || t('onboarding.drafts.unnamed');

  async function discard() {
    const isSure = await confirm({
      title: t('onboarding.drafts.confirm'),
      detail: t('onboarding.drafts.confirmDetail', {name}),
      confirmLabel: t('common.discard'),
      cancelLabel: t('onboarding.drafts.keep'),
      tone: 'danger',
    });
    if (!isSure || !isSaved(await store.save([draftTable.consume(draft.id)]))) return;
    for (const file of filesOf(draft.answers)) await folder.remove(file.name);
  }

  return (
    <Card dense>
      <ListRow
        icon="pencil-outline"
        title={name}
        detail={t('onboarding.drafts.at', stepCount(draft.step))}
        onPress={() => stack.push('Onboarding', {draftId: draft.id})}
        trailing={
          <Text variant="label" maxFontSizeMultiplier={NARROW_TEXT_SCALE} tone="primary">
            {t('onboarding.drafts.resume')}
          </Text>
        }
        action={
          <IconButton
            icon="trash-can-outline"
            tone="neutral"
            label={t('onboarding.drafts.discard', {name})}
            onPress={discard}
          />
        }
      />
    </Card>
  );
}
