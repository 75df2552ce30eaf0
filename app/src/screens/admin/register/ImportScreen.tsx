import type {ImportReport, ImportTotals, RegisterSize} from '@field/core/register/wire';
import {useState} from 'react';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useFormats, useWorkspace} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Notice} from '../../../components/Notice';
import {Loading} from '../../../components/progress';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {errorText} from '../../../locales/errorText';
import {useTranslation} from '../../../locales/useTranslation';
import {MustUpdateNotice} from '../officers/MustUpdateNotice';
import {ImportProblems} from './ImportProblems';
import {ImportProgress} from './ImportProgress';
import {RecapDetails, TotalsRecap} from './ImportRecap';
import {ImportStart} from './ImportStart';
import {MatchingStep} from './MatchingStep';
import {sendRegister, type Upload} from './registerApi';
import {useImport} from './useImport';

type Step =
  | {name: 'matching'}
  | {name: 'preview'; failure?: string}
  | {name: 'writing'; before: number}
  | {name: 'done'; result: ImportReport};

const recordsIn = ({clients, loans, savingsAccounts}: ImportTotals) =>
  clients + loans + savingsAccounts;

export function ImportScreen() {
  const {t} = useTranslation();
  const [{api, syncer}, {money}] = [useWorkspace(), useFormats()];
  const {upload, report, failure, isChecking, pick, choose} = useImport();
  const [step, setStep] = useState<Step>({name: 'matching'});
  const hasChoices = Object.values(upload?.choices ?? {}).some(Boolean);
  const leave = useLeaveGuard(hasChoices && (step.name === 'matching' || step.name === 'preview'));
  const title = t('register.import.title');
  const toMatching = () => setStep({name: 'matching'});
  const pickAnother = async () => (await pick()) && toMatching();

  async function importNow({file, choices}: Upload, {totals}: ImportReport) {
    const isSure = await confirm({
      title: t('register.preview.question'),
      detail: t('register.preview.questionDetail', {
        clients: t('register.preview.centerClients', {count: totals.clients}),
        loans: t('register.preview.centerLoans', {count: totals.loans}),
        outstanding: money(totals.outstanding),
        savings: money(totals.savings),
      }),
      confirmLabel: t('register.preview.confirm'),
      tone: 'success',
    });
    if (!isSure) return;
    setStep({name: 'writing', before: (await api.get<RegisterSize>('/register/size')).records});
    try {
      const result = await sendRegister(api, 'import', {
        file,
        choices: {...choices, skipBadRows: true},
      });
      setStep({name: 'done', result});
    } catch (error) {
      setStep({name: 'preview', failure: errorText(error)});
    }
    void syncer.sync();
  }

  if (!upload) {
    const footer = <Button icon="file-upload" label={t('register.import.choose')} onPress={pick} />;
    return (
      <Screen title={title} footer={footer}>
        <MustUpdateNotice />
        <ImportStart />
      </Screen>
    );
  }

  if (step.name === 'done') {
    const footer = (
      <ButtonRow>
        <Button grow variant="outline" label={t('register.done.another')} onPress={pickAnother} />
        <Button grow label={t('register.done.close')} onPress={() => leave()} />
      </ButtonRow>
    );
    return (
      <Screen wide key={step.name} title={title} footer={footer}>
        {step.result.isWritten && (
          <>
            <Notice
              tone="success"
              title={t('register.done.title')}
              detail={t('register.done.detail')}
            />
            <Notice
              icon="backup-restore"
              title={t('register.done.backUp')}
              detail={t('register.done.backUpDetail')}
            />
          </>
        )}
        <ImportProblems report={step.result} upload={upload} />
        <TotalsRecap title={t('register.preview.added')} totals={step.result.totals} />
      </Screen>
    );
  }

  if (report && step.name === 'writing') {
    return (
      <Screen key={step.name} title={title}>
        <ImportProgress before={step.before} total={recordsIn(report.totals)} />
      </Screen>
    );
  }

  if (report && step.name === 'preview') {
    const addsNothing = recordsIn(report.totals) === 0;
    const label = report.badRows
      ? t('register.preview.confirmGood', {count: report.goodRows})
      : t('register.preview.confirm');
    const footer = (
      <ButtonRow>
        <Button
          grow={addsNothing}
          variant="outline"
          label={t('register.import.back')}
          onPress={toMatching}
        />
        {!addsNothing && (
          <Button grow tone="success" label={label} onPress={() => importNow(upload, report)} />
        )}
      </ButtonRow>
    );
    return (
      <Screen wide key={step.name} title={title} footer={footer}>
        <MustUpdateNotice />
        {!!step.failure && (
          <Notice
            tone="danger"
            title={t('register.writing.stopped')}
            detail={t('register.writing.stoppedDetail', {cause: step.failure})}
          />
        )}
        {addsNothing && !report.badRows && (
          <Notice tone="success" title={t('register.preview.nothingNew')} />
        )}
        {!addsNothing && (
          <TotalsRecap title={t('register.preview.willAdd')} totals={report.totals} />
        )}
        <ImportProblems report={report} upload={upload} />
        <RecapDetails report={report} />
      </Screen>
    );
  }

  const count = report && report.goodRows + report.badRows;
  const rows = count ? t('register.import.rows', {count}) : undefined;
  const footer = (
    <Button
      label={t('register.import.preview')}
      busy={isChecking}
      disabled={isChecking || !report || report.isBlocked || !!failure}
      onPress={() => setStep({name: 'preview'})}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <Card dense>
        <ListRow
          icon="file-table"
          title={upload.file.name}
          detail={isChecking ? t('register.import.reading') : rows}
          action={
            <Button
              variant="link"
              label={t('register.import.another')}
              spokenLabel={t('register.import.anotherSpoken')}
              onPress={pick}
            />
          }
        />
      </Card>
      {!!failure && (
        <Notice
          tone="danger"
          title={t('register.import.failed')}
          detail={failure}
          action={{label: t('common.retry'), onPress: () => choose({})}}
        />
      )}
      {report ? (
        <MatchingStep {...{report, choose}} choices={upload.choices} />
      ) : (
        isChecking && <Loading />
      )}
    </Screen>
  );
}
