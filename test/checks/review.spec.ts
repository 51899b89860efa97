import { withLesson } from '../../apps/server/test/lessons';
import { repeatAfter, worth } from '../../dev/lessons';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { feedbackOn, MICROPHONE, modelAudio, overhear, speak } from '../support/review';
import { press, record, shown, signIn } from '../support/student-app';

test("check 6: a student's corrected recording shows the grade and plays the teacher's reply", async ({
  site,
  newBrowser,
}) => {
  const classroom = await site.newClassroom();
  const exercise = worth(10, repeatAfter(await modelAudio(classroom.teacher), 'بَابٌ كَبِيرٌ'));
  const { teacher, student, classId, lessonId } = await withLesson(classroom, {
    exercises: [exercise],
  });
  const [phone, desk] = await Promise.all([
    newBrowser({ ...PHONE, ...MICROPHONE }),
    newBrowser({ ...DESKTOP, ...MICROPHONE }),
  ]);
  const heard = await overhear(phone);
  await Promise.all([signIn(phone, student), signInToConsole(desk, teacher, 'review')]);
  await expect(desk.getByRole('heading', { name: 'All caught up' })).toBeVisible();

  await phone.goto(`/classes/${classId}/lessons/${lessonId}/exercises/${exercise.id}`);
  await record(phone);
  await press(phone, 'Send');
  await expect(shown(phone, 'Sent for review')).toBeVisible();

  await expect(
    desk.getByRole('group', { name: "Student's recording" }).locator('canvas').first(),
  ).toBeVisible();
  await desk.getByRole('button', { name: 'Lower the mark' }).dblclick();
  await speak(desk);
  await desk.getByRole('button', { name: 'Send 8 of 10' }).click();

  await expect(feedbackOn(phone)).toContainText(/8.+10/);
  const before = (await heard()).length;
  await feedbackOn(phone).getByRole('button', { name: /^Play/ }).click();
  await expect.poll(heard).toHaveLength(before + 1);
  const reply = site.db.selectFrom('media').where('authorId', '=', teacher.id).select('durationMs');
  expect((await heard()).at(-1)).toBeCloseTo((await reply.executeTakeFirst()).durationMs / 1000, 0);
});
