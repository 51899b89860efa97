import { test as base, expect } from '@playwright/test';
import { PRODUCTION, startProduction } from './production';

export { expect };

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export const test = base.extend({
  /** More settings for the server: `test.use({ settings: { … } })`. */
  settings: [{}, { option: true, scope: 'worker' }],

  program: [PRODUCTION, { option: true, scope: 'worker' }],

  site: [
    async ({ settings, program }, provide) => {
      const site = await startProduction(settings, { program });
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** Opens a browser of someone's own. An uncaught error or a blocked resource fails the test. */
  async newBrowser({ browser, site }, provide) {
    const contexts = [];
    const faults = [];
    await provide(async (options = PHONE) => {
      const context = await browser.newContext({
        baseURL: site.url,
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on(
        'console',
        (line) => /Content.Security.Policy/.test(line.text()) && faults.push(line.text()),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
