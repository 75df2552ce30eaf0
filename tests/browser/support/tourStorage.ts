import {STORE_FORMAT} from '@field/offline/store/format';
import type {Phone} from './phone';
import {overwrite, storeName} from './storedBytes';
import type {Leg} from './tour';
import {see, steps} from './tourSteps';

const reload = ({page}: Phone) => page.reload();

/** Writes the version into the officer's store, as another release of the app would. */
const storeFormat = (format: number) => async (phone: Phone) =>
  overwrite(phone, await storeName(phone), {format: String(format)});

/** From the next launch on, the storage fails at this call. */
const failing =
  (call: 'getAllKeys' | 'get') =>
  ({page}: Phone) =>
    page.addInitScript(name => {
      IDBObjectStore.prototype[name] = () => {
        throw new Error('The disk failed.');
      };
    }, call);

const unopenable: Leg = {
  title: "the phone's storage cannot be opened",
  begin: openPhone => openPhone('ravi'),
  stops: [
    ['store-too-new', 'Main', steps(storeFormat(99), reload, see('Update the app'))],
    [
      'store-failed',
      'Main',
      steps(
        storeFormat(STORE_FORMAT),
        'Try again',
        see('0 pending changes'),
        failing('getAllKeys'),
        reload,
        see('Your records could not be opened'),
      ),
    ],
    ['crash', 'Main', steps(failing('get'), reload, see('Something went wrong'))],
  ],
};

export const STORAGE_LEGS = [unopenable];
