import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { flushPromises } from '../../../test/flushPromises';
import { networkService } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribe(initialState: Promise<NetworkState>) {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = networkService.subscribe(listener);
  const emitState = (state: NetworkState) =>
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
  return { listener, remove, unsubscribe, emitState };
}

test('a launch without a connection is reported without an event', async () => {
  const { listener } = subscribe(Promise.resolve({ isConnected: false }));

  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('an event is not overridden by a late initial state', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));

  emitState({ isConnected: true });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('an unknown state counts as online', async () => {
  const { listener } = subscribe(Promise.resolve({}));

  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('changes are reported although the initial state could not be read', async () => {
  const { listener, emitState } = subscribe(Promise.reject(new Error('Permission denied')));
  await flushPromises();

  emitState({ isConnected: false });
  emitState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing stops the events and the pending initial state', async () => {
  const { listener, remove, unsubscribe } = subscribe(Promise.resolve({ isConnected: true }));

  unsubscribe();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
