import type {ReactElement} from 'react';
import type {PinLock} from '@field/offline/vault/pinLock';
import {createSignal} from '../signal';

/** The signed-in officer's lock, and what it shows in place of the app. Every window follows it. */
export const screenLock = createSignal<{pinLock?: PinLock; cover?: ReactElement}>({});

export const noteActivity = () => screenLock.get().pinLock?.noteActivity();

export const whileAway = <Result>(trip: Promise<Result>) =>
  screenLock.get().pinLock?.whileAway(trip) ?? trip;
