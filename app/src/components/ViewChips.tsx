import {Chip, ChipRow} from './Chip';
import type {Option} from './dialog/Chooser';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

/** Chooses what a screen shows, outside any form. */
export function ViewChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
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
    </ChipRow>
  );
}
