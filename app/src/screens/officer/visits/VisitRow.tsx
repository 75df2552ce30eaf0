import {canDeleteVisit, type Visit} from '@field/core/paths/visit';
import {deletion} from '@field/offline/store/edits';
import {useFormats, useProfile, useToday} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {IconLine, ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useRemoval} from '../profile/useRemoval';

const ICONS = {onboarding: 'account-plus', collection: 'cash-multiple', followUp: 'walk'} as const;

export function VisitRow({visit, detail}: {visit: Visit; detail: string}) {
  const {t} = useTranslation();
  const {id, purpose, note, lat} = visit;
  const [actor, today, formats, askAndRemove] = [
    useProfile(),
    useToday(),
    useFormats(),
    useRemoval(),
  ];
  const remove = () =>
    askAndRemove([deletion('visit', id)], {
      title: t('visits.confirmDelete'),
      detail: t('visits.confirmDeleteDetail'),
      done: t('visits.deleted'),
    });
  return (
    <ListRow
      icon={ICONS[purpose]}
      iconTone="success"
      title={t(`words.visitPurpose.${purpose}`)}
      detail={detail}
      action={
        canDeleteVisit(visit, {actor, today, branch: actor.branch}) && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('visits.delete', {time: formats.time(visit.at)})}
            onPress={remove}
          />
        )
      }>
      {!!note && <Text>{note}</Text>}
      {lat === undefined && <IconLine icon="map-marker-off" text={t('visits.noPosition')} />}
      <SyncBadge id={id} />
    </ListRow>
  );
}
