import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { launchOptions } from '../support/chromium';

const ORIGIN = 'http://localhost';

const [script] = buildSync({
  entryPoints: [`${import.meta.dirname}/../../apps/student/src/device/storage.web.ts`],
  bundle: true,
  globalName: 'device',
  write: false,
}).outputFiles;

let browser;
export const closeChromium = () => browser?.close();

/** Gives a function that starts the app afresh, and gives its storage. */
export async function newBrowserDevice(diskBytes) {
  browser ??= await chromium.launch(launchOptions);
  const page = await browser.newPage();
  const body = `<script>${script.text}</script>`;
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body }));
  const tools = await page.context().newCDPSession(page);
  await tools.send('Storage.overrideQuotaForOrigin', { origin: ORIGIN, quotaSize: diskBytes });

  const inPage =
    (method) =>
    (...inputs) =>
      page.evaluate(
        ([name, given]) =>
          globalThis.device.storage[name](...given).catch((error) => Promise.reject(error.name)),
        [method, inputs],
      );

  return async () => {
    await page.goto(ORIGIN);
    const methods = await page.evaluate(() => Object.keys(globalThis.device.storage));
    return Object.fromEntries(methods.map((method) => [method, inPage(method)]));
  };
}
