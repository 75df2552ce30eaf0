import {toTypedPersonal} from '@field/core/clients/personalForm';
import type {Client} from '@field/core/clients/client';
import {ageOn} from '@field/core/values/dates';
import {Card, Divider} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {FactRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LookAlikeNotices} from '../../officer/clientForms/LookAlikeNotices';
import {familyOf, memberFacts} from '../../officer/family/members';
import {addressesOf, identifiersOf} from '../../officer/profile/clientParts';
import {ClientSummary} from '../../officer/profile/ClientSummary';
import {IdentifierRow} from '../../officer/profile/IdentifierRow';

/** Who is asking for a loan, and which other clients may be the same person. */
export function Applicant({client}: {client: Client}) {
  const {t} = useTranslation();
  const stack = useStack();
  const branch = useBranch();
  const today = useToday();
  const {id} = client;
  const identifiers = useBook(book => identifiersOf(book, id), [id]);
  const addresses = useBook(book => addressesOf(book, id), [id]);
  const family = useBook(book => familyOf(book, id), [id]);
  const age = ageOn(client.dateOfBirth, today);
  return (
    <Section
      title={t('loans.applicant.title')}
      link={{
        label: t('loans.applicant.profile'),
        onPress: () => stack.push('Client', {clientId: id}),
      }}>
      <LookAlikeNotices typed={toTypedPersonal(client, {branch, today})} clientId={id} />
      <Card>
        <ClientSummary client={client} />
        <Column gap="none">
          <Divider />
          {identifiers.map(identifier => (
            <IdentifierRow key={identifier.id} identifier={identifier} />
          ))}
          <FactRow
            icon="cake-variant"
            label={t('loans.applicant.age')}
            value={
              client.birthDateEstimated
                ? t('profile.personal.about', {age})
                : t('family.age', {count: age})
            }
          />
          {addresses.map(address => (
            <FactRow
              key={address.id}
              icon={address.type === 'home' ? 'home' : 'store'}
              label={t(`words.addressType.${address.type}`)}
              value={[address.line, address.landmark, address.village, address.district]
                .filter(Boolean)
                .join(', ')}
            />
          ))}
          <FactRow
            icon="account-group"
            label={t('family.title')}
            value={
              family
                .map(member => t('records.fact', {label: member.name}) + memberFacts(member, today))
                .join('\n') || t('family.empty')
            }
          />
        </Column>
      </Card>
    </Section>
  );
}
