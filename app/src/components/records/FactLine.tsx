import {useTranslation} from '../../locales/useTranslation';
import {Text} from '../Text';

/** One field of a record on one line: its grey name, then its value. */
export function FactLine({label, value}: {label: string; value: string}) {
  const {t} = useTranslation();
  return (
    <Text variant="detail">
      {t('records.fact', {label})}
      <Text variant="label">{value}</Text>
    </Text>
  );
}
