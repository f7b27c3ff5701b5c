import { act } from '@testing-library/react-native';

/** The longest chain is storage, render, request, render, dependent request, render and layout. */
const UPDATE_ROUND_COUNT = 8;

/** Runs the promises, renders and immediate timers that an event has started. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Moves the clock without running a timer, as while the app is suspended or closed. */
export function skipTime(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}
