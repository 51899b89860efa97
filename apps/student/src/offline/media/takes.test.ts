import { createClient, refusal, UnreachableError } from '@icc/api';
import fc from 'fast-check';
import { entries } from '../../../test/memory-storage';
import { disk } from '../../../test/mocks/expo-file-system';
import { openStudent } from '../open-student';
import { findCopy } from './shelves';
import { dropTake, keepTake } from './takes';

jest.useFakeTimers();

const unsentTakes = () => [...disk.keys()].filter((uri) => uri.includes('/takes/'));

/** Each request meets the next fate, and arrives once there are none left. */
function serverWith(fates = []) {
  const arrived = [];
  const route = (name, reply) => async (input) => {
    const fate = fates.shift();
    if (fate === 'refused') throw refusal('DAMAGED_FILE');
    if (fate !== 'lostRequest') arrived.push({ name, ...input, bytes: input.file?.size });
    if (fate === 'appKilled') await new Promise(() => undefined);
    if (fate?.startsWith('lost')) throw new UnreachableError();
    return reply;
  };
  const work = {
    submitAttempt: route('attempt', { attempt: null }),
    submitTest: route('test', { submission: null }),
  };
  const { classes, courses, progress } = createClient({ serverUrl: '', app: 'student' }).api;
  return { arrived, client: { api: { classes, courses, progress, work }, upload: route('file') } };
}

async function recordedAnswer(student) {
  const address = 'file:///document/Audio/new.m4a';
  disk.set(address, 8_000);
  const mediaId = await keepTake(student, { address, extension: 'm4a' });
  return { recording: { mediaId, durationMs: 1_000 } };
}

const LESSON = { classId: 'qaida', lessonId: 'alif' };

async function sendAttempt(student) {
  const answer = await recordedAnswer(student);
  await student.outbox.add({ type: 'submitAttempt', payload: { ...LESSON, answer } });
  return answer.recording.mediaId;
}

async function runFor(student, ms) {
  await student.outbox.start();
  await jest.advanceTimersByTimeAsync(ms);
  student.outbox.stop();
}

test('the attempt goes first, then its take, which still plays from the device', async () => {
  const { client, arrived } = serverWith();
  const student = openStudent(client, 'amina');
  const mediaId = await sendAttempt(student);
  await runFor(student, 1_000);

  expect(arrived).toMatchObject([
    { name: 'attempt' },
    { name: 'file', id: mediaId, studentId: 'amina', purpose: 'recording', bytes: 8_000 },
  ]);
  expect([student.outbox.items(), unsentTakes()]).toEqual([[], []]);
  expect(disk.get(await findCopy('amina', mediaId))).toBe(8_000);
});

test('a take that is waiting to be sent outlives being replaced', async () => {
  const student = openStudent(serverWith().client, 'amina');
  await dropTake(student, await sendAttempt(student));
  expect(unsentTakes()).toHaveLength(1);
});

test("a refused take is kept, and doesn't hold back the test's other take", async () => {
  const { client, arrived } = serverWith([undefined, 'refused']);
  const student = openStudent(client, 'amina');
  const answers = [
    { answer: await recordedAnswer(student) },
    { answer: await recordedAnswer(student) },
  ];
  await student.outbox.add({ type: 'submitTest', payload: { ...LESSON, answers } });
  await runFor(student, 60_000);

  expect(arrived.map(({ name }) => name)).toEqual(['test', 'file']);
  expect(student.outbox.items()).toMatchObject([{ type: 'uploadTake', status: 'refused' }]);
  expect(unsentTakes()).toEqual([expect.stringContaining(answers[0].answer.recording.mediaId)]);
});

test('through lost requests, lost replies and kills, a take stays until the server has it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(undefined, 'lostRequest', 'lostReply', 'appKilled'), {
        maxLength: 6,
      }),
      async (fates) => {
        entries.clear();
        disk.clear();
        const { client, arrived } = serverWith([...fates]);
        const hasFile = () => arrived.some(({ bytes }) => bytes === 8_000);
        await sendAttempt(openStudent(client, 'amina'));

        for (let launch = 0; launch <= fates.length; launch++) {
          await runFor(openStudent(client, 'amina'), 10);
          expect(hasFile() || unsentTakes().length === 1).toBe(true);
        }
        expect([arrived[0].name, hasFile(), unsentTakes()]).toEqual(['attempt', true, []]);
      },
    ),
    { numRuns: 50 },
  ));
