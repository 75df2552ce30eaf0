import {Divider} from '../../../components/Card';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useOwnReviews} from './useOwnReviews';

/** Tells an officer, on Home, that the branch has decided held work. */
export function UnseenDecisions() {
  const {t} = useTranslation();
  const stack = useStack();
  const {unseen} = useOwnReviews();
  if (unseen.length === 0) return null;
  const dismissed = unseen.filter(({status}) => status === 'dismissed').length;
  return (
    <>
      <Divider />
      <ListRow
        icon="clipboard-check"
        iconTone={dismissed > 0 ? 'warning' : 'success'}
        title={t('decisions.unseen', {count: unseen.length})}
        detail={dismissed > 0 ? t('decisions.dismissed', {count: dismissed}) : undefined}
        tone="danger"
        onPress={() => stack.navigate('Sync')}
      />
    </>
  );
}
