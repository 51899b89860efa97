import { fileURLToPath } from 'node:url';
import { launchOptions } from '../../support/chromium';
import { test as base, DESKTOP, expect, PHONE } from '../../support/fixtures';
import { startJanus } from './janus';
import { layNetwork, SCHOOL } from './network';
import { watchPage } from './statistics';

export { expect };

/** Of a second server process, which serves the home alone. */
export const HOME_PORT = '4001';

const shared = (fixture) => [fixture, { scope: 'worker' }];

export const test = base.extend({
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  network: [
    async ({ playwright: _ }, provide) => {
      const network = await layNetwork();
      await provide(network);
      await network.remove();
    },
    { scope: 'worker', auto: true },
  ],

  janus: shared(async ({ network: _ }, provide) => {
    const janus = await startJanus();
    await provide(janus);
    await janus.close();
  }),

  settings: shared(({ janus: { gateway } }, provide) =>
    provide({ JANUS_URL: gateway.url, JANUS_SECRET: gateway.secret, LOG_LEVEL: 'error' }),
  ),

  servers: shared(async ({ site }, provide) => {
    const startFirst = () => site.addProcess({ PORT: site.env.PORT });
    const startSecond = () => site.addProcess({ HOST: '0.0.0.0', PORT: HOME_PORT });
    const running = [site.server, await startSecond()];
    await provide({
      kill: () => Promise.all(running.map((server) => server.stop('SIGKILL'))),
      start: () => Promise.all([startFirst(), startSecond()]),
    });
  }),

  homeBrowser: shared(async ({ playwright, network, servers: _ }, provide) => {
    const browser = await playwright.chromium.launch({
      executablePath: fileURLToPath(new URL('chromium-at-home.sh', import.meta.url)),
      env: {
        ...process.env,
        HOME_PID: network.homePid,
        CHROMIUM_PATH: launchOptions.executablePath,
      },
      args: [...launchOptions.args, `--host-resolver-rules=MAP 127.0.0.1 ${SCHOOL}:${HOME_PORT}`],
    });
    await provide(browser);
    await browser.close();
  }),

  /** Pages that last from test to test, as one class does. Only Amina is at home. */
  pages: shared(async ({ browser, homeBrowser, site }, provide) => {
    const faults = [];
    async function open(where, size) {
      const page = await where.newPage({
        baseURL: site.url,
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        ...size,
      });
      page.on('pageerror', (fault) => faults.push(fault.stack));
      await page.addInitScript(watchPage);
      return page;
    }
    const teacher = await open(browser, DESKTOP);
    const students = await Promise.all(
      [homeBrowser, browser, browser].map((at) => open(at, PHONE)),
    );
    const [amina, bilal, yusuf] = students;
    await provide({ teacher, students, amina, bilal, yusuf, faults });
    await Promise.all([teacher, ...students].map((page) => page.close()));
  }),
});
