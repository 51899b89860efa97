import { mediaIdsIn } from '@icc/domain';
import { randomUUID } from 'expo-crypto';
import type { RecordedFile } from '../../device/audio/recording';
import { files } from '../../device/files';
import type { Student } from '../student';
import type { QueuedWrite } from '../writes';
import { classShelf, findOn, placeOn, removeFrom, takesShelf } from './shelves';

export async function keepTake(
  { id }: Student,
  { address, extension }: RecordedFile,
  mediaId = randomUUID(),
) {
  await files.adopt(address, placeOn(takesShelf(id), mediaId, extension));
  return mediaId;
}

export async function dropTake({ id, outbox }: Student, mediaId: string) {
  // Another tab may have sent it.
  await outbox.wake();
  if (!mediaIdsIn(outbox.items()).includes(mediaId)) await removeFrom(takesShelf(id), mediaId);
}

/**
 * For work that the server has acknowledged, while its entry is still in the outbox. Wherever the
 * app is killed, one entry or the other then names each take.
 */
export async function queueTakes({ id: workId, payload }: QueuedWrite, { outbox }: Student) {
  const { classId, lessonId } = payload;
  for (const mediaId of mediaIdsIn(payload)) {
    const take = { classId, lessonId, workId, mediaId };
    await outbox.add({ type: 'uploadTake', payload: take }, { id: mediaId, after: [workId] });
  }
}

export async function uploadTake({ payload }: QueuedWrite<'uploadTake'>, student: Student) {
  const { mediaId, classId } = payload;
  const shelf = takesShelf(student.id);
  const path = await findOn(shelf, mediaId);
  // A take leaves its shelf only after the server has it.
  if (!path) return;

  const file = await files.read(path);
  await student.client.upload({ id: mediaId, purpose: 'recording', studentId: student.id, file });

  // From here on it is an ordinary copy, which plays offline and goes with its class.
  await files.move(path, path.replace(shelf, classShelf(student.id, classId)));
  await removeFrom(shelf, mediaId);
  void student.cache.refresh();
}
