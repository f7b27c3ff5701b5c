// Runs the Go tests on the PostgreSQL server that .env names.
import { spawnSync } from 'node:child_process';

import { serverDirectory } from './paths';
import { loadSettings } from './settings';

const { status, error } = spawnSync('go', ['test', './...'], {
  cwd: serverDirectory,
  env: { ...process.env, DATABASE_URL: loadSettings().databaseUrl },
  stdio: 'inherit',
});
if (error) console.error(`Cannot run go (${error.message}). Install Go and put it on PATH.`);
process.exitCode = status ?? 1;
