import { createOffers } from '../catalog/offers';
import { demoStores } from '../catalog/stores';
import type { DemoOffer } from '../catalog/types';
import { createDatabaseIfMissing } from './database';
import { startDemoServer, type DemoSources } from './demoServer';
import { getErrorMessage } from './errors';
import type { Lifecycle } from './lifecycle';
import { assertPortIsFree } from './ports';
import {
  buildServer,
  getServerEnvironment,
  runServerCommand,
  serverBinaryPath,
} from './serverBinary';
import type { BackendSettings } from './settings';
import { writeHistory } from './writeHistory';

const reloadIntervalMs = 60 * 60_000;
const clockCheckIntervalMs = 60_000;

async function loadDemo(
  offers: DemoOffer[],
  sources: DemoSources,
  settings: BackendSettings,
  signal: AbortSignal,
): Promise<void> {
  await runServerCommand(['import-rates', sources.ratesUrl], settings, signal);
  for (const { id } of demoStores) {
    // The confirmation lets the demo replace a feed that a developer imported into this database.
    const options = ['--store', id, '--confirm-large-change'];
    await runServerCommand(['import-feed', ...options, sources.getFeedUrl(id)], settings, signal);
  }
  await writeHistory(settings.databaseUrl, offers);
  await runServerCommand(['curate-deals'], settings, signal);
}

/** Compares wall-clock times, because timers pause while the computer sleeps. */
function scheduleReloads(reload: () => Promise<void>, signal: AbortSignal): void {
  let loadedAt = Date.now();
  const timer = setInterval(() => {
    if (Date.now() - loadedAt >= reloadIntervalMs) {
      loadedAt = Date.now();
      reload().catch((error: unknown) => {
        console.error(`Reloading the demo catalogue failed: ${getErrorMessage(error)}`);
      });
    }
  }, clockCheckIntervalMs);
  signal.addEventListener('abort', () => clearInterval(timer));
}

/** The API starts last, so a response from /health means that the demo is loaded. */
export async function startBackend(settings: BackendSettings, lifecycle: Lifecycle): Promise<void> {
  const { signal } = lifecycle;
  await assertPortIsFree(settings.apiPort, 'API_PORT');
  await assertPortIsFree(settings.demoPort, 'DEMO_PORT');
  await createDatabaseIfMissing(settings.databaseUrl);
  await buildServer(signal);

  console.log('Loading the demo catalogue…');
  const offers = createOffers();
  const sources = await startDemoServer(settings.demoPort, offers, signal);
  await runServerCommand(['migrate'], settings, signal);
  await loadDemo(offers, sources, settings, signal);
  scheduleReloads(() => loadDemo(offers, sources, settings, signal), signal);

  lifecycle.startProcess(serverBinaryPath, ['serve'], {
    env: getServerEnvironment(settings),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  console.log(`API: http://localhost:${settings.apiPort}`);
}
