// Reads the production export in mobile/dist. Fails if a bundle holds a module from
// outside mobile/ and node_modules/, such as a stand-in, and prints the sizes.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'mobile/dist';
/** Metro prefixes its own virtual modules with a NUL character. */
const ALLOWED_SOURCE_PREFIXES = [
  '/mobile/src/',
  '/mobile/assets',
  '/mobile/index.ts',
  '/node_modules/',
  '\0',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), 'utf8'));
}

function formatTotalSize(paths: string[]): string {
  const byteCount = paths.reduce(
    (sum, path) => sum + statSync(join(EXPORT_DIRECTORY, path)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const foreignSources = readJson<{ sources: string[] }>(`${bundle}.map`).sources.filter(
    (source) => !ALLOWED_SOURCE_PREFIXES.some((prefix) => source.startsWith(prefix)),
  );
  if (foreignSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds non-production modules: ${foreignSources.join(', ')}`,
    );
  }
  const assetSize = formatTotalSize(assets.map(({ path }) => path));
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
