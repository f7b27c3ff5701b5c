import { focusManager, notifyManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { FIXTURE_TIME } from '../../dev/fakes/catalogFixtures';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { flushUpdates } from './clock';
import { createServices, type TestServices } from './testServices';

// A zero timeout that is set inside another fake timer needs the clock to advance.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIXTURE_TIME) });
  focusManager.setFocused(undefined);
});

/** Launches the app, and returns once every undelayed response is on screen. */
export async function renderApp(): Promise<TestServices>;
export async function renderApp<T extends Services>(services: T): Promise<T>;
export async function renderApp(services: Services = createServices()): Promise<Services> {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

/** Only what the app has written to `services.storage` survives. */
export async function restartApp(services: Services): Promise<void> {
  screen.unmount();
  await renderApp(services);
}
