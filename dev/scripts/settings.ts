import { existsSync } from 'node:fs';
import path from 'node:path';

import { repositoryRoot } from './paths';

export interface BackendSettings {
  databaseUrl: string;
  apiPort: number;
  demoPort: number;
}

export interface Settings extends BackendSettings {
  expoPort: number;
}

const maxPort = 65_535;

function parsePort(variableName: string, value: string | undefined, defaultPort: number): number {
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > maxPort) {
    throw new Error(`${variableName} must be an integer from 1 to ${maxPort}, not "${value}".`);
  }
  return port;
}

/** Loads .env into the environment, without overriding a variable that is already set. */
export function loadSettings(): Settings {
  const envFilePath = path.join(repositoryRoot, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return {
    databaseUrl: process.env.DATABASE_URL || 'postgres://localhost:5432/pricehop_dev',
    apiPort: parsePort('API_PORT', process.env.API_PORT, 8080),
    demoPort: parsePort('DEMO_PORT', process.env.DEMO_PORT, 8090),
    expoPort: parsePort('EXPO_PORT', process.env.EXPO_PORT, 8081),
  };
}
