import type {ListedCenter} from '@field/core/centers/directory';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin, useToday} from '../../../components/context/workspace';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {IconLine, ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {dotted, nextSlotText} from './meetingText';

export function CenterCard({listed}: {listed: ListedCenter}) {
  const {t} = useTranslation();
  const [formats, today, stack, isAdmin] = [useFormats(), useToday(), useStack(), useIsAdmin()];
  const {center, nextOn, openClients} = listed;
  const officer = useRecord('officer', isAdmin ? center.officerId : undefined);
  const place = dotted(center.village, center.meetingPlace);
  return (
    <Card dense>
      <ListRow title={center.name} onPress={() => stack.navigate('Center', {centerId: center.id})}>
        <IconLine
          icon={nextOn ? 'calendar-clock' : 'calendar-remove'}
          tone={nextOn === today ? 'success' : undefined}
          text={nextSlotText(listed, today, formats)}
        />
        {!!place && <IconLine icon="map-marker" text={place} singleLine />}
        <IconLine
          icon="account-group"
          text={dotted(t('centers.clients', {count: openClients}), officer?.name)}
        />
        {officer?.active === false && !center.closed && (
          <IconLine
            icon="alert"
            tone="warning"
            text={t('centers.detail.officerInactive', officer)}
          />
        )}
        <SyncBadge id={center.id} />
      </ListRow>
    </Card>
  );
}
