import {readFileSync} from 'node:fs';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native/pure';
import {ActivityIndicator} from 'react-native';
import {GoneScreen} from '../../../app/src/components/GoneScreen';
import {backToHome, expectNoStrayText, open, stack, workspace} from './phone';

const NAVIGATOR = readFileSync(
  require.resolve('../../../app/src/navigation/SignedInStack'),
  'utf8',
);

/** A value for each name of a param. A new route needs a line here only if it brings a new name. */
async function sampleParams() {
  const {store, today} = await workspace();
  const {book} = store;
  const loan = book.all('loanAccount').find(({status}) => status === 'disbursed');
  const client = book.get('client', loan.clientId);
  return {
    clientId: client.id,
    centerId: client.centerId,
    groupId: client.groupId,
    loanId: loan.id,
    productId: loan.productId,
    accountId: book.all('savingsAccount')[0].id,
    officerId: book.get('center', client.centerId).officerId,
    date: today.get(),
    seq: store.pendingChanges.at(-1)?.seq,
    'History.entity': 'client',
    'History.id': client.id,
    'Receipt.id': book.all('collectionEntry').find(entry => entry.collectedAmount > 0).id,
  };
}

async function requiredParamsOf(route: string) {
  const samples = await sampleParams();
  const [, type] = NAVIGATOR.match(new RegExp(`^  ${route}:([^]*?);$`, 'm'));
  const names = type.includes('| undefined') ? [] : (type.match(/\w+(?=:)/g) ?? []);
  const params = names.map(name => [name, samples[`${route}.${name}`] ?? samples[name]]);
  expect(params.filter(([, value]) => value === undefined)).toEqual([]);
  return Object.fromEntries(params);
}

async function expectDrawn(route: string) {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0));
  expect(stack().getState().routes.at(-1).name).toBe(route);
  expect(screen.UNSAFE_queryAllByType(GoneScreen).length).toBe(0);
  expectNoStrayText();
}

export const declaredRoutes = () => NAVIGATOR.match(/(?<=<Stack\.Screen\s+name=")\w+/g);

/** Opens each route that the signed-in person has, and each of its tabs. Returns their names. */
export async function openEveryRoute(): Promise<string[]> {
  const {routeNames} = stack().getState();
  for (const route of routeNames.slice(1)) {
    try {
      await open(route, await requiredParamsOf(route));
      await expectDrawn(route);
      for (const index of screen.queryAllByRole('tab').keys()) {
        await act(async () => fireEvent.press(screen.getAllByRole('tab')[index]));
        await expectDrawn(route);
      }
      await backToHome();
    } catch (cause) {
      throw new Error(`${route} did not open: ${cause.message}`, {cause});
    }
  }
  return routeNames;
}
