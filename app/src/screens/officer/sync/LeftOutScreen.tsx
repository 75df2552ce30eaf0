import {clientTexts} from '@field/core/clients/client';
import {cashOf} from '@field/core/collections/rowCash';
import type {LeftOut} from '@field/offline/store/leftOut';
import {Card} from '../../../components/Card';
import {useWorkspace} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {FactLine} from '../../../components/records/FactLine';
import {entityLabel, factsIn} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import {payerOf, rowsIn} from './describe';
import {describeRecord} from './describeRecord';
import {StuckCard} from './StuckCard';

const PERSONAL_FIELDS = ['firstName', 'lastName', 'dateOfBirth', ...Object.keys(clientTexts.shape)];

type Props = LeftOut & {title: string; kind: 'client' | 'sheet'};

/** Takes the place of a new client's profile, or of a sheet, that the server has not accepted. */
export function LeftOutScreen({pending: {changes}, blocker, title, kind}: Props) {
  const {t} = useTranslation();
  const [wording, {syncer}] = [useWording(), useWorkspace()];
  const [first, ...parts] = changes;
  const record = first?.payload ?? {};
  const facts =
    kind === 'sheet'
      ? rowsIn(changes).map(row => ({
          label: payerOf(row, wording.book),
          value: wording.formats.money(cashOf(row)),
        }))
      : [
          ...factsIn('client', record, [...PERSONAL_FIELDS, 'centerId', 'groupId'], wording),
          ...parts
            .filter(({entity}) => entity !== 'visit')
            .map(({entity, payload}) => ({
              label: entityLabel(entity),
              value: describeRecord(entity, payload ?? {}, wording),
            })),
        ];
  return (
    <Screen title={title} onRefresh={syncer.syncNow}>
      <Notice
        title={t(`stuck.${kind}.title`)}
        detail={t(blocker ? `stuck.${kind}.detail` : 'stuck.unjudged')}
      />
      {blocker && <StuckCard key={blocker.seq} pending={blocker} />}
      <Section title={t('stuck.entered')}>
        <Card>
          {facts.map((fact, index) => (
            <FactLine key={index} {...fact} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
