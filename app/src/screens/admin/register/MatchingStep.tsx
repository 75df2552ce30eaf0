import {typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {useState} from 'react';
import {z} from 'zod';
import {Card} from '../../../components/Card';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {FormDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceRow} from './ChoiceRow';
import {ColumnMatches, ColumnRow} from './ColumnMatches';
import {GivenValues, ValueRow} from './GivenValues';
import {ProblemRow} from './ImportProblems';
import type {Matching} from './matching';
import {NameMatches} from './NameMatches';

function BalanceDay({choices, choose}: Matching) {
  const {t} = useTranslation();
  const [branch, today, {date}] = [useBranch(), useToday(), useFormats()];
  const [isOpen, setOpen] = useState(false);
  const {asOf = today} = choices;
  const title = t('register.import.asOf');
  return (
    <>
      <ListRow icon="calendar" title={title} detail={date(asOf)} onPress={() => setOpen(true)} />
      {isOpen && (
        <FormDialog
          title={title}
          detail={t('register.import.asOfDetail')}
          schema={z.object({asOf: typedDate(branch).refine(day => day <= today, 'inTheFuture')})}
          defaults={{asOf: toTypedDate(asOf, branch.country)}}
          onClose={() => setOpen(false)}
          onSave={async chosen => {
            choose(chosen);
            return {ok: true};
          }}>
          <DateField name="asOf" label={title} required />
        </FormDialog>
      )}
    </>
  );
}

/** What keeps the whole file from being read. */
function Questions({report, ...matching}: Matching) {
  const {t} = useTranslation();
  const unclear = report.columns.filter(({error}) => error);
  const asked = new Set([...unclear, ...report.wanted].map(({error}) => error));
  return (
    <Section title={t('register.columns.questions')}>
      <Card divided>
        {unclear.map(source => (
          <ColumnRow key={source.index} source={source} {...matching} />
        ))}
        {report.wanted.map(({column, error, canSet}) =>
          canSet ? (
            <ValueRow key={column} {...{column, error}} {...matching} />
          ) : (
            <ListRow
              key={column}
              icon="help-circle"
              iconTone="warning"
              tone="warning"
              title={t(`registerColumns.${column}`)}
              detail={error}
            />
          ),
        )}
        {report.problems
          .filter(({error}) => !asked.has(error))
          .map(problem => (
            <ProblemRow key={`${problem.row} ${problem.error}`} {...problem} />
          ))}
      </Card>
    </Section>
  );
}

export function MatchingStep(matching: Matching) {
  const {t} = useTranslation();
  const {report, choices, choose} = matching;
  const {sheet = report.sheet} = choices;
  return (
    <>
      <Card divided>
        {report.sheets.length > 1 && (
          <ChoiceRow
            icon="table-multiple"
            title={t('register.import.sheet')}
            detail={sheet}
            chooser={{
              title: t('register.import.sheet'),
              options: report.sheets.map(name => ({value: name, label: name})),
              value: sheet,
              onChoose: name => choose({sheet: name, map: undefined}),
            }}
          />
        )}
        <BalanceDay {...matching} />
      </Card>
      {report.isBlocked && <Questions {...matching} />}
      <NameMatches kind="officers" {...matching} />
      <NameMatches kind="products" {...matching} />
      <GivenValues {...matching} />
      <ColumnMatches {...matching} />
    </>
  );
}
