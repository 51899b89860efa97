import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { workOf } from '../../../test/lessons';
import { download, fixture, nameRecording, upload, withRecitation } from '../../../test/media';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();
const TAKE = 'tones-no-duration.webm';

const newRoom = async () => withRecitation(await world.newClassroom());
const statusIn = async (room) => (await workOf(room)).practice[0].attempt.status;

/** The microphone's WAV, with its sound replaced by silence of this length. */
function silence(seconds) {
  const wav = Buffer.concat([
    fixture('microphone.wav').subarray(0, 44),
    Buffer.alloc(seconds * 32_000),
  ]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

test('an attempt stays a draft until its recording has arrived whole', async () => {
  const room = await newRoom();
  const target = await nameRecording(room);
  const cutOff = fixture('tones-index-last.m4a').subarray(0, 5_000);

  expect(await refusedWith(upload(room.student, 'recording', cutOff, target))).toBe('DAMAGED_FILE');
  expect(await statusIn(room)).toBe('draft');

  await upload(room.student, 'recording', TAKE, target);
  expect(await statusIn(room)).toBe('awaitingReview');
});

test('a recording still reaches the teacher after its student has left', async () => {
  const room = await newRoom();
  const target = await nameRecording(room);
  await room.student.api.classes.leaveClass({ studentId: room.studentId, classId: room.classId });
  await upload(room.student, 'recording', TAKE, target);

  expect((await download(room.teacher, target.id)).status).toBe(200);
  expect(await statusIn(room)).toBe('awaitingReview');
});

test('a take that stops a little late is accepted, and a longer one is refused', async () => {
  const room = await newRoom();
  const target = await nameRecording(room);

  await expect(upload(room.student, 'recording', silence(186), target)).rejects.toMatchObject({
    code: 'TOO_LONG',
    data: { limit: 3 },
  });
  expect((await upload(room.student, 'recording', silence(182), target)).durationMs).toBe(182_000);
});

test('only the student whose attempt names a recording may send it, and nothing else', async () => {
  const room = await newRoom();
  const classmate = await world.newStudent({ code: room.code });
  const target = await nameRecording(room);

  const tries = [
    upload(room.student, 'recording', TAKE, { ...target, id: randomUUID() }),
    upload(room.student, 'recording', TAKE, { id: target.id }),
    upload(room.student, 'lessonAudio', TAKE, target),
    upload(classmate, 'recording', TAKE, target),
    upload(classmate, 'recording', TAKE, { ...target, studentId: classmate.id }),
    upload(room.teacher, 'recording', TAKE, target),
  ];
  expect(await Promise.all(tries.map(refusedWith))).toEqual(tries.map(() => 'NOT_FOUND'));
});

test("a recording is heard by its student and its class's teacher, and nobody else", async () => {
  const room = await newRoom();
  const { mediaId } = await upload(room.student, 'recording', TAKE, await nameRecording(room));
  const classmate = await world.newStudent({ code: room.code });
  const colleague = await world.newColleague(room.teacher);
  const elsewhere = await newRoom();
  // Naming someone else's recording in an attempt must not open it, to the student or their teacher.
  await nameRecording(elsewhere, mediaId);

  const people = [
    room.student,
    room.teacher,
    classmate,
    colleague,
    elsewhere.student,
    elsewhere.teacher,
  ];
  const replies = await Promise.all(people.map((person) => download(person, mediaId)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404, 404]);
  expect(await statusIn(elsewhere)).toBe('draft');
});
