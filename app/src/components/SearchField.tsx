import {StyleSheet, TextInput} from 'react-native';
import {useTranslation} from '../locales/useTranslation';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {cardShadow, colors, fontSize, radius, space, TOUCH_TARGET} from './theme';

type Props = {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({label, value, onChange, autoFocus}: Props) {
  const {t} = useTranslation();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: fontSize.body,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
