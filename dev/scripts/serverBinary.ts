import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { serverConfigPath } from '../catalog/stores';
import { getErrorCode } from './errors';
import { serverDirectory } from './paths';
import type { BackendSettings } from './settings';

const runFile = promisify(execFile);

export const serverBinaryPath: string = path.join(serverDirectory, 'bin', 'pricehop');

export async function buildServer(signal: AbortSignal): Promise<void> {
  try {
    await runFile('go', ['build', '-o', serverBinaryPath, './cmd/pricehop'], {
      cwd: serverDirectory,
      signal,
    });
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') {
      throw new Error('Go is not on PATH. Install Go 1.26 or later.');
    }
    throw error;
  }
}

export function getServerEnvironment(settings: BackendSettings): NodeJS.ProcessEnv {
  return {
    // Request logs would scroll Expo's QR code out of view.
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    PRICEHOP_CONFIG: serverConfigPath,
    HTTP_ADDR: `:${settings.apiPort}`,
    CORS_ALLOWED_ORIGINS: '*',
  };
}

/** Runs a `pricehop` command. Its stderr appears only in the error of a failed run. */
export async function runServerCommand(
  commandArguments: string[],
  settings: BackendSettings,
  signal: AbortSignal,
): Promise<void> {
  await runFile(serverBinaryPath, commandArguments, {
    env: getServerEnvironment(settings),
    signal,
  });
}
