import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withHomework } from '../../../test/homework';
import { draftOf, republish, textBlock, withLesson } from '../../../test/lessons';
import { upload } from '../../../test/media';
import { startWorld } from '../../../test/world';
import { sweepFiles } from './sweep';

const world = await startWorld();
const { db, services } = world;

const showing = (...images) => ({
  blocks: images.map((image) => ({ id: randomUUID(), kind: 'image', image, caption: {} })),
});

const storedIds = async () =>
  (await db.selectFrom('media').select('id').execute()).map(({ id }) => id).sort();

const backdate = (table, column) =>
  db
    .updateTable(table)
    .set(column, sql`now() - interval '31 days'`)
    .execute();

test('a file goes only when nothing has referred to it for a month', async () => {
  const classroom = await world.newClassroom();
  const { teacher } = classroom;
  const [oncePublished, drafted, dropped, neverUsed] = await Promise.all(
    [1, 2, 3, 4].map(() => upload(teacher, 'lessonImage', 'photo.jpg')),
  );

  const { lessonId } = await withLesson(classroom, showing(oncePublished));
  await republish(teacher, lessonId, draftOf({ blocks: [textBlock()] }));
  for (const content of [showing(drafted, dropped), showing(drafted)]) {
    const basedOn = [(await teacher.api.courses.lessonDraft({ lessonId })).version];
    await teacher.api.courses.saveLessonDraft({
      lessonId,
      basedOn,
      version: randomUUID(),
      draft: draftOf(content),
    });
  }
  await sweepFiles.perform(services);
  expect(await storedIds()).toHaveLength(4);

  const { fileKey } = await db
    .selectFrom('media')
    .where('id', '=', neverUsed.mediaId)
    .selectAll()
    .executeTakeFirst();
  await backdate('media', 'createdAt');
  await backdate('lessonDraft', 'updatedAt');
  await sweepFiles.perform(services);

  expect(await storedIds()).toEqual([oncePublished.mediaId, drafted.mediaId].sort());
  await expect
    .poll(() => buffer(services.files.read(fileKey)).catch(({ code }) => code), { timeout: 20_000 })
    .toBe('ENOENT');
});

test("a file that was dropped from a homework's draft goes a month after the last edit", async () => {
  const room = await world.newClassroom();
  const { homework } = room.teacher.api;
  const [published, dropped, drafted] = await Promise.all(
    [1, 2, 3].map(() => upload(room.teacher, 'lessonAudio', 'tones.mp3')),
  );
  const { homeworkId } = await withHomework(room, { voice: published });
  await backdate('homeworkDraft', 'updatedAt');
  for (const voice of [dropped, drafted]) {
    const { draft, version } = await homework.homeworkDraft({ homeworkId });
    const edit = { draft: { ...draft, voice }, version: randomUUID(), basedOn: [version] };
    await homework.saveHomeworkDraft({ homeworkId, ...edit });
  }
  async function areKept() {
    await sweepFiles.perform(services);
    const ids = await storedIds();
    return [published, dropped, drafted].map(({ mediaId }) => ids.includes(mediaId));
  }

  await backdate('media', 'createdAt');
  expect(await areKept()).toEqual([true, true, true]);
  await backdate('homeworkDraft', 'updatedAt');
  expect(await areKept()).toEqual([true, false, true]);
});
