import {markDecisionsSeen} from '@field/offline/review/ownReviews';
import {Card} from '../../../components/Card';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import {LongSection} from '../sync/LongSection';
import {DecisionRow} from './DecisionRow';
import {DecisionsLink} from './DecisionsLink';
import {HeldItemRow, HeldChangeRow} from './openRows';
import {useOwnReviews} from './useOwnReviews';

/** The Sync screen's part on held work: what the branch has just decided, and what it has yet to. */
export function BranchReviews() {
  const {t} = useTranslation();
  const store = useStore();
  const {open, unseen} = useOwnReviews();
  const markSeen = async () => isSaved(await markDecisionsSeen(store));
  return (
    <>
      <LongSection
        title={t('decisions.new')}
        link={{label: t('common.done'), onPress: markSeen}}
        items={unseen}>
        {shown => (
          <Card divided>
            {shown.map(item => (
              <DecisionRow key={item.id} item={item} />
            ))}
          </Card>
        )}
      </LongSection>
      <LongSection title={t('sync.sections.review')} items={open}>
        {shown => (
          <Card divided>
            {shown.map(held =>
              'seq' in held ? (
                <HeldChangeRow key={held.seq} pending={held} />
              ) : (
                <HeldItemRow key={held.id} item={held} />
              ),
            )}
          </Card>
        )}
      </LongSection>
      <DecisionsLink />
    </>
  );
}
