import { randomUUID } from 'node:crypto';
import { exerciseSchema, KINDS, kinds } from '@icc/domain';
import { expect, test } from 'vitest';
import * as lessons from '../../apps/server/test/lessons';
import { upload } from '../../apps/server/test/media';
import { startWorld } from '../../apps/server/test/world';
import { rightAnswer } from '../../dev/lessons/answers';
import { samples, SOUND } from '../../packages/domain/test/samples';
import { attempt, someVariantsOf } from './inputs/attempt';
import { routeNamed } from './inputs/requests';

const { attemptOf, draftOf, openLesson, sampleExercise, withLesson } = lessons;

const classroom = await (await startWorld()).newClassroom();
const { student, teacher } = classroom;
const sound = await upload(teacher, 'lessonAudio', 'tones.mp3');

const publishable = (kind) =>
  JSON.parse(JSON.stringify(sampleExercise(kind)).replaceAll(SOUND.mediaId, sound.mediaId));

const answer = (room, exercise, given, variant) =>
  attempt(student, routeNamed('submitAttempt'), attemptOf(room, exercise, given), variant);

test.each(KINDS)('an odd %s is refused, or else published and marked', async (kind) => {
  const room = await withLesson(classroom, { exercises: [publishable(kind)] });
  const { lessonId } = room;
  let { version } = await teacher.api.courses.lessonDraft({ lessonId });

  for (const variant of someVariantsOf(exerciseSchema, publishable(kind))) {
    const draft = draftOf({ exercises: [variant.input] });
    const save = { lessonId, draft, version: randomUUID(), basedOn: [version] };
    if (!(await attempt(teacher, routeNamed('saveLessonDraft'), save, variant))) continue;
    ({ version } = save);
    if (!(await attempt(teacher, routeNamed('publishLesson'), { lessonId, version }, variant)))
      continue;

    const [exercise] = (await openLesson(room)).exercises;
    if (exercise.isTest) continue;
    await answer(room, exercise, rightAnswer(exercise) ?? samples[kind].right, variant);
  }
});

test.each(KINDS)('an odd answer to a %s is refused or marked', async (kind) => {
  const room = await withLesson(classroom, { exercises: [publishable(kind)] });
  const [exercise] = (await openLesson(room)).exercises;
  const right = rightAnswer(exercise) ?? samples[kind].right;
  expect(await answer(room, exercise, right)).toBe(true);

  for (const variant of someVariantsOf(kinds[kind].answer, right)) {
    await answer(room, exercise, variant.input, variant);
  }
});
