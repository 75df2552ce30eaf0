import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/rows';
import {colors, type Tone} from '../../components/theme';
import {toast} from '../../components/toast/toast';
import {openSettings} from '../../device/settings';
import {useTranslation} from '../../locales/useTranslation';
import {type CheckResult, findingText, MEANINGS, type Verdict} from './findings';

const MARKS: Record<Verdict, {name: IconName; tone: Tone}> = {
  works: {name: 'check-circle', tone: 'success'},
  untried: {name: 'help-circle-outline', tone: 'neutral'},
  warning: {name: 'alert', tone: 'warning'},
  fault: {name: 'close-circle', tone: 'danger'},
};

export function CheckRow({name, finding, onTestPhoto}: CheckResult & {onTestPhoto(): void}) {
  const {t} = useTranslation();
  const title = t(`phoneCheck.name.${name}`);
  if (!finding) {
    const spinner = <ActivityIndicator aria-hidden color={colors.primary} style={styles.mark} />;
    return <ListRow title={title} detail={t('phoneCheck.checking')} leading={spinner} />;
  }
  const {verdict, settings} = MEANINGS[finding.code];

  async function toSettings() {
    if (!(await openSettings(settings))) toast.error(t('phoneCheck.noSettings'));
  }

  const mark = (
    <View accessible role="img" aria-label={t(`phoneCheck.verdict.${verdict}`)} style={styles.mark}>
      <Icon {...MARKS[verdict]} />
    </View>
  );
  return (
    <ListRow title={title} detail={findingText(finding)} leading={mark}>
      {settings && (
        <Button
          variant="link"
          label={t('phoneCheck.openSettings')}
          spokenLabel={t('phoneCheck.openSettingsFor', {name: title})}
          onPress={toSettings}
          style={styles.link}
        />
      )}
      {finding.code === 'cameraAllowed' && (
        <Button
          variant="link"
          label={t('phoneCheck.testPhoto')}
          onPress={onTestPhoto}
          style={styles.link}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  mark: {alignSelf: 'flex-start', width: 24, marginTop: 10},
  link: {alignSelf: 'flex-start'},
});
