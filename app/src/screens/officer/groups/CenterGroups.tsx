import {useState} from 'react';
import type {GroupRoster} from '@field/core/centers/members';
import type {Center} from '@field/core/centers/center';
import {Card} from '../../../components/Card';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {useClientName} from '../../../components/records/useClientName';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {GroupNameDialog} from './GroupNameDialog';

export function CenterGroups({center, groups}: {center: Center; groups: GroupRoster[]}) {
  const {t} = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const add = {label: t('groups.add'), onPress: () => setAdding(true)};
  return (
    <Section title={t('groups.title')} add={center.closed ? undefined : add}>
      <Card divided>
        {groups.map(roster => (
          <GroupRow key={roster.group.id} {...roster} />
        ))}
        {groups.length === 0 && (
          <ListRow title={t('groups.none')} detail={t('groups.noneDetail')} />
        )}
      </Card>
      {isAdding && <GroupNameDialog centerId={center.id} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function GroupRow({group, openMembers, leader}: GroupRoster) {
  const {t} = useTranslation();
  const stack = useStack();
  const members = t('groups.members', {count: openMembers});
  const nameOf = useClientName();
  const lacksLeader = !leader && openMembers > 0;
  const unled = lacksLeader ? t('groups.leaderless', {members}) : members;
  return (
    <ListRow
      title={group.name}
      detail={leader ? t('groups.ledBy', {members, name: nameOf(leader)}) : unled}
      tone={lacksLeader ? 'warning' : undefined}
      onPress={() => stack.navigate('Group', {groupId: group.id})}>
      <SyncBadge id={group.id} />
    </ListRow>
  );
}
