import {type ReviewGroup, unappliedCreatorsOf} from '@field/core/review/groups';
import {holdsCash} from '@field/core/review/heldChanges';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describeHeld} from '../../officer/sync/describeHeld';

/** Names the other held work that would create a client or account which these items need. */
export function MissingRecords({items}: {items: ReviewGroup}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const creators = useBook(book => unappliedCreatorsOf(items, book), [items]);
  const whenDismissed = holdsCash(items[0]) ? 'cashOfDismissed' : 'buildsOnDismissed';
  return creators.map(creator => (
    <Text key={creator.id} tone="warning">
      {t(`reviews.advice.${creator.status === 'open' ? 'cashWaitsFor' : whenDismissed}`, {
        title: describeHeld(creator, store, formats).title,
      })}
    </Text>
  ));
}
