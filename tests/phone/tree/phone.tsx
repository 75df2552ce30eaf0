import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import {Children} from 'react';
import {App} from '../../../app/App';
import {MainDrawer} from '../../../app/src/navigation/MainDrawer';
import {launch} from '../../../app/src/startup/launch';
import {hardware} from './hardware';

type Name = string | RegExp;

configure({asyncUtilTimeout: 90_000, concurrentRoot: true});
// Sync and the clock change the screens in their own time, as they do on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

export const openApp = () => render(<App />);

export const workspace = async () => (await launch()).opening.get().workspace;

export const stack = () => screen.UNSAFE_root.findByType(MainDrawer).props.navigation;

/** A phone cannot draw a string or a number outside `Text`. */
export function expectNoStrayText() {
  const strayIn = (node: any): unknown[] =>
    ['Text', 'TextInput'].includes(node.type)
      ? []
      : [
          ...(typeof node.type === 'string' ? Children.toArray(node.props.children) : [])
            .filter(child => child === '')
            .map(() => `'' in ${ownersOf(node)}`),
          ...node.children.flatMap((child: any) =>
            typeof child === 'string' ? `'${child}' in ${ownersOf(node)}` : strayIn(child),
          ),
        ];
  expect(strayIn(screen.UNSAFE_root)).toEqual([]);
}

function ownersOf(node: any) {
  const names = [];
  for (let owner = node; owner && names.length < 8; owner = owner.parent)
    if (owner.type.name && owner.type.name !== 'View') names.push(owner.type.name);
  return names.join(' < ');
}

export async function see(text: Name) {
  await screen.findAllByText(text);
  expectNoStrayText();
}

export async function tap(name: Name, role = 'button') {
  const control = (await screen.findAllByRole(role, {name, busy: false, disabled: false})).at(-1);
  expectNoStrayText();
  await act(async () => fireEvent.press(control));
}

export async function fill(label: Name, text: string) {
  const input = await waitFor(() => {
    const found = screen.getAllByLabelText(label).findLast(({type}) => `${type}` === 'TextInput');
    expect(found).toBeDefined();
    return found;
  });
  await act(async () => fireEvent.changeText(input, text));
}

export const open = (route: string, params?: object) =>
  act(async () => stack().navigate(route, params));

export const backToHome = () => act(async () => stack().popToTop());

export function setOnline(isOnline: boolean) {
  hardware.isOnline = isOnline;
  hardware.events.emit('network');
}

export const returnToApp = () => act(async () => void hardware.events.emit('appState', 'active'));

export async function signOut() {
  await act(async () => (await launch()).session.signOut());
  await see('Sign in');
}
