import {StyleSheet} from 'react-native';
import {pinOf} from '@field/core/clients/addressForm';
import {type Address, addressTexts} from '@field/core/clients/address';
import type {Center} from '@field/core/centers/center';
import {fieldsExcept} from '@field/core/records/entity';
import {metersBetween} from '@field/core/values/geo';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {useFormats} from '../../../components/context/workspace';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {distanceText} from '../../../components/map/distanceText';
import {PlaceMap} from '../../../components/map/PlaceMap';
import {Pill} from '../../../components/Pill';
import {factsIn} from '../../../components/records/fieldText';
import {SyncLink} from '../../../components/records/SyncBadge';
import {useWording} from '../../../components/records/useWording';
import {IconLine} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {space, type Tone} from '../../../components/theme';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';
import {addressName} from './clientParts';

type Props = {
  address: Address;
  center?: Center;
  onMakePrimary: Action;
  onEdit: Action;
  onDelete: Action;
};

export function AddressCard({address, center, onMakePrimary, onEdit, onDelete}: Props) {
  const {t} = useTranslation();
  const {type, line, village, district, isPrimary} = address;
  const texts = factsIn('address', address, fieldsExcept(addressTexts, 'line'), useWording());
  const name = addressName(address);
  const link = (action: string, onPress: Action, tone?: Tone) => (
    <Button
      variant="link"
      label={action}
      spokenLabel={t('profile.addresses.spoken', {action, name})}
      {...{onPress, tone}}
    />
  );
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row>
        <Icon name={type === 'home' ? 'home' : 'store'} tone="success" />
        <Column grow>
          <Text variant="strong">{t(`words.addressType.${type}`)}</Text>
        </Column>
        {isPrimary && <Pill label={t('profile.addresses.primary')} />}
      </Row>
      <Column gap="none">
        {!!line && <Text>{line}</Text>}
        <Text>{t('profile.addresses.place', {village, district})}</Text>
        {texts.map(({label, value}) => (
          <Text key={label} variant="detail">
            {t('records.fact', {label}) + value}
          </Text>
        ))}
      </Column>
      <Pin address={address} center={center} />
      <SyncLink id={address.id} />
      <Column gap="none">
        <Divider />
        <Row gap="lg" wrap>
          {!isPrimary && link(t('profile.addresses.makePrimary'), onMakePrimary)}
          <Column grow />
          {link(t('common.edit'), onEdit)}
          {link(t('common.delete'), onDelete, 'danger')}
        </Row>
      </Column>
    </Card>
  );
}

function Pin({address, center}: Pick<Props, 'address' | 'center'>) {
  const {t} = useTranslation();
  const formats = useFormats();
  const [door, meeting] = [pinOf(address), pinOf(center ?? {})];
  if (!door) return <IconLine icon="crosshairs-question" text={t('profile.addresses.noPin')} />;

  const {accuracyM} = address;
  const pin =
    accuracyM === undefined
      ? t('profile.addresses.pinned')
      : t('profile.addresses.pinnedTo', {meters: Math.round(accuracyM)});
  const distance = meeting && distanceText(metersBetween(door, meeting), formats);
  return (
    <>
      <PlaceMap pins={[{...door, id: address.id, title: addressName(address)}]} height={120} />
      <IconLine
        icon="crosshairs-gps"
        text={distance ? t('profile.addresses.fromCenter', {pin, distance}) : pin}
      />
    </>
  );
}

const styles = StyleSheet.create({card: {gap: space.sm, paddingBottom: 0}});
