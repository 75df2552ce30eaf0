import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {colors, TOUCH_TARGET} from './theme';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

/** With `bare`, only screen readers get the label. */
export function Checkbox({label, value, onChange, disabled, bare}: Props & {bare?: boolean}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={bare && styles.bare}>
      <Row>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          tone={value ? 'success' : 'neutral'}
        />
        {!bare && <Text>{label}</Text>}
      </Row>
    </Touchable>
  );
}

export function SwitchRow({label, detail, value, onChange, disabled}: Props & {detail?: string}) {
  return (
    <Row style={styles.row}>
      <Column grow gap="none">
        <Text onPress={() => disabled || onChange(!value)}>{label}</Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </Column>
      <Switch
        aria-label={label}
        color={colors.success}
        hitSlop={14}
        value={value}
        disabled={disabled}
        onValueChange={next => void onChange(next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bare: {alignItems: 'center'},
  row: {minHeight: TOUCH_TARGET},
});
