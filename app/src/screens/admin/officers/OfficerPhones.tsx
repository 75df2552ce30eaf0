import {mustUpdate, type PhoneSummary} from '@field/core/protocol/phones';
import type {OfficerSummary} from '@field/core/protocol/signIn';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useFormats, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Column} from '../../../components/layout';
import {Pill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {IconLine, ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useOfficers, usePhones} from './useOfficers';

const STATUS_TONES = {
  signedIn: 'success',
  needsSignIn: 'warning',
  signedOut: 'neutral',
  lost: 'danger',
} as const;

const COUNTED = ['unsentChanges', 'unsentFiles', 'unsentSheets'] as const;

export function OfficerPhones({id, active}: OfficerSummary) {
  const {t} = useTranslation();
  const read = usePhones();
  const own = read.data?.phones.filter(({officerId}) => officerId === id) ?? [];
  return (
    <Section title={t('phones.title')}>
      <ReadState read={read}>
        {() =>
          own.length > 0 ? (
            own.map(phone => <PhoneCard key={phone.id} phone={phone} isOfficerActive={active} />)
          ) : (
            <Card>
              <Text tone="neutral">{t('phones.none')}</Text>
            </Card>
          )
        }
      </ReadState>
    </Section>
  );
}

function PhoneCard({phone, isOfficerActive}: {phone: PhoneSummary; isOfficerActive: boolean}) {
  const {t} = useTranslation();
  const [formats, today, {post}] = [useFormats(), useToday(), useOfficers()];
  const {id, officerId, isBrowser, appVersion: version, status, lastSyncAt, lockedAt} = phone;
  const when = (at: number) => ({when: whenText(at, today, formats)});
  const name = phone.deviceName ?? t(isBrowser ? 'phones.browser' : 'phones.phone');
  const lastSync = lastSyncAt ? t('home.lastSync', when(lastSyncAt)) : t('home.neverSynced');
  const canSignOut = status === 'signedIn' || status === 'needsSignIn';
  const willLock = !lockedAt && (status === 'lost' || (canSignOut && !isOfficerActive));

  async function signOut() {
    const isSure = await confirm({
      title: t('phones.signOut.question'),
      detail: `${name}\n${lastSync}\n\n${t('phones.signOut.detail')}`,
      confirmLabel: t('phones.signOut.confirm'),
      tone: 'danger',
    });
    if (isSure) await post(`/${officerId}/phones/${id}/sign-out`);
  }

  return (
    <Card role="group" aria-label={name}>
      <Column gap="xs">
        <ListRow
          icon={isBrowser ? 'monitor' : 'cellphone'}
          title={name}
          detail={t(mustUpdate(phone) ? 'phones.outdatedVersion' : 'phones.version', {version})}
          tone={mustUpdate(phone) ? 'warning' : undefined}
          trailing={<Pill label={t(`phones.status.${status}`)} tone={STATUS_TONES[status]} />}
        />
        <IconLine icon="login" text={t('phones.since', when(phone.signedInAt))} />
        <IconLine icon="sync" text={lastSync} />
        {!!lastSyncAt && <UnsentLine unsent={phone.unsent} />}
        {willLock && <IconLine icon="lock-clock" tone="danger" text={t('phones.willLock')} />}
        {!!lockedAt && <IconLine icon="lock" text={t('phones.locked', when(lockedAt))} />}
      </Column>
      {canSignOut && (
        <Button
          variant="outline"
          icon="cellphone-off"
          label={t('phones.signOut.label')}
          onPress={signOut}
        />
      )}
    </Card>
  );
}

function UnsentLine({unsent}: Pick<PhoneSummary, 'unsent'>) {
  const {t} = useTranslation();
  const {money} = useFormats();
  if (!unsent) return <IconLine icon="help-circle-outline" text={t('phones.unsent.unknown')} />;
  const list = [
    ...COUNTED.map(kind => unsent[kind] && t(`phones.unsent.${kind}`, {count: unsent[kind]})),
    unsent.unsentCash && t('phones.unsent.cash', {cash: money(unsent.unsentCash)}),
  ]
    .filter(Boolean)
    .join(', ');
  if (!list) return <IconLine icon="check" text={t('phones.unsent.nothing')} />;
  return (
    <IconLine icon="cloud-upload-outline" tone="warning" text={t('phones.unsent.some', {list})} />
  );
}
