import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {useOwnName, useProfile} from '../../components/context/workspace';
import {FactRow, ListRow} from '../../components/rows';
import {Screen} from '../../components/Screen';
import {useTranslation} from '../../locales/useTranslation';
import type {ScreenProps} from '../../navigation/SignedInStack';

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  const {t} = useTranslation();
  const {role, branch} = useProfile();
  const name = useOwnName();
  return (
    <Screen title={t('about.title')}>
      <Card dense>
        <FactRow icon="account" label={t(`words.role.${role}`)} value={name} />
        <FactRow icon="bank" label={t('about.branch')} value={branch.name} />
        <FactRow icon="cash" label={t('about.currency')} value={branch.currency} />
        <FactRow icon="clock-outline" label={t('about.timeZone')} value={branch.timeZone} />
      </Card>
      <Card dense>
        <FactRow icon="sprout" label={t('common.appName')} value={t('about.version', {version})} />
      </Card>
      <Card dense>
        <ListRow
          icon="cellphone-check"
          title={t('phoneCheck.title')}
          detail={t('phoneCheck.intro')}
          onPress={() => navigation.navigate('PhoneCheck')}
        />
      </Card>
    </Screen>
  );
}
