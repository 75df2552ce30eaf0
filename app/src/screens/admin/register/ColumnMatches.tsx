import {COLUMNS, isColumn} from '@field/core/register/columns';
import type {ImportReport} from '@field/core/register/wire';
import {uniq} from 'es-toolkit/array/uniq';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceRow} from './ChoiceRow';
import type {Matching} from './matching';

type RowProps = Omit<Matching, 'report'> & {source: ImportReport['columns'][number]};

export function ColumnRow({source, choices, choose}: RowProps) {
  const {t} = useTranslation();
  const {index, header, column, samples, error} = source;
  const others = choices.map?.filter(match => match.header !== index) ?? [];
  const likeliest = column
    ? [column]
    : error
      ? (['outstanding', 'principalOutstanding'] as const)
      : [];
  return (
    <ChoiceRow
      icon={error ? 'help-circle' : undefined}
      iconTone="warning"
      title={header}
      detail={samples.join(' · ')}
      singleLine
      chooser={{
        title: t('register.columns.chooseFor', {header}),
        value: error ? undefined : (column ?? ''),
        options: uniq([...likeliest, '', ...COLUMNS]).map(value => ({
          value,
          label: isColumn(value) ? t(`registerColumns.${value}`) : t('register.columns.leaveOut'),
        })),
        onChoose: value =>
          choose({map: [...others, {header: index, column: isColumn(value) ? value : null}]}),
      }}>
      {error ? (
        <Text variant="detail" tone="warning">
          {error}
        </Text>
      ) : (
        <IconLine
          icon={column ? 'arrow-right' : 'minus-circle-outline'}
          tone={column ? 'success' : undefined}
          text={column ? t(`registerColumns.${column}`) : t('register.columns.leftOut')}
        />
      )}
    </ChoiceRow>
  );
}

export function ColumnMatches({report, ...matching}: Matching) {
  const {t} = useTranslation();
  return (
    <Section title={t('register.columns.title')}>
      <Card divided>
        {report.columns
          .filter(({error}) => !error)
          .map(source => (
            <ColumnRow key={source.index} source={source} {...matching} />
          ))}
      </Card>
    </Section>
  );
}
