import {useDrawerStatus} from '@react-navigation/drawer';
import {type ComponentProps, useState} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../../../components/Avatar';
import {useSession} from '../../../components/context/session';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {useOwnName, useProfile} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Column, Row} from '../../../components/layout';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {colors, space} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteWithoutParams} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {ChangePasswordDialog} from '../../signIn/ChangePasswordDialog';

const Entry = (row: ComponentProps<typeof ListRow>) => (
  <View style={styles.entry}>
    <ListRow {...row} iconTone="plain" />
  </View>
);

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

export function DrawerMenu({onLeave}: {onLeave(): void}) {
  const {t} = useTranslation();
  const {role, branch} = useProfile();
  const name = useOwnName();
  const {top, bottom} = useSafeAreaInsets();
  const session = useSession();
  const stack = useStack();
  const count = useSyncOverview().pendingChanges;
  const isOpen = useDrawerStatus() === 'open';

  async function signOut() {
    const isSure = await confirm({
      title: t('signIn.signOut.title'),
      detail: count > 0 ? t('signIn.signOut.kept', {count}) : t('signIn.signOut.detail'),
      confirmLabel: t('signIn.signOut.label'),
    });
    if (isSure) await session.signOut();
  }

  const open = (route: RouteWithoutParams) => () => {
    onLeave();
    stack.navigate(route);
  };

  // A browser's Tab key would reach a closed drawer. A phone's must stay drawn, for the swipe.
  if (!isOpen && Platform.OS === 'web') return null;

  return (
    <ScrollView contentContainerStyle={{paddingBottom: bottom}}>
      <Row style={[styles.person, {paddingTop: top + space.xl}]}>
        <Avatar name={name} />
        <Column grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">
            {t('home.roleAtBranch', {role: t(`words.role.${role}`), branch: branch.name})}
          </Text>
        </Column>
      </Row>
      {role === 'admin' && (
        <>
          <Entry title={t('officers.title')} icon="account-tie" onPress={open('Officers')} />
          <Entry
            title={t('backOffice.applications.title')}
            icon="clipboard-check"
            onPress={open('LoanApplications')}
          />
          <Entry title={t('reviews.title')} icon="inbox-arrow-down" onPress={open('Reviews')} />
          <Entry title={t('backOffice.totals.title')} icon="chart-bar" onPress={open('Totals')} />
          <Entry title={t('settings.title')} icon="cog" onPress={open('Settings')} />
        </>
      )}
      <ChangePasswordEntry />
      <Entry title={t('about.title')} icon="information" onPress={open('About')} />
      <Entry title={t('signIn.signOut.label')} icon="logout" onPress={signOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  person: {padding: space.lg, paddingBottom: space.xl, backgroundColor: colors.neutralTint},
  entry: {paddingHorizontal: space.lg, borderBottomWidth: 1, borderBottomColor: colors.divider},
});
