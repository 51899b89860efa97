import { handInsOf, inDays, question, withHomework } from '../../apps/server/test/homework';
import { sampleExercise } from '../../apps/server/test/lessons';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { press, record, shown, signIn } from '../support/student-app';

async function answer(app, choice, verdict) {
  await app.getByRole('radio', { name: choice }).click();
  await press(app, 'Check');
  await expect(app.getByRole('status').getByText(verdict)).toBeVisible();
}

test('journey homework: late work done offline arrives once, flagged until the due time moves', async ({
  site,
  newBrowser,
}) => {
  const classroom = await site.newClassroom();
  await site.newStudent({ code: classroom.code, displayName: 'Bilal' });
  const app = await newBrowser({ ...PHONE, permissions: ['microphone'] });
  await signIn(app, classroom.student);

  const exercises = [question(), question(), sampleExercise('recitation')];
  const room = await withHomework(classroom, { exercises, dueAt: inDays(-2) });
  await app.getByRole('link', { name: /Week one.*Was due/ }).click();
  await expect(shown(app, 'You can still hand it in.')).toBeVisible();

  await press(app, 'Start');
  await answer(app, 'False', 'Not quite');
  await app.reload();
  await expect(app.getByRole('status').getByText('Not quite')).toBeVisible();
  await expect(app.getByRole('button', { name: /Check|Try again/ })).toBeHidden();

  await app.context().setOffline(true);
  await press(app, 'Continue');
  await expect(shown(app, /2.* of .*3/)).toBeVisible();
  await answer(app, 'True', 'Correct');
  await press(app, 'Continue');
  await record(app, 1_200);
  await press(app, 'Continue');
  await press(app, 'Hand in');
  await press(app, 'Hand in now');
  await expect(shown(app, 'Your homework is saved')).toBeVisible();

  await app.context().setOffline(false);
  await expect(shown(app, 'Your score so far')).toBeVisible();
  await expect(shown(app, 'Handed in late')).toBeVisible();
  const attempts = [{ outcome: 'wrong' }, { outcome: 'right' }, { status: 'awaitingReview' }];
  await expect
    .poll(() => handInsOf(room))
    .toMatchObject([{ score: { percent: 50 }, items: attempts.map((attempt) => ({ attempt })) }]);

  const desk = await newBrowser(DESKTOP);
  await signInToConsole(desk, room.teacher, `homework/${room.homeworkId}`);
  await press(desk, 'Remind the rest');
  await expect(desk.getByText('1 student reminded')).toBeVisible();
  await desk.getByRole('main').getByRole('link', { name: 'Maryam' }).click();
  const drawer = desk.getByRole('dialog');
  await expect(drawer).toContainText(/Late.*Finished.*Received/);
  await press(drawer, 'Close');

  await press(desk, 'Move the due time');
  await desk.getByLabel('Due time', { exact: true }).fill(inDays(2).slice(0, 16));
  await press(desk, 'Save');
  await expect(desk.getByText('Late', { exact: true })).toBeHidden();
  await expect(shown(app, 'Handed in late')).toBeHidden();

  await desk.getByRole('button', { name: /^Actions for/ }).click();
  await desk.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(desk.getByText('No homework yet')).toBeVisible();
  await press(desk, 'Undo');
  await expect(desk.getByText('1 of 2 handed in')).toBeVisible();
});
