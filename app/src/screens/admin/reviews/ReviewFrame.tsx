import {type ReactNode, useState} from 'react';
import {survivorFor} from '@field/core/clients/merge';
import {partsOf, type ReviewGroup} from '@field/core/review/groups';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {describeHeld} from '../../officer/sync/describeHeld';
import {type Choice, type Deciding, DecisionDialog} from './DecisionDialog';
import {MissingRecords} from './MissingRecords';

type Props = {
  items: ReviewGroup;
  why: string;
  choices: Choice[];
  /** A client who stands in the way, for the administrator to open. */
  clientId?: string;
  children?: ReactNode;
};

/** What every review card has: who, how much and why, then its body, then its choices. */
export function ReviewFrame({items, why, choices, clientId, children}: Props) {
  const {t} = useTranslation();
  const [store, today, stack, {book, formats}] = [useStore(), useToday(), useStack(), useWording()];
  const [deciding, setDeciding] = useState<Deciding>();
  const [first = items[0]] = partsOf(items);
  const {title, meeting, amount} = describeHeld(first, store, formats);
  const survivor = survivorFor(
    items.flatMap(({work = []}) => work),
    book,
  );
  const from = t('reviews.from', {
    name: recordName('officer', first.officerId, book),
    when: whenText(first.at, today, formats),
  });
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        {!!amount && <Text variant="display">{amount}</Text>}
        {!!meeting && <IconLine icon="calendar" text={meeting} />}
        <IconLine icon="account" text={from} />
      </Column>
      <Text>
        {survivor
          ? t('merge.lateWork', {
              name: survivor.displayName,
              center: recordName('center', survivor.centerId, book),
            })
          : why}
      </Text>
      <MissingRecords items={items} />
      {children}
      <ButtonRow>
        {choices.map(choice => (
          <Button
            key={choice.label}
            grow
            variant={choice.status === 'applied' ? 'filled' : 'outline'}
            tone={choice.status === 'applied' ? 'success' : 'danger'}
            label={choice.label}
            onPress={() => setDeciding({choice, items})}
          />
        ))}
        {clientId !== undefined && (
          <Button
            grow
            label={t('reviews.openClient')}
            onPress={() => stack.navigate('Client', {clientId})}
          />
        )}
      </ButtonRow>
      {deciding && <DecisionDialog {...deciding} onClose={() => setDeciding(undefined)} />}
    </Card>
  );
}
