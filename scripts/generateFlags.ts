// Writes the flags of the European countries from circle-flags into a module of the app.
import { readFileSync, writeFileSync } from 'node:fs';

import { COUNTRY_CURRENCIES } from '../mobile/src/domain/countries';

const OUTPUT_PATH = 'mobile/src/components/flags.generated.json';
const UNKNOWN_FLAG_CODE = 'XX';

/** The app clips flags with a border radius, which is cheaper to draw than an SVG mask. */
function readFlag(countryCode: string): string {
  const path = require.resolve(`circle-flags/flags/${countryCode.toLowerCase()}.svg`);
  return readFileSync(path, 'utf8')
    .replace(/<mask.*<\/mask>/s, '')
    .replace(/ mask="[^"]*"/, '')
    .trim();
}

const countryCodes = [...Object.keys(COUNTRY_CURRENCIES), UNKNOWN_FLAG_CODE];
const flags = Object.fromEntries(countryCodes.map((code) => [code, readFlag(code)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(flags, null, 2)}\n`);
