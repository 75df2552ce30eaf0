import {lookAlikesOf, sharersOfPhone} from '@field/core/clients/lookAlikes';
import {suggestVillages} from '@field/core/clients/villages';
import {translatorOf} from '@field/core/locales/translator';
import {formatsFor} from '@field/core/values/formats';
import type {Workspace} from '../components/context/workspace';
import {currentLanguage} from '../locales/languageChoice';

/** Leaves the screen time to finish drawing. */
const START_MS = 100;

const OF_A_CLIENT = [
  'loanAccount',
  'identifier',
  'address',
  'document',
  'savingsAccount',
  'familyMember',
  'visit',
] as const;

/** In the order of likely need. Each `yield` ends a step short enough to run between two frames. */
function* indexingSteps({store, searchClients}: Workspace) {
  const {confirmedBook: book} = store;
  const [someone] = searchClients(store.book, '');
  if (!someone) return;
  yield formatsFor(store.owner.branch, translatorOf(currentLanguage())).phone(
    book.all('client').find(({phone}) => phone)?.phone ?? '',
  );
  yield* searchClients.warmUp(store.book);
  for (const entity of OF_A_CLIENT) yield book.find(entity, 'clientId', '');
  yield book.find('client', 'groupId', '');
  yield book.find('collectionSheet', 'centerId', '');
  yield book.find('visit', 'centerId', '');
  yield book.find('identifier', 'uniqueKey', '');
  yield book.find('client', 'uniqueKey', '');
  yield sharersOfPhone(book, '');
  yield lookAlikesOf(book, {name: someone.displayName, dateOfBirth: someone.dateOfBirth});
  yield suggestVillages(store.book, {village: '', district: ''});
  while (book.runDeferredLoad()) yield;
  yield book.find('collectionEntry', 'sheetId', '');
  yield book.find('ledgerLine', 'clientId', '');
  yield book.find('ledgerLine', 'uniqueKey', '');
  while (book.shareSomeTexts()) yield;
}

/** After a launch or a sync, builds the indexes that a screen would wait for. Returns the way to stop. */
export function keepIndexesBuilt(workspace: Workspace): () => void {
  const {store} = workspace;
  let {lastSyncAt} = store.pullState;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function build() {
    const steps = indexingSteps(workspace);
    clearTimeout(timer);
    timer = setTimeout(function doNext() {
      if (!steps.next().done) timer = setTimeout(doNext, 0);
    }, START_MS);
  }
  build();
  const stop = store.subscribe(() => {
    if (lastSyncAt !== store.pullState.lastSyncAt) build();
    lastSyncAt = store.pullState.lastSyncAt;
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
