import type { Student } from '../../offline';
import { classShelf, findCopy, removeCopies } from '../../offline/media/shelves';
import { dropTake, keepTake } from '../../offline/media/takes';
import type { MediaSource } from '../../ui/media';
import { createDownloads, type Downloads } from './downloads';
import { createLinks } from './links';

/** By shelf. */
const downloads = new Map<string, Downloads>();

export interface Library extends MediaSource {
  /** Copies files to the device. False, or a rejection, means that some are still to come. */
  keep: (classId: string, mediaIds: string[]) => Promise<boolean>;
}

/** One student's media: their own copy where there is one, and otherwise a link. */
export function createLibrary(student: Student): Library {
  const linkTo = createLinks(student.client, student.id);

  return {
    async locate(mediaId, failedAddress) {
      const copy = await findCopy(student.id, mediaId);
      if (copy && copy !== failedAddress) return copy;
      const link = await linkTo(mediaId, failedAddress);
      if (!link) throw new Error('The server has no such file for this student.');
      return link.url;
    },

    keep(classId, mediaIds) {
      const shelf = classShelf(student.id, classId);
      const queue = downloads.get(shelf) ?? createDownloads(shelf, linkTo);
      downloads.set(shelf, queue);
      return queue.keep(mediaIds);
    },

    keepTake: (file) => keepTake(student, file),
    dropTake: (mediaId) => dropTake(student, mediaId),
  };
}

function dropCopies(studentId: string, classId?: string) {
  for (const [shelf, queue] of downloads) {
    if (!shelf.startsWith(classShelf(studentId, classId ?? ''))) continue;
    queue.cancel();
    downloads.delete(shelf);
  }
  return removeCopies(studentId, classId);
}

/** For leaving a class. Unsent takes stay. */
export const dropClassMedia = (studentId: string, classId: string) =>
  dropCopies(studentId, classId);

/** For signing out. Unsent takes stay. */
export const dropCachedMedia = (studentId: string) => dropCopies(studentId);
