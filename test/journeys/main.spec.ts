import { newPerson } from '../../apps/server/test/cast';
import { linkIn } from '../../dev/stand-ins/inbox';
import { goTo } from '../support/console';
import { DESKTOP, expect, PHONE, test as base } from '../support/fixtures';
import { addExercise, box, button, openCard, publish } from '../support/lesson-editor';
import { startProduction } from '../support/production';
import {
  enterCode,
  field,
  press,
  sendTest,
  shown,
  signUp,
  startTest,
} from '../support/student-app';
import { writers } from './kinds/writers';

const test = base.extend({
  async emptySite({ settings }, provide) {
    const site = await startProduction(settings);
    await provide(site);
    await site.close();
  },
});

test('journey main: from a new institute to a mark arriving in the console', async ({
  emptySite: site,
  newBrowser,
}) => {
  const owner = newPerson({ displayName: 'Ustadha Amina' });
  const desk = await newBrowser({ ...DESKTOP, baseURL: site.url });
  const dialog = desk.getByRole('dialog');

  await test.step('an operator creates the institute, and its owner accepts', async () => {
    const create = () => site.admin('--name', 'Dar al-Huda', '--owner', owner.email);
    await desk.goto(linkIn(await site.inbox.mailAfter(create, owner.email)));
    await box(desk, 'Your name').fill(owner.displayName);
    await desk.getByRole('textbox', { name: /password/i }).fill(owner.password);
    await press(desk, 'Accept invitation');
    await expect(desk.getByText('0 of 5 done')).toBeVisible();
  });

  await test.step('the owner themes it, beside a live preview', async () => {
    await goTo(desk, 'Theme');
    await box(desk, 'Primary colour').fill('#7a1f3d');
    const action = desk.frameLocator('iframe').getByRole('button', { name: /lesson \d/ });
    await expect(action).toHaveCSS('background-color', 'rgb(122, 31, 61)');
  });

  await test.step('writes and publishes a lesson', async () => {
    await goTo(desk, 'Courses');
    await button(desk, 'New course').first().click();
    await box(dialog, 'Course title').fill('First words');
    await press(dialog, 'Create course');
    await button(desk, 'Add lesson').first().click();
    await box(dialog, 'Lesson title').fill('At school');
    await press(dialog, 'Create lesson');

    await press(desk, 'Add: Text');
    await openCard(desk).getByRole('textbox').fill('Read this aloud.');
    await press(desk, 'Add: Arabic');
    await box(openCard(desk), 'Arabic').fill('هَذَا كِتَابٌ');
    await addExercise(desk, writers.trueFalse);
    await addExercise(desk, writers.multipleChoice, { isTest: true });
    await addExercise(desk, writers.fillBlanks, { isTest: true });
    await publish(desk);
  });

  const code = await test.step('and issues a class code', async () => {
    await goTo(desk, 'Classes');
    await button(desk, 'New class').first().click();
    await box(dialog, 'Class name').fill('Saturday morning');
    await press(dialog, 'Create class');
    await expect(shown(desk, 'No students yet')).toBeVisible();
    return desk.getByText(/^\w{4}-\w{4}$/).innerText();
  });

  // The same browser, so that both apps' sessions must live side by side.
  const app = await desk.context().newPage();
  await app.setViewportSize(PHONE.viewport);

  await test.step('a student signs up, joins and studies', async () => {
    await signUp(app, site.inbox, newPerson({ displayName: 'Yusuf' }));
    await enterCode(app, code);
    await expect(button(app, 'Start lesson 1')).toHaveCSS('background-color', 'rgb(122, 31, 61)');
    await press(app, 'Start lesson 1');
    await expect(shown(app, 'Read this aloud.')).toBeVisible();
    await expect(shown(app, 'هَذَا كِتَابٌ')).toHaveCSS('direction', 'rtl');
    await expect(desk.getByRole('button', { name: /Yusuf.*In progress/ })).toBeVisible();

    await shown(app, 'Arabic is written from right to left.').click();
    await app.getByRole('radio', { name: 'True' }).click();
    await press(app, 'Check');
    await expect(app.getByRole('status').getByText('Correct')).toBeVisible();
    await press(app, 'Continue');
  });

  await test.step('and sits the test', async () => {
    await startTest(app);
    await app.getByRole('radio', { name: 'كِتَاب' }).click();
    await press(app, 'Next');
    await field(app, 'Blank 1').fill('الولد');
    await field(app, 'Blank 2').fill('السوق');
    await sendTest(app);
    await expect(shown(app, '75%')).toBeVisible();
  });

  await test.step('the mark arrives in the open console, with the answers behind it', async () => {
    const cell = desk.getByRole('button', { name: /Yusuf.*Completed.*75/ });
    await expect(cell).toBeVisible();
    await desk.bringToFront();
    await desk.reload();
    await cell.click();
    await expect(dialog.frameLocator('iframe').first().getByText('السوق').first()).toBeVisible();
  });
});
