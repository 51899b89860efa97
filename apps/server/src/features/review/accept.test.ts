import { expect, test } from 'vitest';
import { attemptOf, openLesson, sitTest, withLesson } from '../../../test/lessons';
import { correctedTest, gap, grade, typed } from '../../../test/review';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const accept = ({ teacher }, { id, take }) =>
  teacher.api.review.acceptAnswer({ attemptId: id, take, partId: 'b' });

test("an accepted answer is right for everyone, before and after, except under a teacher's mark", async () => {
  const classroom = await withLesson(await world.newClassroom(), { exercises: [gap(true)] });
  async function answer(text) {
    const room = { ...classroom, student: await world.newStudent({ code: classroom.code }) };
    const submission = await sitTest(room, [typed(text)]);
    const read = () => correctedTest(room, submission);
    return { attempt: (await read()).items[0].attempt, read };
  }
  const before = await Promise.all(['منزل', 'مَنْزِل', 'منزل', 'منزل', 'قلم'].map(answer));
  await grade(classroom.teacher, before[2].attempt, { grade: 0.25 });
  await grade(classroom.teacher, before[3].attempt, { text: 'A reply with no mark' });

  await accept(classroom, before[0].attempt);
  const results = await Promise.all([...before, await answer('منزل')].map(({ read }) => read()));
  expect(results.map(({ submission }) => submission.score.percent)).toEqual([
    100, 100, 25, 100, 0, 100,
  ]);
});

test("answers accepted at once all reach a student's practice key, once each", async () => {
  const room = await withLesson(await world.newClassroom(), { exercises: [gap(false)] });
  const [exercise] = (await openLesson(room)).exercises;
  const sent = await Promise.all(
    ['منزل', 'دار'].map((text, index) =>
      room.student.api.work.submitAttempt(attemptOf(room, exercise, typed(text), index + 1)),
    ),
  );

  await Promise.all([...sent, ...sent].map(({ attempt }) => accept(room, attempt)));
  const [{ accepted }] = (await openLesson(room)).exercises[0].key.fields;
  expect(accepted.toSorted()).toEqual(['بيت', 'دار', 'منزل']);
});
