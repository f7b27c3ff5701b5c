import { spawnSync } from 'node:child_process';

/** Returns CHROMIUM_PATH, or the path of `chromium` on PATH. */
export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH || spawnSync('which', ['chromium']).stdout?.toString().trim();
  if (!chromiumPath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return chromiumPath;
}
