import which from 'which';
import { environment } from '../apps/server/src/settings';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const { CHROMIUM_PATH } = environment();
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Put Chromium or Chrome on PATH, or set CHROMIUM_PATH to it.');
  return found;
}
