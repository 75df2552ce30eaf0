import {SPREADSHEET_FORMATS, type SpreadsheetFormat} from '@field/core/register/wire';
import {type ReactNode, useState} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useFormats, useToday, useWorkspace} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {RadioChips} from '../../../components/RadioChips';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {SwitchRow} from '../../../components/toggles';
import type {Action} from '../../../components/useAction';
import {useTranslation} from '../../../locales/useTranslation';
import {lastDays, PeriodPicker} from '../totals/PeriodPicker';
import {downloadExport} from './registerApi';

type Props = {
  kind: 'register' | 'ledger' | 'arrears';
  detail: string;
  onDownload: Action;
  children?: ReactNode;
};

function ExportCard({kind, detail, onDownload, children}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(`register.export.${kind}`)}
        </Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      {children}
      <Button
        variant="outline"
        icon="download"
        label={t(`register.export.download.${kind}`)}
        onPress={onDownload}
      />
    </Card>
  );
}

export function ExportScreen() {
  const {t} = useTranslation();
  const [{api}, today, {date}] = [useWorkspace(), useToday(), useFormats()];
  const [format, setFormat] = useState<SpreadsheetFormat>('xlsx');
  const [wholeIds, setWholeIds] = useState(false);
  const [period, setPeriod] = useState(lastDays(30, today));
  return (
    <Screen
      title={t('register.export.title')}
      toolbar={
        <RadioChips
          label={t('register.export.format')}
          options={SPREADSHEET_FORMATS.map(value => ({
            value,
            label: t(`register.export.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      }>
      <ExportCard
        kind="register"
        detail={t('register.export.registerDetail')}
        onDownload={() =>
          downloadExport(api, `register-${today}`, {kind: 'register', format, wholeIds})
        }>
        <Column gap="none">
          <SwitchRow
            label={t('register.export.wholeIds')}
            value={wholeIds}
            onChange={setWholeIds}
          />
          <Text variant="detail" tone={wholeIds ? 'warning' : undefined}>
            {t(wholeIds ? 'register.export.whole' : 'register.export.masked')}
          </Text>
        </Column>
      </ExportCard>
      <ExportCard
        kind="ledger"
        detail={t('register.export.ledgerDetail', {from: date(period.from), to: date(period.to)})}
        onDownload={() =>
          downloadExport(api, `ledger-${period.from}-${period.to}`, {
            kind: 'ledger',
            format,
            ...period,
          })
        }>
        <PeriodPicker period={period} onChange={setPeriod} />
      </ExportCard>
      <ExportCard
        kind="arrears"
        detail={t('register.export.arrearsDetail')}
        onDownload={() => downloadExport(api, `arrears-${today}`, {kind: 'arrears', format})}
      />
    </Screen>
  );
}
