import {candidatesFor} from '@field/core/centers/members';
import type {Client} from '@field/core/clients/client';
import type {Group} from '@field/core/centers/group';
import {revision} from '@field/offline/store/edits';
import {isSaved, useBook, useStore} from '../../../components/context/storeHooks';
import {Chooser} from '../../../components/dialog/Chooser';
import {relativeText} from '../../../components/records/clientName';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {group: Group; onClose(): void};

export function LeaderChooser({group, members, onClose}: Props & {members: Client[]}) {
  const {t} = useTranslation();
  const store = useStore();
  return (
    <Chooser
      title={t('groups.chooseLeader')}
      options={members
        .filter(({status}) => status !== 'closed')
        .map(client => ({
          value: client.id,
          label: client.displayName,
          detail: relativeText(client),
        }))}
      value={group.leaderClientId}
      onChoose={async leaderClientId =>
        isSaved(await store.save([revision('group', group.id, {leaderClientId})]))
      }
      onClose={onClose}
    />
  );
}

export function MemberChooser({group, onClose}: Props) {
  const {t} = useTranslation();
  const store = useStore();
  const options = useBook(
    book =>
      candidatesFor(book, group).map(({id, displayName, groupId, relativeName}) => {
        const present = book.get('group', groupId);
        const move = present?.leaderClientId === id ? 'groups.leadsOther' : 'groups.movesFrom';
        const place = present ? t(move, {name: present.name}) : t('groups.inNoGroup');
        const detail = [relativeText({relativeName}), place].filter(Boolean).join('\n');
        return {value: id, label: displayName, detail};
      }),
    [group, t],
  );
  return (
    <Chooser
      title={t('groups.addMember')}
      options={options}
      emptyText={t('groups.noCandidates')}
      onChoose={async id =>
        isSaved(await store.save([revision('client', id, {groupId: group.id})]))
      }
      onClose={onClose}
    />
  );
}
