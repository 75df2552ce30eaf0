import type {Profile} from '@field/core/branch/branch';
import {createClientSearch} from '@field/core/clients/search';
import {newClient} from '@field/core/testing/newClient';
import {createRandom} from '@field/core/testing/random';
import {dayOf} from '@field/core/values/dates';
import {openDraft, sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {Store} from '@field/offline/store/store';
import {Syncer, type Transport} from '@field/offline/sync/syncer';
import {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {toEdit} from '@field/offline/testing/toEdit';
import {parsedValues} from './values';

/** A first sync, an onboarding and a sheet, a restart, and a second sync. */
export async function fieldDay(transport: Transport, owner: Profile, now: number) {
  const random = createRandom(2027);
  const storage = new MemoryStorage();
  const randomBytes = (length: number) => Uint8Array.from({length}, () => random.int(0, 255));
  async function launchAndSync() {
    const store = await Store.open({storage, owner, now: () => now, randomBytes});
    const errors: unknown[] = [];
    await new Syncer(store, transport, error => errors.push(error)).sync();
    if (errors.length > 0) throw errors[0];
    return store;
  }

  const morning = await launchAndSync();
  const [{id: centerId}] = morning.book.find('center', 'name', 'Rampur East');
  const onboarded = await morning.save(newId =>
    newClient([newId(), newId(), newId()], {centerId, firstName: 'ज़ोया'}, {value: 'K1234567'}).map(
      toEdit,
    ),
  );
  const draft = openDraft(morning, centerId, dayOf(now, owner.branch.timeZone));
  await morning.save([sheetDrafts.put(draft)]);
  const submitted = await submitSheet(morning, draft);
  const loansOffline = morning.book.all('loanAccount');
  await morning.close();

  const {book, pendingChanges} = await launchAndSync();
  return {
    ...{onboarded, draft, submitted, loansOffline, pendingChanges},
    sheet: book
      .find('collectionSheet', 'centerId', centerId)
      .find(each => each.meetingDate === draft.date),
    loans: book.all('loanAccount'),
    savings: book.all('savingsAccount'),
    found: ['ज़ोया', 'devi'].map(query => createClientSearch()(book, query).map(({id}) => id)),
    values: parsedValues(),
  };
}
