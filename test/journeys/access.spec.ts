import { loadSample } from '../../dev/sample/load';
import { test } from '../support/fixtures';
import { inspectConsole } from './access/console-screens';
import { landmarksOf } from './access/sample';
import { inspectStudentApp } from './access/student-app';

// A worker option of its own gives this file its own site, so no other test meets the sample.
test.use({ settings: {} });

test('journey access: no screen of either app breaks WCAG 2.2 AA', async ({ site, newBrowser }) => {
  test.slow();
  await loadSample(site.services, site.inbox);
  const sample = await landmarksOf(site.db);

  await Promise.all([
    inspectStudentApp(site, newBrowser, sample),
    inspectConsole(site, newBrowser, sample),
  ]);
});
