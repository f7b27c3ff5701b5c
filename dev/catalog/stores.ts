import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { DemoStore, Language, StoreCurrency } from './types';

interface ServerConfig {
  stores: { id: string; country_code: string; currency: StoreCurrency; language: Language }[];
}

export const serverConfigPath: string = path.join(__dirname, 'server-config.yaml');

const serverConfig: ServerConfig = parse(readFileSync(serverConfigPath, 'utf8'));

export const demoStores: DemoStore[] = serverConfig.stores.map((store) => ({
  id: store.id,
  countryCode: store.country_code,
  currency: store.currency,
  language: store.language,
}));
