import { fileURLToPath } from 'node:url';
import which from 'which';
import { environment } from '../../apps/server/src/settings';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const { CHROMIUM_PATH } = environment();
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Put Chromium or Chrome on PATH, or set CHROMIUM_PATH to it.');
  return found;
}

export const fixture = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${fixture('microphone.wav')}`,
  ],
};
