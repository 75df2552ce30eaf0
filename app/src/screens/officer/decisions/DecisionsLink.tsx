import {isOpen} from '@field/core/review/heldChanges';
import {Card} from '../../../components/Card';
import {useRecords} from '../../../components/context/storeHooks';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** Leads to the decided items, once there are any. */
export function DecisionsLink() {
  const {t} = useTranslation();
  const stack = useStack();
  if (useRecords('reviewItem').every(isOpen)) return null;
  return (
    <Card dense>
      <ListRow
        icon="history"
        title={t('decisions.title')}
        onPress={() => stack.navigate('Decisions')}
      />
    </Card>
  );
}
