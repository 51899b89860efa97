import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  draftOf,
  republish,
  RIGHT,
  sitTest,
  testQuestion,
  textBlock,
  withLesson,
} from '../../../test/lessons';
import { download, upload } from '../../../test/media';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const audioBlock = (audio) => ({ id: randomUUID(), kind: 'audio', audio, caption: {} });
const statusFor = async (person, mediaId) => (await download(person, mediaId)).status;
const follow = async (path) =>
  (await fetch(world.url + path, { headers: { range: 'bytes=0-1' } })).status;

async function roomWithSound() {
  const classroom = await world.newClassroom();
  const audio = await upload(classroom.teacher, 'lessonAudio', 'tones.mp3');
  const room = await withLesson(classroom, {
    blocks: [audioBlock(audio)],
    exercises: [testQuestion()],
  });
  const { student, studentId } = room;
  const { links, expiresInSeconds } = await student.api.media.mediaLinks({
    studentId,
    ids: [audio.mediaId],
  });
  return { ...room, audio, mediaId: audio.mediaId, path: links[0].path, expiresInSeconds };
}

test("a lesson's file is for its students and the institute's teachers", async () => {
  const { student, teacher, mediaId } = await roomWithSound();
  const { id: courseId } = await teacher.api.courses.createCourse({
    title: { en: 'Grammar' },
    description: {},
    language: 'en',
  });
  const { code } = await teacher.api.classes.createClass({ courseId, name: 'Sunday' });

  expect(await statusFor(student, mediaId)).toBe(200);
  expect(await statusFor(await world.newColleague(teacher), mediaId)).toBe(200);
  expect(await statusFor(await world.newStudent({ code }), mediaId)).toBe(404);
  expect(await follow(`/media/${mediaId}`)).toBe(401);
});

test('missing and forbidden answer alike, and get no link', async () => {
  const { mediaId } = await roomWithSound();
  const stranger = await world.newTeacher();
  const ids = [mediaId, randomUUID()];
  const [forbidden, missing] = await Promise.all(ids.map((id) => download(stranger, id)));

  expect([forbidden.status, forbidden.body]).toEqual([404, missing.body]);
  expect((await stranger.api.media.mediaLinks({ ids })).links).toEqual([]);
});

test("a student can't ask in another's name", async () => {
  const { mediaId, studentId } = await roomWithSound();
  const stranger = await world.newStudent();

  expect(await statusFor({ ...stranger, id: studentId }, mediaId)).toBe(404);
  expect(await refusedWith(stranger.api.media.mediaLinks({ studentId, ids: [mediaId] }))).toBe(
    'NOT_FOUND',
  );
});

test("students get an older revision's files, but not a draft's", async () => {
  const { teacher, student, lessonId, mediaId } = await roomWithSound();
  await republish(teacher, lessonId, draftOf({ blocks: [textBlock()] }));
  const unpublished = await upload(teacher, 'lessonAudio', 'tones.mp3');
  await teacher.api.courses.saveLessonDraft({
    lessonId,
    version: randomUUID(),
    basedOn: [(await teacher.api.courses.lessonDraft({ lessonId })).version],
    draft: draftOf({ blocks: [audioBlock(unpublished)] }),
  });

  expect(await statusFor(student, mediaId)).toBe(200);
  expect(await statusFor(student, unpublished.mediaId)).toBe(404);
});

test("a deleted lesson's files stay only with those whose corrected work shows them", async () => {
  const room = await roomWithSound();
  await sitTest(room, [RIGHT]);
  await room.teacher.api.courses.archiveLesson({ lessonId: room.lessonId, archived: true });

  expect(await statusFor(room.student, room.mediaId)).toBe(200);
  expect(await statusFor(await world.newStudent({ code: room.code }), room.mediaId)).toBe(404);
});

test("students get their institute's logo once it is chosen", async () => {
  const { teacher, student } = await world.newClassroom();
  const logo = await upload(teacher, 'logo', 'photo.jpg');
  expect(await statusFor(student, logo.mediaId)).toBe(404);

  const institute = await teacher.api.institute.institute();
  await teacher.api.institute.saveInstitute({
    ...institute,
    logo,
    version: randomUUID(),
    basedOn: [institute.version],
  });
  expect(await statusFor(student, logo.mediaId)).toBe(200);
  expect(await statusFor(await world.newStudent(), logo.mediaId)).toBe(404);
});

test("another institute can't open a file by putting it in a lesson", async () => {
  const { audio } = await roomWithSound();
  const publishing = withLesson(await world.newClassroom(), { blocks: [audioBlock(audio)] });

  expect(await refusedWith(publishing)).toBe('INVALID_INPUT');
});

test('a link opens its own file alone, and not once it is altered', async () => {
  const { teacher, courseId, mediaId, path } = await roomWithSound();
  const other = await upload(teacher, 'lessonAudio', 'tones.mp3');
  await withLesson({ teacher, courseId }, { blocks: [audioBlock(other)] });
  const [, link] = path.split('link=');
  const altered = Buffer.from(
    Buffer.from(link, 'base64url').toString().replace(mediaId, other.mediaId),
  );

  expect(await follow(path)).toBe(206);
  expect(await follow(`/media/${other.mediaId}?link=${link}`)).toBe(401);
  expect(await follow(`/media/${other.mediaId}?link=${altered.toString('base64url')}`)).toBe(401);
});

test('a link expires within a quarter of an hour', async () => {
  const { path, expiresInSeconds } = await roomWithSound();
  const expiry = Date.now() + (expiresInSeconds + 1) * 1000;
  using clock = vi.spyOn(Date, 'now');
  clock.mockReturnValue(expiry);

  expect(expiresInSeconds).toBeLessThanOrEqual(15 * 60);
  expect(await follow(path)).toBe(401);
});

test('a link dies with its membership', async () => {
  const { teacher, studentId, classId, path } = await roomWithSound();
  await teacher.api.classes.removeStudent({ classId, studentId, removed: true });

  expect(await follow(path)).toBe(404);
});

test('a link dies with its session', async () => {
  const { student, path } = await roomWithSound();
  await student.session.end();

  expect(await follow(path)).toBe(401);
});
