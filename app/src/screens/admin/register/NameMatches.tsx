import {Card} from '../../../components/Card';
import {useRecords} from '../../../components/context/storeHooks';
import {IconLine} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceRow} from './ChoiceRow';
import type {Matching} from './matching';

/** More names than this come from a column that is wrongly matched. */
const MOST_NAMES = 60;

/** The file's names for officers or products, each with the one that it is taken to mean. */
export function NameMatches({
  kind,
  report,
  choices,
  choose,
}: Matching & {kind: 'officers' | 'products'}) {
  const {t} = useTranslation();
  const officers = useRecords('officer').filter(({active}) => active);
  const products = useRecords('loanProduct');
  const isOfficers = kind === 'officers';
  const options = (isOfficers ? officers : products).map(({id, name}) => ({
    value: id,
    label: name,
  }));
  if (report[kind].length === 0) return null;

  function match(name: string, id: string) {
    const others = choices[kind]?.filter(each => each.name !== name) ?? [];
    choose({[kind]: [...others, {name, id}]});
  }

  return (
    <Section title={t(`register.columns.${kind}`)}>
      <Card divided>
        {report[kind].slice(0, MOST_NAMES).map(({name, id}) => (
          <ChoiceRow
            key={name}
            title={name}
            chooser={{
              title: t(
                isOfficers ? 'register.columns.whichOfficer' : 'register.columns.whichProduct',
                {name},
              ),
              emptyText: t(
                isOfficers ? 'register.columns.noOfficers' : 'register.columns.noProducts',
              ),
              options,
              value: id,
              onChoose: chosen => match(name, chosen),
            }}>
            <IconLine
              icon={id ? 'arrow-right' : 'help-circle'}
              tone={id ? 'success' : 'warning'}
              text={
                id
                  ? (options.find(({value}) => value === id)?.label ?? name)
                  : t('register.columns.unmatched')
              }
            />
          </ChoiceRow>
        ))}
      </Card>
    </Section>
  );
}
