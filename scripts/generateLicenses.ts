// Writes the licences of the app's dependencies for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import appManifest from '../mobile/package.json';

const OUTPUT_PATH = 'mobile/src/screens/about/licenses.generated.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

function readLicense(name: string): PackageLicense {
  const directory = join('node_modules', name);
  const manifest: { license: string } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapLines(readFileSync(join(directory, fileName), 'utf8')))
    .join('\n\n');
  return { name, license: manifest.license, text };
}

function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const licenses = Object.keys(appManifest.dependencies).sort().map(readLicense);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
