import {useState} from 'react';
import type {Translator} from '@field/core/locales/translator';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {offerText} from '../../components/offerText';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslation} from '../../locales/useTranslation';
import {CheckRow} from './CheckRow';
import {type CheckResult, MEANINGS, reportOf} from './findings';
import {TestPhoto} from './TestPhoto';
import {usePhoneChecks} from './usePhoneChecks';

function summaryOf(results: CheckResult[], t: Translator) {
  const verdicts = results.map(({finding}) => finding && MEANINGS[finding.code].verdict);
  const count = verdicts.filter(verdict => verdict === 'warning' || verdict === 'fault').length;
  if (verdicts.includes(undefined)) return t('phoneCheck.checking');
  if (count > 0) return t('phoneCheck.problems', {count});
  return t(verdicts.includes('untried') ? 'phoneCheck.nearlyDone' : 'phoneCheck.allWell');
}

export function PhoneCheckScreen() {
  const {t} = useTranslation();
  const {results, note, checkAgain} = usePhoneChecks();
  const [isCameraOpen, setCameraOpen] = useState(false);
  const share = () =>
    offerText(reportOf(results), {
      copied: t('phoneCheck.copied'),
      failed: t('phoneCheck.notShared'),
    });
  return (
    <Screen
      title={t('phoneCheck.title')}
      footer={
        <ButtonRow>
          <Button grow variant="outline" label={t('phoneCheck.again')} onPress={checkAgain} />
          <Button grow label={t('phoneCheck.share')} onPress={share} />
        </ButtonRow>
      }>
      <Text variant="heading" aria-live="polite">
        {summaryOf(results, t)}
      </Text>
      <Card divided>
        {results.map(result => (
          <CheckRow key={result.name} {...result} onTestPhoto={() => setCameraOpen(true)} />
        ))}
      </Card>
      <Text variant="detail">{t('phoneCheck.privacy')}</Text>
      {isCameraOpen && (
        <TestPhoto
          onFinding={finding => note('camera', finding)}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Screen>
  );
}
