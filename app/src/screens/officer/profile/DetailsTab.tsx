import {type Client, clientTexts} from '@field/core/clients/client';
import {fieldsExcept} from '@field/core/records/entity';
import {ageOn} from '@field/core/values/dates';
import {Button} from '../../../components/Button';
import {CallButton} from '../../../components/CallButton';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Page} from '../../../components/Page';
import {factsIn, fieldLabel, fieldText} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {FactRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {identifiersOf} from './clientParts';
import {IdentifierRow} from './IdentifierRow';
import {MissingPrompts} from './MissingPrompts';

/** The header may cut a longer name, so it is repeated in full. */
const SHORT_NAME = 20;

const GENDER_ICONS = {female: 'gender-female', male: 'gender-male', other: 'human'} as const;

export function DetailsTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const {navigate} = useStack();
  const [today, formats] = [useToday(), useFormats()];
  const wording = useWording();
  const client = useRecord('client', clientId);
  const identifiers = useBook(book => identifiersOf(book, clientId), [clientId]);
  if (!client) return null;
  return (
    <Page>
      <LeftOutNotices about={clientId} entities={['client', 'identifier']} />
      {client.status === 'closed' ? (
        <Notice
          tone="primary"
          title={fieldLabel('client', 'closeReason')}
          detail={fieldText('client', 'closeReason', client.closeReason, wording)}
        />
      ) : (
        <MissingPrompts client={client} />
      )}
      <Section
        title={t('profile.personal.title')}
        link={{
          label: t('common.edit'),
          spokenLabel: t('profile.personal.edit'),
          onPress: () => navigate('EditClient', {clientId}),
        }}>
        <PersonalFacts client={client} />
      </Section>
      <Section
        title={t('profile.identifiers.title')}
        add={{
          label: t('profile.identifiers.add'),
          onPress: () => navigate('EditIdentifier', {clientId}),
        }}>
        <Card divided>
          {identifiers.map(identifier => (
            <IdentifierRow key={identifier.id} identifier={identifier} />
          ))}
        </Card>
      </Section>
      <Row spread>
        <Text variant="detail">
          {t('profile.changed', {when: whenText(client.updatedAt, today, formats)})}
        </Text>
        <Button
          variant="link"
          icon="history"
          label={t('history.title')}
          onPress={() => navigate('History', {entity: 'client', id: clientId})}
        />
      </Row>
    </Page>
  );
}

function PersonalFacts({client}: {client: Client}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const texts = factsIn('client', client, fieldsExcept(clientTexts, 'phone'), useWording());
  const {dateOfBirth, gender, phone, displayName} = client;
  const age = ageOn(dateOfBirth, useToday());
  const birth = client.birthDateEstimated
    ? t('profile.personal.about', {age})
    : t('profile.personal.born', {age, date: formats.date(dateOfBirth)});

  return (
    <Card dense>
      {displayName.length > SHORT_NAME && (
        <FactRow icon="account" label={fieldLabel('client', 'displayName')} value={displayName} />
      )}
      <FactRow icon="cake-variant" label={fieldLabel('client', 'dateOfBirth')} value={birth} />
      <FactRow
        icon={GENDER_ICONS[gender]}
        label={fieldLabel('client', 'gender')}
        value={t(`words.gender.${gender}`)}
      />
      <FactRow
        icon="phone"
        label={fieldLabel('client', 'phone')}
        value={phone ? formats.phone(phone) : t('common.notSet')}
        tone={phone ? undefined : 'neutral'}
        trailing={!!phone && <CallButton phone={phone} name={displayName} />}
      />
      {texts.map(fact => (
        <FactRow key={fact.label} icon="text-short" {...fact} />
      ))}
    </Card>
  );
}
