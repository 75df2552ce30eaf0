import type {Amendment} from '@field/core/collections/sheetAmendments';
import {Card} from '../../../components/Card';
import {useToday} from '../../../components/context/workspace';
import {Column} from '../../../components/layout';
import {distinctName} from '../../../components/records/clientName';
import {recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {whenText} from '../../../components/records/whenText';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {cashPhrase} from './cashText';

/** What has changed on a submitted sheet, who changed it and why. */
export function SheetAmendments({amendments}: {amendments: Amendment[]}) {
  const {t} = useTranslation();
  const [today, {book, formats}] = [useToday(), useWording()];
  return (
    <Section title={t('cash.changes')}>
      <Card>
        {amendments.map(({id, kind, clientId, before, given, by, at, reason}) => {
          const author = {
            name: recordName('officer', by, book),
            when: whenText(at, today, formats),
          };
          return (
            <Column key={id} gap="none" accessible>
              <Text variant="strong">
                {distinctName(clientId, book) ?? t('collections.formerClient')}
              </Text>
              <Text tone={kind === 'disputed' ? 'warning' : undefined}>
                {t(`cash.amendment.${kind}`, {
                  before: cashPhrase(before, formats),
                  given: cashPhrase(given, formats),
                })}
              </Text>
              <Text variant="detail">
                {reason ? t('cash.byWithReason', {...author, reason}) : t('cash.by', author)}
              </Text>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
