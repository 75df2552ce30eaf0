import {useState} from 'react';
import {Keyboard} from 'react-native';
import {cashInHand} from '@field/core/collections/sheet';
import {submitSheet} from '@field/offline/lending/sheets';
import {Button} from '../../../components/Button';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {useSignal} from '../../../components/signal';
import {Text} from '../../../components/Text';
import {NARROW_TEXT_SCALE} from '../../../components/theme';
import {usePositionAtHand} from '../../../components/position/usePositionAtHand';
import {useTranslation} from '../../../locales/useTranslation';
import type {DraftEditor} from './draftEditor';
import {RecapDialog} from './RecapDialog';
import {useBareAmount} from './sheetParts';

export function SubmitBar({editor}: {editor: DraftEditor}) {
  const {t} = useTranslation();
  const [store, {money}, bare] = [useStore(), useFormats(), useBareAmount()];
  const draft = useSignal(editor.draft);
  const position = usePositionAtHand();
  const [isRecapShown, setRecapShown] = useState(false);
  const totals = editor.totals(draft.rows);
  const invalid = draft.rows.filter(row => editor.check(row).problems.length > 0);

  async function showRecap() {
    Keyboard.dismiss();
    setRecapShown(await editor.save());
  }

  return (
    <>
      <Column gap="none" accessible>
        <Text variant="detail" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {t('collections.running', {
            collected: bare(totals.collectedTotal),
            due: bare(totals.dueTotal),
            savings: bare(totals.savingsTotal),
          })}
        </Text>
        {invalid[0] ? (
          <Text variant="label" maxFontSizeMultiplier={NARROW_TEXT_SCALE} tone="danger">
            {t('collections.mend', {count: invalid.length, name: invalid[0].clientName})}
          </Text>
        ) : (
          <Text variant="strong" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
            {t('collections.cash', {amount: money(cashInHand(totals))})}
          </Text>
        )}
      </Column>
      <Button
        tone="success"
        label={t('collections.submit')}
        disabled={invalid.length > 0}
        onPress={showRecap}
      />
      {isRecapShown && (
        <RecapDialog
          editor={editor}
          onConfirm={() =>
            submitSheet(store, draft, position.fix).then(position.followSave).then(isSaved)
          }
          onClose={() => setRecapShown(false)}
        />
      )}
    </>
  );
}
