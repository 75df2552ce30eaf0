import {type Center, centerTexts} from '@field/core/centers/center';
import {Button} from '../../../components/Button';
import {CallButton} from '../../../components/CallButton';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {factsIn} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {FactRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {CenterPin} from './CenterPin';

/** Where the center meets, and whom to ask. */
export function CenterPlace({center}: {center: Center}) {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const officer = useRecord('officer', center.officerId);
  const {village, meetingPlace, contactName, contactPhone, notes, ...rest} = center;
  const otherTexts = factsIn('center', rest, Object.keys(centerTexts.shape), useWording());
  const phone = contactPhone && formats.phone(contactPhone);

  return (
    <Card dense>
      <CenterPin center={center} />
      {!!village && (
        <FactRow icon="home-group" label={t('centers.detail.village')} value={village} />
      )}
      {!!meetingPlace && (
        <FactRow icon="tree" label={t('centers.detail.place')} value={meetingPlace} />
      )}
      {!!(contactName ?? phone) && (
        <FactRow
          icon="phone"
          label={t('centers.detail.contact')}
          value={[contactName, phone].filter(Boolean).join('\n')}
          trailing={
            !!contactPhone && <CallButton phone={contactPhone} name={contactName ?? contactPhone} />
          }
        />
      )}
      {!!notes && <FactRow icon="note-text" label={t('centers.detail.notes')} value={notes} />}
      {otherTexts.map(fact => (
        <FactRow key={fact.label} icon="text-short" {...fact} />
      ))}
      {officer && <FactRow icon="account-tie" label={t('centers.officer')} value={officer.name} />}
      {!(meetingPlace ?? contactName ?? phone) && (
        <Button
          variant="link"
          icon="plus"
          label={t('centers.detail.addPlace')}
          onPress={() => stack.navigate('CenterForm', {centerId: center.id})}
        />
      )}
    </Card>
  );
}
