import { userInfo } from 'node:os';
import pg from 'pg';

import { getErrorCode, getErrorMessage } from './errors';

const unknownDatabaseCode = '3D000';
const connectionTimeoutMillis = 5_000;

// pgx defaults to the operating system's user, and pg to $USER, which containers leave unset.
pg.defaults.user = userInfo().username;

export async function runWithClient(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis });
  await client.connect();
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  await runWithClient(maintenanceUrl.href, (client) =>
    client.query(`CREATE DATABASE ${client.escapeIdentifier(databaseName)}`),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (getErrorCode(error) !== unknownDatabaseCode) {
      throw new Error(
        `Cannot connect to PostgreSQL (${getErrorMessage(error)}). Start it, or set DATABASE_URL in .env.`,
      );
    }
    await createDatabase(databaseUrl);
  }
}
