import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { uploadFile } from '../../../../../dev/upload';
import { draftOf, republish, textBlock, withLesson } from '../../../test/lessons';
import { startWorld } from '../../../test/world';
import { sweepFiles } from './sweep';

const world = await startWorld();
const { db, services } = world;
const photo = await openAsBlob(new URL('../../../../../test/fixtures/photo.jpg', import.meta.url));

const showing = (...images) => ({
  blocks: images.map((image) => ({ id: randomUUID(), kind: 'image', image, caption: {} })),
});

const storedIds = async () =>
  (await db.selectFrom('media').select('id').execute()).map(({ id }) => id).sort();

test('a file goes only when nothing has referred to it for a month', async () => {
  const classroom = await world.newClassroom();
  const { teacher } = classroom;
  const upload = () => uploadFile(teacher, 'lessonImage', photo);
  const [oncePublished, drafted, dropped, neverUsed] = await Promise.all([
    upload(),
    upload(),
    upload(),
    upload(),
  ]);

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
  await db
    .updateTable('media')
    .set({ createdAt: sql`now() - interval '31 days'` })
    .execute();
  await db
    .updateTable('lessonDraft')
    .set({ updatedAt: sql`now() - interval '31 days'` })
    .execute();
  await sweepFiles.perform(services);

  expect(await storedIds()).toEqual([oncePublished.mediaId, drafted.mediaId].sort());
  await expect
    .poll(() => buffer(services.files.read(fileKey)).catch(({ code }) => code), { timeout: 20_000 })
    .toBe('ENOENT');
});
