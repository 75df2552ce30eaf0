import {handoversOf} from '@field/core/cash/cashDay';
import type {CashHandover} from '@field/core/cash/cashHandover';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {IconButton} from '../../../components/IconButton';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

const SHOWN = 10;

type Props = {officerId: string; onCorrect?(handover: CashHandover): void};

/** An officer's latest handovers. */
export function Handovers({officerId, onCorrect}: Props) {
  const {t} = useTranslation();
  const {book, formats} = useWording();
  const handovers = useBook(each => handoversOf(each, officerId).slice(0, SHOWN), [officerId]);
  if (handovers.length === 0) return null;
  const detailOf = ({receivedBy, note}: CashHandover) =>
    [t('handover.to', {name: recordName('officer', receivedBy, book)}), note]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section title={t('handover.earlier')}>
      <Card divided>
        {handovers.map(handover => (
          <ListRow
            key={handover.id}
            title={formats.date(handover.date)}
            detail={detailOf(handover)}
            trailing={<Text variant="strong">{formats.money(handover.amount)}</Text>}
            action={
              onCorrect && (
                <IconButton
                  icon="pencil"
                  tone="primary"
                  label={t('handover.correct')}
                  onPress={() => onCorrect(handover)}
                />
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
