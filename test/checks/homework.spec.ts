import { question } from '../../apps/server/test/homework';
import { testQuestion, withLesson } from '../../apps/server/test/lessons';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import { press, shown, signIn } from '../support/student-app';

const asking = (en) => ({ prompt: { text: { en } } });

test('check 9: homework reaches two classes of one course, and no class of another', async ({
  site,
  newBrowser,
}) => {
  const exercises = [question(asking('Ba has one dot')), testQuestion(asking('Ta has two dots'))];
  const { teacher, student, courseId } = await withLesson(await site.newClassroom(), { exercises });
  const { courses, classes, homework } = teacher.api;
  const sunday = await classes.createClass({ courseId, name: 'Sunday' });
  const other = await courses.createCourse({
    title: { en: 'Tajweed' },
    description: {},
    language: 'en',
  });
  await classes.createClass({ courseId: other.id, name: 'Wednesday' });
  const students = [student, await site.newStudent({ code: sunday.code, displayName: 'Bilal' })];

  const desk = await newBrowser({ ...DESKTOP, timezoneId: 'America/Los_Angeles' });
  await signInToConsole(desk, teacher, 'homework');
  await press(desk, 'New homework');
  await desk.getByLabel('Homework title').fill('Dots');
  await desk.getByRole('combobox', { name: 'Course' }).selectOption({ label: 'Reading' });
  await press(desk, 'Start writing');
  // The institute is in Paris, whose clocks go forward that morning.
  await desk.getByLabel('Due time').fill('2098-03-30T18:00');
  await press(desk, 'Pick from the course');
  await press(desk, 'The letter ba');
  await desk.getByRole('checkbox', { name: 'Ba has one dot' }).check();
  await expect(desk.getByRole('dialog').getByRole('checkbox')).toHaveCount(1);
  await press(desk, 'Done');

  await press(desk, 'Publish');
  const dialog = desk.getByRole('dialog', { name: 'Who is it for?' });
  await expect(dialog.getByRole('checkbox', { name: 'Wednesday' })).toBeDisabled();
  await dialog.getByRole('checkbox', { name: 'Saturday' }).check();
  await dialog.getByRole('checkbox', { name: 'Sunday' }).check();
  await press(dialog, 'Publish');

  await expect(desk.getByText('0 of 2 handed in')).toBeVisible();
  expect((await homework.homeworkList({})).homework).toMatchObject([
    { dueAt: '2098-03-30T16:00:00.000Z', classNames: ['Saturday', 'Sunday'] },
  ]);
  for (const member of students) {
    const app = await newBrowser();
    await signIn(app, member);
    await app.getByRole('link', { name: /Dots/ }).click();
    await expect(shown(app, 'Ba has one dot')).toBeVisible();
  }
});
