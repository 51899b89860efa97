import { KINDS } from '@icc/domain';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { addExercise, openNewLesson, publish } from '../support/lesson-editor';
import { openNextLesson, press, signIn } from '../support/student-app';
import { answers } from './kinds/answers';
import { writers } from './kinds/writers';

const FEEDBACK = { 0: 'Not quite', 1: 'Correct', null: 'Sent for review' };

test('journey kinds: each of the 19 is written in the console, answered in the app and marked', async ({
  site,
  newBrowser,
}) => {
  expect(Object.keys(answers).sort()).toEqual([...KINDS].sort());
  const room = await site.newClassroom();
  const desk = await newBrowser(DESKTOP);
  await openNewLesson(desk, room);
  for (const kind of Object.keys(answers))
    await test.step(`write ${kind}`, () => addExercise(desk, writers[kind]));
  await publish(desk);
  await desk.close();

  const app = await newBrowser({ ...PHONE, permissions: ['microphone'] });
  await signIn(app, room.student);
  await openNextLesson(app);
  await app.getByText('Which word means book?').click();

  const storedShares = async (kind) => {
    const attempts = await site.db
      .selectFrom('attempt')
      .innerJoin('exerciseRevision', 'exerciseRevision.id', 'exerciseRevisionId')
      .where('userId', '=', room.studentId)
      .where('kind', '=', kind)
      .orderBy('take')
      .select(['earned', 'outOf'])
      .execute();
    return attempts.map(({ earned, outOf }) => outOf && earned / outOf);
  };

  for (const [kind, tries] of Object.entries(answers)) {
    await test.step(`answer ${kind}`, async () => {
      for (const [index, [share, answer]] of tries.entries()) {
        if (index > 0) await press(app, 'Try again');
        await answer(app);
        await press(app, share === null ? 'Send' : 'Check');
        await expect(
          app.getByRole('status').getByText(FEEDBACK[share] ?? 'Partly right', { exact: true }),
        ).toBeVisible();
      }
      await expect.poll(() => storedShares(kind)).toEqual(tries.map(([share]) => share));
      await press(app, 'Continue');
    });
  }
});
