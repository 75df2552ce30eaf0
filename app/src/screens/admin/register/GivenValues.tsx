import {TEXT_LIMITS} from '@field/core/records/fields';
import {type Column, isColumn, SETTABLE_COLUMNS} from '@field/core/register/columns';
import {useState} from 'react';
import {z} from 'zod';
import {Card} from '../../../components/Card';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceRow} from './ChoiceRow';
import type {Matching} from './matching';

const schema = z.object({value: z.string().trim().max(TEXT_LIMITS.line)});

type Props = Omit<Matching, 'report'> & {column: Column};

function ValueDialog({column, choices: {set}, choose, onClose}: Props & {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <FormDialog
      title={t('register.columns.given')}
      detail={t('register.columns.giveDetail')}
      schema={schema}
      defaults={{value: set?.[column] ?? ''}}
      onClose={onClose}
      onSave={async ({value}) => {
        choose({set: {...set, [column]: value || undefined}});
        return {ok: true};
      }}>
      <TextField name="value" label={t(`registerColumns.${column}`)} icon="text" autoFocus />
    </FormDialog>
  );
}

export function ValueRow({error, ...props}: Props & {error?: string}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={error ? 'help-circle' : undefined}
        iconTone="warning"
        title={t(`registerColumns.${props.column}`)}
        detail={error ?? props.choices.set?.[props.column]}
        tone={error ? 'warning' : 'success'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ValueDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function GivenValues({report, ...matching}: Matching) {
  const {t} = useTranslation();
  const [adding, setAdding] = useState<string>();
  const given = SETTABLE_COLUMNS.filter(
    column => matching.choices.set?.[column] && !report.wanted.some(each => each.column === column),
  );
  return (
    <Section title={t('register.columns.given')}>
      <Card divided>
        {given.map(column => (
          <ValueRow key={column} column={column} {...matching} />
        ))}
        <ChoiceRow
          icon="plus-circle"
          iconTone="success"
          title={t('register.columns.giveValue')}
          chooser={{
            title: t('register.columns.giveValue'),
            options: SETTABLE_COLUMNS.map(value => ({value, label: t(`registerColumns.${value}`)})),
            onChoose: setAdding,
          }}
        />
      </Card>
      {isColumn(adding) && (
        <ValueDialog column={adding} {...matching} onClose={() => setAdding(undefined)} />
      )}
    </Section>
  );
}
