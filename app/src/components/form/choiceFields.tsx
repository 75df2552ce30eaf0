import {type ReactNode, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useTranslation} from '../../locales/useTranslation';
import {Chooser, type Option} from '../dialog/Chooser';
import {Icon, type IconName} from '../Icon';
import {RadioChips} from '../RadioChips';
import {Text} from '../Text';
import {space} from '../theme';
import {SwitchRow} from '../toggles';
import {Touchable} from '../Touchable';
import {boxStyles, FieldFrame, type FieldProps} from './FieldFrame';

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  onChange?: (value: Value) => void;
};

function useChoice<Value>({name, onChange}: Pick<Props<Value>, 'name' | 'onChange'>) {
  const {field, fieldState} = useController({name});
  function choose(value: Value) {
    field.onChange(value);
    onChange?.(value);
  }
  return {value: field.value as Value, error: fieldState.error?.message, choose};
}

/** A few options, all in view. `children` are further chips, such as "+ New". */
export function ChoiceChips<Value extends string | number>(
  props: Props<Value> & {children?: ReactNode},
) {
  const {value, error, choose} = useChoice(props);
  return (
    <FieldFrame {...props} error={error}>
      <RadioChips {...props} value={value} onChange={choose} />
    </FieldFrame>
  );
}

/** Many options, in a dialog that can be searched. */
export function SelectField<Value extends string | number>(
  props: Props<Value> & {icon?: IconName; emptyText?: string},
) {
  const {label, options, icon, emptyText} = props;
  const {t} = useTranslation();
  const {value, error, choose} = useChoice(props);
  const [isChoosing, setChoosing] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? t('common.choose');
  return (
    <FieldFrame {...props} error={error}>
      <Touchable
        aria-label={t('common.labelled', {label, value: shown})}
        onPress={() => setChoosing(true)}
        style={[boxStyles.box, styles.select, !!error && boxStyles.invalid]}>
        {icon && <Icon name={icon} size={20} tone="primary" />}
        <Text tone={chosen ? 'plain' : 'neutral'} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {isChoosing && (
        <Chooser
          {...{title: label, options, value, emptyText}}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField({name, label}: Pick<FieldProps, 'name' | 'label'>) {
  const {value, choose} = useChoice<boolean>({name});
  return <SwitchRow label={label} value={value} onChange={choose} />;
}

const styles = StyleSheet.create({
  select: {paddingRight: space.sm, paddingVertical: space.xs},
  shown: {flex: 1},
});
