import { loadSettings } from '../../dev/scripts/settings';

export const API_PORT = 18080;
export const DEMO_PORT = 18090;
export const PREVIEW_PORT = 18081;
export const API_URL = `http://localhost:${API_PORT}`;

/** A database of its own on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(): string {
  const url = new URL(loadSettings().databaseUrl);
  url.pathname = '/pricehop_e2e';
  return url.href;
}
