import {RECOVERY_PATHS, type RecoveryStanding} from '@field/core/protocol/recovery';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats, useProfile, useWorkspace} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {EmptyState} from '../../../components/EmptyState';
import type {IconName} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';

export function RecoveryScreen() {
  const {t} = useTranslation();
  const {api, syncer} = useWorkspace();
  const read = useOnlineRead<RecoveryStanding>(RECOVERY_PATHS.standing);

  async function proceed() {
    const isAgreed = await confirm({
      title: t('recovery.question'),
      detail: t('recovery.questionDetail'),
      confirmLabel: t('recovery.confirm'),
      tone: 'danger',
    });
    if (!isAgreed) return;
    await api.post(RECOVERY_PATHS.proceed);
    void syncer.sync();
    await read.refetch();
  }

  return (
    <Screen
      title={t('recovery.title')}
      banner={false}
      onRefresh={read.refetch}
      footer={
        !!read.data?.awaitedOfficerIds.length && (
          <Button label={t('recovery.proceed')} variant="outline" tone="danger" onPress={proceed} />
        )
      }>
      <ReadState read={read}>{standing => <Standing {...standing} />}</ReadState>
    </Screen>
  );
}

function Standing({awaitedOfficerIds, waiting}: RecoveryStanding) {
  const {t} = useTranslation();
  const formats = useFormats();
  const {id: ownId} = useProfile();
  if (awaitedOfficerIds.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        title={t('recovery.done')}
        detail={t('recovery.doneDetail')}
      />
    );
  }
  return (
    <>
      <Notice icon="backup-restore" title={t('recovery.why')} detail={t('recovery.whyDetail')} />
      <Section title={t('recovery.awaited')}>
        <Card dense>
          {awaitedOfficerIds.map(id => (
            <OfficerRow
              key={id}
              id={id}
              icon="cellphone"
              detail={t(id === ownId ? 'recovery.awaitedOwn' : 'recovery.awaitedDetail')}
            />
          ))}
        </Card>
      </Section>
      {waiting.length > 0 && (
        <Section title={t('recovery.waiting')}>
          <Card dense>
            {waiting.map(({officerId, saves, cash}) => (
              <OfficerRow
                key={officerId}
                id={officerId}
                icon="timer-sand"
                detail={t(cash > 0 ? 'recovery.savesWithCash' : 'recovery.saves', {
                  count: saves,
                  cash: formats.money(cash),
                })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function OfficerRow({id, ...row}: {id: string; icon: IconName; detail: string}) {
  const {t} = useTranslation();
  const name = useRecord('officer', id)?.name;
  return <ListRow {...row} title={name ?? t('recovery.unknownOfficer')} />;
}
