import {useState} from 'react';
import {type GroupRoster, groupRoster} from '@field/core/centers/members';
import type {Client} from '@field/core/clients/client';
import {deletion, revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useBook, useRecord, useStore} from '../../../components/context/storeHooks';
import {confirm} from '../../../components/dialog/confirm';
import {GoneScreen} from '../../../components/GoneScreen';
import {IconButton} from '../../../components/IconButton';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {useClientName} from '../../../components/records/useClientName';
import {FactRow, ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {toast} from '../../../components/toast/toast';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {LeaderChooser, MemberChooser} from './choosers';
import {GroupNameDialog} from './GroupNameDialog';
import {MemberRow} from './MemberRow';
import {PendingMembers} from './PendingMembers';

export function GroupScreen({route: {params}}: ScreenProps<'Group'>) {
  const group = useRecord('group', params.groupId);
  const roster = useBook(book => group && groupRoster(book, group), [group]);
  return roster ? <GroupDetail {...roster} /> : <GoneScreen entity="group" />;
}

function GroupDetail({group, members, openMembers, leader}: GroupRoster) {
  const {t} = useTranslation();
  const [store, stack] = [useStore(), useStack()];
  const {id: groupId, centerId} = group;
  const center = useRecord('center', centerId);
  const nameOf = useClientName();
  const [dialog, setDialog] = useState<'name' | 'leader' | 'member'>();
  const onClose = () => setDialog(undefined);

  async function remove({id}: Client) {
    const agreed = await confirm({
      title: t('groups.removeQuestion', {name: nameOf({id}), group: group.name}),
      detail: t(id === leader?.id ? 'groups.removeLeaderDetail' : 'groups.removeDetail'),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    });
    if (agreed) isSaved(await store.save([revision('client', id, {groupId: null})]));
  }

  async function deleteGroup() {
    const edits = [deletion('group', groupId)];
    const [problem] = store.problemsWith(edits);
    if (problem) return toast.error(problemText(problem));
    const title = t('groups.deleteQuestion', {name: group.name});
    const agreed = await confirm({title, confirmLabel: t('common.delete'), tone: 'danger'});
    if (agreed && isSaved(await store.save(edits))) stack.goBack();
  }

  const actions = (
    <>
      <IconButton icon="pencil" label={t('groups.rename')} onPress={() => setDialog('name')} />
      <OverflowMenu
        choices={[
          {
            icon: 'account-arrow-right',
            label: t('groupMoves.one'),
            onPress: () => stack.navigate('MoveGroups', {centerId, groupId}),
          },
          {icon: 'delete', tone: 'danger', label: t('groups.delete'), onPress: deleteGroup},
        ]}
      />
    </>
  );
  const footer = !center?.closed && (
    <ButtonRow>
      <Button
        grow
        variant="outline"
        label={t('centers.members.newClient')}
        onPress={() => stack.navigate('Onboarding', {centerId, groupId})}
      />
      <Button
        grow
        tone="success"
        label={t('groups.addMember')}
        onPress={() => setDialog('member')}
      />
    </ButtonRow>
  );
  const chooseLeader = openMembers > 0 && (
    <Button
      variant="link"
      label={t(leader ? 'common.change' : 'common.choose')}
      spokenLabel={t(leader ? 'groups.changeLeader' : 'groups.chooseLeader')}
      onPress={() => setDialog('leader')}
    />
  );

  return (
    <Screen title={group.name} actions={actions} footer={footer}>
      <LeftOutNotices about={groupId} />
      <Card dense>
        {center && <FactRow icon="home-group" label={t('groups.center')} value={center.name} />}
        <FactRow
          icon="account-star"
          label={t('groups.leader')}
          value={leader ? nameOf(leader) : t('groups.noLeader')}
          tone={leader ? undefined : 'warning'}
          trailing={chooseLeader}
        />
      </Card>
      <SyncBadge id={groupId} />
      <PendingMembers members={members} />
      <Section title={t('groups.membersTitle')}>
        <Card divided>
          {members.map(client => (
            <MemberRow
              key={client.id}
              client={client}
              isLeader={client === leader}
              action={
                <IconButton
                  icon="account-minus-outline"
                  tone="danger"
                  label={t('groups.remove', {name: nameOf(client)})}
                  onPress={() => remove(client)}
                />
              }
            />
          ))}
          {members.length === 0 && (
            <ListRow title={t('groups.empty')} detail={t('groups.emptyDetail')} />
          )}
        </Card>
      </Section>
      {dialog === 'name' && <GroupNameDialog {...{centerId, group, onClose}} />}
      {dialog === 'leader' && <LeaderChooser {...{group, members, onClose}} />}
      {dialog === 'member' && <MemberChooser {...{group, onClose}} />}
    </Screen>
  );
}
