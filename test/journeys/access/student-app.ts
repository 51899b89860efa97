import { readdirSync } from 'node:fs';
import { FAMILY, STUDENT } from '../../../dev/sample/people';
import { expect, PHONE } from '../../support/fixtures';
import { field, press, shown } from '../../support/student-app';
import { classWithEveryKind } from './every-kind';
import { inspect } from './inspect';
import * as screens from './student-screens';

/** A pattern for the address of each file in the router's folder. */
const ROUTES = readdirSync('apps/student/src/app', { recursive: true })
  // The preview is inspected in the console, which frames it.
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found|preview/.test(file))
  .map((file) => file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '').replace(/\[\w+\]/g, '[^/]+'))
  .map((path) => new RegExp(`^/${path}$`));

export async function inspectStudentApp(site, newBrowser, sample) {
  const visited = [];

  async function walk(person, list, options) {
    const app = await newBrowser({ ...PHONE, serviceWorkers: 'block', ...options });
    app.on('framenavigated', (frame) => visited.push(new URL(frame.url()).pathname));
    if (person) {
      await app.goto('/welcome/sign-in');
      await field(app, 'Email address').fill(person.email);
      await field(app, 'Password').fill(person.password);
      await press(app, 'Sign in');
      await expect(shown(app, /Assalamu alaikum|Who is studying/)).toBeVisible();
    }
    await inspect(app, list);
    await app.close();
  }

  async function study() {
    await walk(STUDENT, screens.studyScreens(sample));
    await walk(FAMILY, screens.familyScreens, { colorScheme: 'dark' });
    await walk(null, screens.doors);
  }

  async function exercise() {
    const everyKind = await classWithEveryKind(site, sample);
    await walk(everyKind.student, screens.exerciseScreens(everyKind));
    await walk(await site.newStudent(), screens.emptyScreens);
  }

  await Promise.all([study(), exercise()]);
  const missed = ROUTES.filter((route) => !visited.some((path) => route.test(path)));
  expect(missed, 'routes that no screen of the walk is on').toEqual([]);
}
