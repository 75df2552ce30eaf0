import {useState} from 'react';
import type {Change} from '@field/core/records/change';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {decidedTogether, partsOf, type ReviewGroup, type Verdict} from '@field/core/review/groups';
import {previewApplying} from '@field/offline/review/preview';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {describeHeld} from '../../officer/sync/describeHeld';
import {type Deciding, DecisionDialog} from './DecisionDialog';
import {HeldChanges} from './HeldChanges';

/** The visit that an onboarding records beside it is nothing to decide. */
const isWorthShowing = ({entity}: Change, position: number) => position === 0 || entity !== 'visit';

/** The buttons of one part, which also decide what that part cannot do without. */
function PartChoices({item, title}: {item: ReviewItem; title: string}) {
  const {t} = useTranslation();
  const store = useStore();
  const [deciding, setDeciding] = useState<Deciding>();
  const itemsFor = (status: Verdict) => decidedTogether([item], status, store.book);
  const buttonFor = (status: Verdict, verb: 'apply' | 'dismiss') => {
    const choice = {status, label: t(`reviews.${verb}`)};
    return (
      <Button
        variant="link"
        tone={status === 'applied' ? 'success' : 'danger'}
        label={t(`reviews.part.${verb}`)}
        spokenLabel={t('reviews.part.spoken', {label: t(`reviews.part.${verb}`), title})}
        onPress={() => setDeciding({choice, items: itemsFor(status)})}
      />
    );
  };
  return (
    <Row wrap gap="lg">
      {buttonFor('dismissed', 'dismiss')}
      {!previewApplying(itemsFor('applied'), store).refused && buttonFor('applied', 'apply')}
      {deciding && <DecisionDialog {...deciding} onClose={() => setDeciding(undefined)} />}
    </Row>
  );
}

/** Each save of a group. The card's title is that of the first. */
export function HeldParts({group}: {group: ReviewGroup}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const [isOneByOne, setOneByOne] = useState(false);
  const parts = partsOf(group);
  return (
    <Column gap="sm">
      {parts.map((item, index) => {
        const {title} = describeHeld(item, store, formats);
        return (
          <Column key={item.id} gap="sm">
            <Divider />
            {index > 0 && <Text variant="strong">{title}</Text>}
            {item.work?.filter(isWorthShowing).map((change, position) => (
              <HeldChanges key={change.id} change={change} isTitled={position > 0} />
            ))}
            {isOneByOne && parts.length > 1 && <PartChoices {...{item, title}} />}
          </Column>
        );
      })}
      {!isOneByOne && parts.length > 1 && (
        <Row>
          <Button
            variant="link"
            label={t('reviews.part.oneByOne', {count: parts.length})}
            onPress={() => setOneByOne(true)}
          />
        </Row>
      )}
    </Column>
  );
}
