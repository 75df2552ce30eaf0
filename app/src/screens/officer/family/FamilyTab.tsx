import {useState} from 'react';
import {type FamilyMember} from '@field/core/clients/familyMember';
import {deletion} from '@field/offline/store/edits';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout';
import {Page} from '../../../components/Page';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useRemoval} from '../profile/useRemoval';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {MemberDialog} from './MemberDialog';
import {familyOf, memberFacts} from './members';

export function FamilyTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const [form, setForm] = useState<{opened?: FamilyMember}>();
  const members = useBook(book => familyOf(book, clientId), [clientId]);
  return (
    <Page>
      <LeftOutNotices about={clientId} entities={['familyMember']} />
      <Section title={t('family.title')} add={{label: t('family.add'), onPress: () => setForm({})}}>
        {members.length === 0 ? (
          <EmptyState
            icon="account-group"
            title={t('family.empty')}
            detail={t('family.emptyDetail')}
          />
        ) : (
          <Card divided>
            {members.map(member => (
              <MemberRow key={member.id} member={member} onEdit={() => setForm({opened: member})} />
            ))}
          </Card>
        )}
      </Section>
      {form && <MemberDialog {...form} clientId={clientId} onClose={() => setForm(undefined)} />}
    </Page>
  );
}

function MemberRow({member, onEdit}: {member: FamilyMember; onEdit(): void}) {
  const {t} = useTranslation();
  const [askAndRemove, today] = [useRemoval(), useToday()];
  const {id, name} = member;

  const remove = () =>
    askAndRemove([deletion('familyMember', id)], {
      title: t('family.confirmDelete', {name}),
      detail: t('family.confirmDeleteDetail'),
      done: t('family.deleted'),
    });

  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      detail={memberFacts(member, today)}
      action={
        <Row gap="none">
          <IconButton
            icon="pencil"
            tone="primary"
            label={t('family.edit', {name})}
            onPress={onEdit}
          />
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('family.delete', {name})}
            onPress={remove}
          />
        </Row>
      }>
      <SyncBadge id={id} />
    </ListRow>
  );
}
