import {settingsOf} from '@field/core/branch/branchSettings';
import {type DisbursedLoan, wasDisbursed} from '@field/core/lending/dues';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useBranch, useIsAdmin, useToday} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {GoneScreen} from '../../../components/GoneScreen';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {offerText} from '../../../components/offerText';
import {useClientFormats} from '../../../components/records/useClientFormats';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {printer} from '../../../device/printer';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {cardAsText, labelWithNote, loanCardOf} from './loanCard';
import {useWholeLedger} from './useWholeLedger';

function LoanCard({loan}: {loan: DisbursedLoan}) {
  const {t} = useTranslation();
  const branch = useBranch();
  const formats = useClientFormats();
  const today = useToday();
  const {lines: ledger} = useWholeLedger(loan.clientId);
  const card = useBook(
    book => loanCardOf(loan, ledger, {book, branch, formats, today}),
    [loan, ledger, branch, formats, today],
  );
  const {complaintsContact} = useBook(settingsOf, []);
  const stack = useStack();
  const mustAddContact = useIsAdmin() && !complaintsContact;
  const share = () =>
    offerText(cardAsText(card, formats), {
      copied: t('loans.card.copied'),
      failed: t('loans.card.notShared'),
    });
  return (
    <Screen
      title={t('loans.card.title')}
      footer={
        <ButtonRow>
          <Button
            grow
            variant={printer && 'outline'}
            icon="share-variant"
            label={t('loans.card.share')}
            onPress={share}
          />
          {printer && (
            <Button grow icon="printer" label={t('loans.card.print')} onPress={printer.print} />
          )}
        </ButtonRow>
      }>
      {mustAddContact && (
        <Notice
          title={t('loans.card.noContact')}
          action={{label: t('loans.card.addContact'), onPress: () => stack.navigate('Settings')}}
        />
      )}
      {card.sections.map(({title, lines}) => (
        <Section key={title} title={title}>
          <Card>
            <Column gap="sm">
              {lines.map((line, index) => (
                <FigureLine key={index} label={labelWithNote(line, formats)} value={line.value} />
              ))}
            </Column>
          </Card>
        </Section>
      ))}
      {printer && <printer.Page content={card} />}
    </Screen>
  );
}

export function LoanCardScreen({route: {params}}: ScreenProps<'LoanCard'>) {
  const loan = useRecord('loanAccount', params.loanId);
  return loan && wasDisbursed(loan) ? <LoanCard loan={loan} /> : <GoneScreen entity="client" />;
}
