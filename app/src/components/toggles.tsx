import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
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
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <Row>
        <Column grow gap="none">
          <Text>{label}</Text>
          {!!detail && <Text variant="detail">{detail}</Text>}
        </Column>
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={48}
          tone={value ? 'success' : 'neutral'}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bare: {alignItems: 'center'},
});
