import {useMemo} from 'react';
import {nameMatcher} from '@field/core/clients/search';
import {type Client, displayNameOf} from '@field/core/clients/client';
import type {Draft} from '@field/offline/onboarding/drafts';
import {isOnboarding, type LeftOut} from '@field/offline/store/leftOut';
import {useBook} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {useDrafts} from '../onboarding/DraftCard';
import {useLeftOut} from '../sync/useLeftOut';

export type Filters = {centerId?: string; groupId?: string; status?: Client['status'] | 'draft'};

function draftMatcher(query: string, {centerId, groupId, status = 'draft'}: Filters) {
  const isNamed = nameMatcher(query);
  return ({answers: {personal, identifiers, placement}}: Draft) =>
    status === 'draft' &&
    (!centerId || placement.centerId === centerId) &&
    (!groupId || placement.groupId === groupId) &&
    [displayNameOf(personal), personal.phone, ...identifiers.map(({value}) => value)].some(isNamed);
}

function unregisteredMatcher(query: string, {centerId, groupId, status = 'pending'}: Filters) {
  const isNamed = nameMatcher(query);
  return ({pending}: LeftOut) => {
    const [client, ...parts] = pending.changes.map(({payload}) => payload);
    const texts = [pending.subject.name, client?.phone, ...parts.map(part => part?.value)];
    return (
      isOnboarding(pending) &&
      status === 'pending' &&
      (!centerId || client?.centerId === centerId) &&
      (!groupId || client?.groupId === groupId) &&
      texts.some(text => typeof text === 'string' && isNamed(text))
    );
  };
}

export function useClientList(query: string, filters: Filters) {
  const [{searchClients}, allDrafts] = [useWorkspace(), useDrafts()];
  const {status} = filters;
  const clients = useBook(
    book => (status === 'draft' ? [] : searchClients(book, query, {...filters, status})),
    [searchClients, query, filters],
  );
  const drafts = useMemo(
    () => allDrafts.filter(draftMatcher(query, filters)),
    [allDrafts, query, filters],
  );
  const unregistered = useLeftOut().filter(unregisteredMatcher(query, filters));
  return {clients, drafts, unregistered};
}
