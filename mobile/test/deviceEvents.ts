import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { flushUpdates, skipTime } from './clock';
import type { TestServices } from './testServices';

export async function goOffline({ catalogApi, network }: TestServices): Promise<void> {
  catalogApi.setFault('all', { error: 'unreachable' });
  await act(async () => network.setOnline(false));
  await flushUpdates();
}

export async function goOnline({ catalogApi, network }: TestServices): Promise<void> {
  catalogApi.clearFaults();
  await act(async () => network.setOnline(true));
  await flushUpdates();
}

/** Sends the app to the background, and returns it to the foreground `durationMs` later. */
export async function suspendApp(durationMs: number): Promise<void> {
  await emitEvent('appStateDidChange', { app_state: 'background' });
  skipTime(durationMs);
  await emitEvent('appStateDidChange', { app_state: 'active' });
}

/** The event exists on Android only. */
export function pressHardwareBack(): Promise<void> {
  return emitEvent('hardwareBackPress');
}

async function emitEvent(name: string, payload?: object): Promise<void> {
  await act(async () => DeviceEventEmitter.emit(name, payload));
  await flushUpdates();
}
