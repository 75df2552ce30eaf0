import {memo, useState, useSyncExternalStore} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AMOUNT_COLUMNS, type AmountColumn} from '@field/core/collections/sheetDraft';
import {useStore} from '../../../components/context/storeHooks';
import {boxStyles} from '../../../components/form/FieldFrame';
import {distinctName} from '../../../components/records/clientName';
import {Text} from '../../../components/Text';
import {colors, fontSize, NARROW_TEXT_SCALE, space} from '../../../components/theme';
import {Checkbox} from '../../../components/toggles';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import type {DraftEditor} from './draftEditor';
import {columnStyles, RowLayout} from './sheetParts';
import {useRowNote} from './useRowNote';

const ACCOUNT_OF = {collected: 'loanAccountId', savings: 'savingsAccountId'} as const;

type Props = {
  editor: DraftEditor;
  index: number;
  name: string;
  relativeName?: string;
  position: number;
  fontScale: number;
};

const [DIGIT_WIDTH, FRAME_WIDTH, MOST_DIGITS] = [0.6 * fontSize.body, 12, 10];

/** An input does not grow with its text as a label does. */
const widthFor = ({length}: string, fontScale: number) =>
  FRAME_WIDTH +
  Math.min(length, MOST_DIGITS) * DIGIT_WIDTH * Math.min(fontScale, NARROW_TEXT_SCALE);

export const EditableRow = memo(
  ({editor, index, name, relativeName, position, fontScale}: Props) => {
    const {t} = useTranslation();
    const row = useSyncExternalStore(editor.draft.subscribe, () => editor.draft.get().rows[index]);
    const [focused, setFocused] = useState<AmountColumn>();
    const note = useRowNote(editor, row);
    const {book} = useStore();
    if (!row) return null;
    const figures = editor.check(row);
    const numbered = (text: string) =>
      position > 1 ? t('collections.row.further', {name: text, position}) : text;
    const spokenName = distinctName(row.clientId, book) ?? name;

    const input = (column: AmountColumn) => {
      if (!row[ACCOUNT_OF[column]]) return <View key={column} style={columnStyles[column]} />;
      const isInvalid = figures.problems.some(({field}) => field === column);
      return (
        <TextInput
          key={column}
          aria-label={t(`collections.row.${column}`, {name: numbered(spokenName)})}
          aria-invalid={isInvalid}
          inputMode="decimal"
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          maxFontSizeMultiplier={NARROW_TEXT_SCALE}
          placeholder="0"
          placeholderTextColor={colors.secondaryText}
          value={row[column]}
          onChangeText={text => editor.setAmount(index, column, text)}
          onFocus={() => setFocused(column)}
          onBlur={() => setFocused(current => (current === column ? undefined : current))}
          style={[
            boxStyles.box,
            styles.input,
            columnStyles[column],
            {width: widthFor(row[column], fontScale)},
            focused === column && boxStyles.focused,
            isInvalid && boxStyles.invalid,
          ]}
        />
      );
    };

    return (
      <RowLayout
        name={numbered(name)}
        relativeName={relativeName}
        asked={row}
        figures={figures}
        isInvalid={figures.problems.length > 0}
        attendance={
          position === 1 && (
            <Checkbox
              bare
              label={t('collections.row.present', {name: spokenName})}
              value={row.attended}
              onChange={attended => editor.setAttendance(row.clientId, attended)}
            />
          )
        }
        amounts={AMOUNT_COLUMNS.map(input)}
        notes={
          (!!note || figures.problems.length > 0) && (
            <>
              {!!note && (
                <Text variant="detail" tone="warning">
                  {note}
                </Text>
              )}
              {figures.problems.map(problem => (
                <Text key={problem.field} variant="detail" tone="danger" role="alert">
                  {t('common.labelled', {
                    label: t(`collections.${problem.field}`),
                    value: problemText(problem),
                  })}
                </Text>
              ))}
            </>
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  input: {
    paddingLeft: 0,
    paddingRight: space.sm,
    fontSize: fontSize.body,
    color: colors.text,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
