import type {ReactNode} from 'react';
import {Chip, ChipRow} from './Chip';
import type {Option} from './dialog/Chooser';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Further chips, such as "+ New". */
  children?: ReactNode;
};

/** One choice among a few, all in view. In a form, use `ChoiceChips`. */
export function RadioChips<Value extends string | number>(props: Props<Value>) {
  const {label, options, value, onChange} = props;
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {props.children}
    </ChipRow>
  );
}
