import { randomUUID } from 'node:crypto';
import { exerciseSchema, KINDS, kinds } from '@icc/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, inject, test } from 'vitest';
import { newScene } from '../../apps/server/test/access-scene';
import * as lessons from '../../apps/server/test/lessons';
import { upload } from '../../apps/server/test/media';
import { restorePoint } from '../../apps/server/test/restore-point';
import { startWorld } from '../../apps/server/test/world';
import { rightAnswer } from '../../dev/lessons/answers';
import { scriptedDrafter } from '../../dev/stand-ins/models';
import { samples, SOUND } from '../../packages/domain/test/samples';
import { mixUpsOf, variantsOf } from './inputs/odd-values';
import { routeNamed, routes, send } from './inputs/requests';

const { attemptOf, draftOf, openLesson, sampleExercise, withLesson } = lessons;

const SEED = 1;

const world = await startWorld({
  drafter: scriptedDrafter,
  transcriber: { transcribe: async () => ({ text: 'No class today' }) },
});
const { room, inputs, owner } = await newScene(world);
const { student, teacher, lessonId } = room;
const institute = await teacher.api.institute.institute();
const sound = await upload(teacher, 'lessonAudio', 'tones.mp3');
const restore = await restorePoint(world.db);
beforeEach(restore);

/** Serves the routes that aim at nobody's rows, and so aren't in the scene. */
const ANY_INPUT = {
  ...{ ...institute, version: randomUUID(), basedOn: [institute.version] },
  ...{ email: student.email, password: student.password, displayName: 'Maryam', language: 'en' },
  ...{ app: 'student', delivery: 'body', refreshToken: student.tokens.refreshToken },
  ...{ purpose: 'signIn', code: '123456', token: 'a.b', title: { en: 'Reading' }, description: {} },
};

function someOf(all) {
  const length = Math.min(all.length, inject('variantsPerInput'));
  const some = fc.shuffledSubarray(all, { minLength: length, maxLength: length });
  return fc.sample(some, { seed: SEED, numRuns: 1 })[0];
}

const someVariantsOf = (schema, value) => someOf([...variantsOf(schema, value, SEED)]);

/** Whether the request succeeded. Any refusal will do, but never a fault of the server's. */
async function attempt(person, route, input, { path, odd, isPastLimit } = {}) {
  const { status, text } = await send(world.url, route, input, await person.session.accessToken());
  const asked = `${route.name} with ${path} = ${JSON.stringify(odd)?.slice(0, 60)}`;
  expect.soft(status, asked).toBeLessThan(500);
  // A stream has sent its status before it can fail.
  expect.soft(text, asked).not.toContain('INTERNAL_SERVER_ERROR');
  if (isPastLimit) expect.soft([400, 413, 414, 431], asked).toContain(status);
  return status === 200;
}

async function rightfulCaller(route, input) {
  for (const person of [student, teacher, owner]) {
    if (await attempt(person, route, input)) return person;
  }
  expect(Object.keys(inputs), "the scene's input is refused to everyone").not.toContain(route.name);
  return teacher;
}

describe.each(routes.filter(({ schema }) => schema))('$name', (route) => {
  const valid = inputs[route.name] ?? ANY_INPUT;

  async function survives(variants) {
    const person = await rightfulCaller(route, valid);
    await restore();
    for (const variant of variants) {
      const copies = Array.from({ length: variant.copies ?? 1 }, () =>
        attempt(person, route, variant.input, variant),
      );
      if ((await Promise.all(copies)).includes(true) && route.method !== 'GET') await restore();
    }
  }

  test('survives odd values', () => survives(someVariantsOf(route.schema, valid)));

  test('survives a race with itself, and the ids of other things', () =>
    survives([{ input: valid, copies: 4 }, ...someOf(mixUpsOf(valid, inputs))]));
});

const publishable = (kind) =>
  JSON.parse(JSON.stringify(sampleExercise(kind)).replaceAll(SOUND.mediaId, sound.mediaId));

const answer = (where, exercise, given, variant) =>
  attempt(student, routeNamed('submitAttempt'), attemptOf(where, exercise, given), variant);

test.each(KINDS)('an odd %s is refused, or else published and marked', async (kind) => {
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
  const where = await withLesson(room, { exercises: [publishable(kind)] });
  const [exercise] = (await openLesson(where)).exercises;
  const right = rightAnswer(exercise) ?? samples[kind].right;
  expect(await answer(where, exercise, right)).toBe(true);
  for (const variant of someVariantsOf(kinds[kind].answer, right)) {
    await answer(where, exercise, variant.input, variant);
  }
});
