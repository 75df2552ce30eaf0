import {useState} from 'react';
import {openCentersOf} from '@field/core/centers/assignment';
import {byName} from '@field/core/values/order';
import type {IssuedPassword, OfficerSummary} from '@field/core/protocol/signIn';
import {ReadState} from '../../../components/api/ReadState';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {useFormats, useProfile, useToday} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {IconLine, ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {dotted} from '../../officer/centers/meetingText';
import {NewOfficerDialog, PasswordDialog} from './dialogs';
import {MustUpdateNotice} from './MustUpdateNotice';
import {isSyncOverdue} from './syncOverdue';
import {useOfficers} from './useOfficers';

const activeFirst = (a: OfficerSummary, b: OfficerSummary) =>
  Number(b.active) - Number(a.active) || byName(a, b);

export function OfficersScreen() {
  const {t} = useTranslation();
  const {read} = useOfficers();
  const [isAdding, setAdding] = useState(false);
  const [issued, setIssued] = useState<IssuedPassword>();
  return (
    <Screen
      title={t('officers.title')}
      onRefresh={() => read.refetch()}
      footer={
        <Button
          tone="success"
          icon="account-plus"
          label={t('officers.add')}
          onPress={() => setAdding(true)}
        />
      }>
      <MustUpdateNotice />
      <ReadState read={read}>
        {({officers}) =>
          [...officers]
            .sort(activeFirst)
            .map(officer => <OfficerCard key={officer.id} officer={officer} />)
        }
      </ReadState>
      {isAdding && <NewOfficerDialog onAdded={setIssued} onClose={() => setAdding(false)} />}
      {issued && !isAdding && <PasswordDialog {...issued} onClose={() => setIssued(undefined)} />}
    </Screen>
  );
}

function OfficerCard({officer}: {officer: OfficerSummary}) {
  const {t} = useTranslation();
  const [profile, formats, today, stack] = [useProfile(), useFormats(), useToday(), useStack()];
  const {id, name, role, active, lastSyncAt} = officer;
  const store = useStore();
  const count = useBook(book => openCentersOf(book, id).length, [id]);
  return (
    <Card dense>
      <ListRow
        leading={<Avatar name={name} />}
        title={id === profile.id ? t('officers.you', {name}) : name}
        detail={dotted(t(`words.role.${role}`), t('centers.count', {count}))}
        tone={!active && count > 0 ? 'warning' : undefined}
        trailing={!active && <StatusPill status="inactive" />}
        onPress={() => stack.navigate('Officer', {officerId: id})}>
        <IconLine
          icon="sync"
          tone={isSyncOverdue(officer, store.book, store.now()) ? 'warning' : undefined}
          text={
            lastSyncAt
              ? t('home.lastSync', {when: whenText(lastSyncAt, today, formats)})
              : t('home.neverSynced')
          }
        />
      </ListRow>
    </Card>
  );
}
