import {type Client, clientWithMemberNumber, displayNameOf} from '../clients/client';
import {identifierKey} from '../clients/identifier';
import type {LoanAccount} from '../lending/loanAccount';
import type {Book} from '../records/book';
import {isMaskedAadhaar} from '../values/identifiers';
import {isSimilarName} from '../values/nameSounds';
import type {Column} from './columns';
import {columnOfCard} from './identifierCells';
import type {Member} from './member';
import {comparable} from './people';
import type {RowLoan} from './rowLoan';
import type {RegisterProblem} from './texts';

/** The branch's clients who hold the member's number or one of the member's cards. */
export function holdersOf({client, cards}: Member, book: Book): [Column, Client | undefined][] {
  const holderOf = (key: string) =>
    book.get('client', book.find('identifier', 'uniqueKey', key)[0]?.clientId);
  return [
    [
      'memberNumber',
      client.memberNumber ? clientWithMemberNumber(book, client.memberNumber) : undefined,
    ],
    ...cards
      .filter(card => !isMaskedAadhaar(card))
      .map((card): [Column, Client | undefined] => [
        columnOfCard(card),
        holderOf(identifierKey(card)),
      ]),
  ];
}

// Two women of one name may have one number in two registers, so the birth date must agree too.
const isSamePerson = ({client}: Member, stored: Client) =>
  isSimilarName(displayNameOf(client), stored.displayName) &&
  (client.birthDateEstimated || stored.birthDateEstimated
    ? !client.relativeName ||
      isSimilarName(client.relativeName, stored.relativeName ?? client.relativeName)
    : client.dateOfBirth === stored.dateOfBirth);

function afterMerges(client: Client, book: Book): Client {
  const kept = book.get('client', client.mergedIntoId);
  return kept ? afterMerges(kept, book) : client;
}

/** The client that a member already is, if any. `importedId` is the id that an import would give. */
export function knownAs(
  member: Member,
  importedId: string,
  book: Book,
): {client?: Client; problem?: RegisterProblem} {
  const holders = holdersOf(member, book);
  const imported = book.get('client', importedId);
  if (imported) return {client: afterMerges(imported, book)};
  let client: Client | undefined;
  for (const [column, holder] of holders) {
    if (!holder) continue;
    client ??= holder;
    if (holder.id !== client.id || !isSamePerson(member, holder)) {
      const params = {name: holder.displayName, born: holder.dateOfBirth};
      return {problem: {code: 'numberOfAnother', column, params}};
    }
  }
  return {client};
}

const isSameLoan = ({terms}: RowLoan, stored: LoanAccount) =>
  terms.loanNumber && stored.loanNumber
    ? comparable(terms.loanNumber) === comparable(stored.loanNumber)
    : terms.disbursedOn === (stored.disbursedOn ?? stored.appliedOn) &&
      terms.principal === stored.principal;

/** What a client lacks of the member's accounts, and whether the file disagrees about the others. */
export function accountsLacking({loans, about}: Member, clientId: string, book: Book) {
  const unmatched = new Set(
    book.find('loanAccount', 'clientId', clientId).filter(loan => loan.status !== 'rejected'),
  );
  const savings = book.find('savingsAccount', 'clientId', clientId);
  let isBalanceOther =
    savings.length > 0 &&
    !savings.some(({balance}) => balance === (about.savingsBalance ?? balance));
  const lacking = loans.filter(loan => {
    const stored = [...unmatched].find(each => isSameLoan(loan, each));
    if (!stored) return true;
    isBalanceOther ||= stored.outstanding !== loan.terms.outstanding;
    unmatched.delete(stored);
    return false;
  });
  return {loans: lacking, lacksSavings: savings.length === 0, isBalanceOther};
}
