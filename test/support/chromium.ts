import { fileURLToPath } from 'node:url';
import { findChromium } from '../../dev/chromium';

export const fixture = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${fixture('microphone.wav')}`,
  ],
};
