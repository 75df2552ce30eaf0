import type {ComponentProps} from 'react';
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

type Look = Pick<ComponentProps<typeof Touchable>, 'role' | 'style' | 'children'>;

const Toggle = ({label, value, onChange, ...rest}: Props & Look) => (
  <Touchable {...rest} aria-label={label} aria-checked={value} onPress={() => onChange(!value)} />
);

/** With `bare`, only screen readers get the label. */
export function Checkbox({bare, ...props}: Props & {bare?: boolean}) {
  return (
    <Toggle {...props} role="checkbox" style={bare && styles.bare}>
      <Row>
        <Icon
          name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          tone={props.value ? 'success' : 'neutral'}
        />
        {!bare && <Text>{props.label}</Text>}
      </Row>
    </Toggle>
  );
}

export function SwitchRow(props: Props) {
  return (
    <Toggle {...props} role="switch">
      <Row>
        <Column grow>
          <Text>{props.label}</Text>
        </Column>
        <Icon
          name={props.value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={48}
          tone={props.value ? 'success' : 'neutral'}
        />
      </Row>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  bare: {alignItems: 'center'},
});
