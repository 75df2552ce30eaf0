import {useState} from 'react';
import {useTranslation} from '../locales/useTranslation';
import {Chip} from './Chip';
import {Chooser, type Option} from './dialog/Chooser';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** Opens a chooser; once set, it shows the choice, and a tap clears it. */
export function FilterChip<Value extends string | number>(props: Props<Value>) {
  const {label, options, value, onChange} = props;
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        aria-label={chosen ? t('common.clearFilter', {label, choice: chosen.label}) : label}
        selected={!!chosen}
        trailingIcon={chosen ? 'close' : 'menu-down'}
        onPress={() => (chosen ? onChange(undefined) : setChoosing(true))}
      />
      {choosing && (
        <Chooser
          title={label}
          options={options}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
