import type {Visit} from '@field/core/paths/visit';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {IconLine, ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

const ICONS = {onboarding: 'account-plus', collection: 'cash-multiple', followUp: 'walk'} as const;

export function VisitRow({visit, detail}: {visit: Visit; detail: string}) {
  const {t} = useTranslation();
  const {id, purpose, note, lat} = visit;
  return (
    <ListRow
      icon={ICONS[purpose]}
      iconTone="success"
      title={t(`words.visitPurpose.${purpose}`)}
      detail={detail}>
      {!!note && <Text>{note}</Text>}
      {lat === undefined && <IconLine icon="map-marker-off" text={t('visits.noPosition')} />}
      <SyncBadge id={id} />
    </ListRow>
  );
}
