import {useState} from 'react';
import {type EnteredAmount, unusualAmounts} from '@field/core/collections/unusualAmounts';
import {useStore} from '../../../components/context/storeHooks';
import {Dialog} from '../../../components/dialog/Dialog';
import {Column} from '../../../components/layout';
import {distinctName} from '../../../components/records/clientName';
import {Text} from '../../../components/Text';
import {Checkbox} from '../../../components/toggles';
import {useTranslation} from '../../../locales/useTranslation';
import type {DraftEditor} from './draftEditor';
import {useBareAmount} from './sheetParts';
import {SheetRecap} from './SheetRecap';
import {SheetWarnings} from './SheetWarnings';

function UnusualAmount({name, column, amount, usual}: EnteredAmount) {
  const {t} = useTranslation();
  const bare = useBareAmount();
  const figures = {name, amount: bare(amount), usual: bare(usual)};
  return <Text>{t(`collections.unusual.${usual > 0 ? column : 'noUsual'}`, figures)}</Text>;
}

type Props = {editor: DraftEditor; onConfirm(): Promise<unknown>; onClose(): void};

/** The last look at a sheet. An amount far above the usual must be vouched for. */
export function RecapDialog({editor, onConfirm, onClose}: Props) {
  const {t} = useTranslation();
  const {book} = useStore();
  const {rows} = editor.draft.get();
  const [isVouchedFor, setVouchedFor] = useState(false);
  const unusual = unusualAmounts(
    book,
    rows.map(row => ({
      ...row,
      ...editor.check(row),
      clientName: distinctName(row.clientId, book) ?? row.clientName,
    })),
  );
  return (
    <Dialog
      title={t('collections.recap.title')}
      onClose={onClose}
      cancel={{label: t('common.back')}}
      action={{
        label: t('collections.recap.confirm'),
        tone: 'success',
        disabled: unusual.length > 0 && !isVouchedFor,
        onPress: onConfirm,
      }}>
      {unusual.length > 0 && (
        <Column gap="xs">
          <Text variant="strong" tone="warning" role="alert">
            {t('collections.unusual.title', {count: unusual.length})}
          </Text>
          {unusual.map((each, index) => (
            <UnusualAmount key={index} {...each} />
          ))}
          <Checkbox
            label={t('collections.unusual.vouch')}
            value={isVouchedFor}
            onChange={setVouchedFor}
          />
        </Column>
      )}
      <SheetWarnings isBrief editor={editor} />
      <SheetRecap totals={editor.totals(rows)} />
      <Text variant="detail">{t('collections.recap.final')}</Text>
    </Dialog>
  );
}
