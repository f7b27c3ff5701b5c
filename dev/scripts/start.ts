// Starts the demo backend and Expo. Arguments are passed on to `expo start`.
import { startBackend } from './backend';
import { runUntilStopped, type Lifecycle } from './lifecycle';
import { devDirectory } from './paths';
import { assertPortIsFree } from './ports';
import { loadSettings, type Settings } from './settings';

function startExpo(settings: Settings, lifecycle: Lifecycle): void {
  const userArguments = process.argv.slice(2);
  // With expo-dev-client installed, Expo's own default is a development build.
  const targetArguments = userArguments.includes('--dev-client') ? [] : ['--go'];
  const expoArguments = ['start', '--port', String(settings.expoPort), ...targetArguments];
  lifecycle.startProcess('expo', [...expoArguments, ...userArguments], {
    cwd: devDirectory,
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(settings.apiPort) },
    // Expo shows its QR code and reads keys only when it has the terminal itself.
    stdio: 'inherit',
  });
}

runUntilStopped(async (lifecycle) => {
  const settings = loadSettings();
  await assertPortIsFree(settings.expoPort, 'EXPO_PORT');
  await startBackend(settings, lifecycle);
  startExpo(settings, lifecycle);
  console.log(`Browser preview: http://localhost:${settings.expoPort}`);
});
