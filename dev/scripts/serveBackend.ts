// Starts the demo backend without Expo. Reads DATABASE_URL, API_PORT and DEMO_PORT.
import { startBackend } from './backend';
import { runUntilStopped } from './lifecycle';
import { loadSettings } from './settings';

runUntilStopped(async (lifecycle) => {
  await startBackend(loadSettings(), lifecycle);
});
