import {useState, useSyncExternalStore} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../../../components/Avatar';
import {useSession} from '../../../components/context/session';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {useOwnName, useProfile, useWorkspace} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {colors, space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteWithoutParams} from '../../../navigation/SignedInStack';
import {ChangePasswordDialog} from '../../signIn/ChangePasswordDialog';
import {LanguageDialog} from '../../signIn/LanguageDialog';
import {MenuEntry as Entry, MenuGap} from './MenuEntry';

function LanguageEntry() {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Entry title={t('language.title')} icon="translate" onPress={() => setOpen(true)} />
      {isOpen && <LanguageDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function ChangePasswordEntry() {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Entry
        title={t('ownPassword.title')}
        icon="form-textbox-password"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChangePasswordDialog onClose={() => setOpen(false)} />}
    </>
  );
}

type Props = {
  /** Given where the menu stays open beside the screens: the route that was opened from Home. */
  current?: string;
  onOpen(route: RouteWithoutParams): void;
};

export function DrawerMenu({current, onOpen}: Props) {
  const {t} = useTranslation();
  const {role, branch} = useProfile();
  const name = useOwnName();
  const {top, bottom} = useSafeAreaInsets();
  const session = useSession();
  const count = useSyncOverview().pendingChanges;
  const {pinLock, tracker} = useWorkspace();
  const hasPin = useSyncExternalStore(pinLock.subscribe, () => pinLock.status !== 'off');

  async function signOut() {
    const isSure = await confirm({
      title: t('signIn.signOut.title'),
      detail: count > 0 ? t('signIn.signOut.kept', {count}) : t('signIn.signOut.detail'),
      confirmLabel: t('signIn.signOut.label'),
    });
    if (!isSure) return;
    await tracker.stopDay();
    await session.signOut();
  }

  const to = (route: RouteWithoutParams) => ({
    isCurrent: route === current,
    onPress: () => onOpen(route),
  });

  return (
    <ScrollView contentContainerStyle={{paddingBottom: bottom}}>
      <Row style={[styles.person, {paddingTop: top + space.lg}]}>
        <Avatar name={name} />
        <Column grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">
            {t('home.roleAtBranch', {role: t(`words.role.${role}`), branch: branch.name})}
          </Text>
        </Column>
      </Row>
      {current && (
        <>
          <Entry title={t('home.title')} icon="view-dashboard" {...to('Main')} />
          <Entry title={t('clients.title')} icon="account-group" {...to('Clients')} />
          <Entry title={t('centers.title')} icon="home-group" {...to('Centers')} />
          <MenuGap />
        </>
      )}
      {role === 'admin' && (
        <>
          <Entry
            title={t('backOffice.applications.title')}
            icon="clipboard-check"
            {...to('LoanApplications')}
          />
          <Entry title={t('reviews.title')} icon="inbox-arrow-down" {...to('Reviews')} />
          <Entry title={t('reports.arrears.title')} icon="clock-alert" {...to('Arrears')} />
          <Entry title={t('backOffice.totals.title')} icon="chart-bar" {...to('Totals')} />
          <Entry title={t('handover.title')} icon="wallet" {...to('Handover')} />
          <Entry title={t('receipt.find.title')} icon="receipt-text" {...to('FindReceipt')} />
          <MenuGap />
          <Entry title={t('officers.title')} icon="account-tie" {...to('Officers')} />
          <Entry title={t('holidays.title')} icon="calendar-star" {...to('Holidays')} />
          <Entry title={t('register.import.title')} icon="file-import" {...to('Import')} />
          <Entry title={t('register.export.title')} icon="file-export" {...to('Export')} />
          <Entry title={t('settings.title')} icon="cog" {...to('Settings')} />
          <MenuGap />
        </>
      )}
      <LanguageEntry />
      <ChangePasswordEntry />
      <Entry title={t('about.title')} icon="information" {...to('About')} />
      {hasPin && <Entry title={t('lock.lockNow')} icon="lock" onPress={pinLock.lock} />}
      <Entry title={t('signIn.signOut.label')} icon="logout" onPress={signOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  person: {padding: space.lg, marginBottom: space.sm, backgroundColor: colors.neutralTint},
});
