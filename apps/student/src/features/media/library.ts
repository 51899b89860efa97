import { oncePer } from '@icc/domain';
import NetInfo from '@react-native-community/netinfo';
import type { Student } from '../../offline';
import { classShelf, findCopy, removeCopies } from '../../offline/media/shelves';
import { dropTake, keepTake } from '../../offline/media/takes';
import type { MediaSource } from '../../ui/media';
import { createDownloads, type Downloads } from './downloads';
import { createLinks } from './links';

/** Above any recording, sound or picture, and below all but the shortest videos. */
const LARGE_BYTES = 5_000_000;

/** By shelf. */
const downloads = new Map<string, Downloads>();

export interface Library extends MediaSource {
  /** Copies files to the device. False, or a rejection, means that some are still to come. */
  keep: (classId: string, mediaIds: string[]) => Promise<boolean>;
}

const linksOf = oncePer(({ client, id }: Student) => createLinks(client, id));

export function downloadsOf(student: Student, classId: string): Downloads {
  const shelf = classShelf(student.id, classId);
  const queue = downloads.get(shelf) ?? createDownloads(shelf, linksOf(student));
  downloads.set(shelf, queue);
  return queue;
}

/** A network of unknown kind may be mobile data. */
async function isUnmetered() {
  const { type, details } = await NetInfo.fetch();
  return ['wifi', 'ethernet'].includes(type) && !details?.isConnectionExpensive;
}

/** For files that nobody asked for, and so a large one waits for Wi-Fi. */
export async function keepMedia(student: Student, classId: string, mediaIds: string[]) {
  const queue = downloadsOf(student, classId);
  const missing = await queue.missing(mediaIds);
  const small = missing.filter(({ bytes }) => bytes < LARGE_BYTES);
  const takesAll = small.length === missing.length || (await isUnmetered());
  return (await queue.fetch(takesAll ? missing : small)) && takesAll;
}

/** One student's media: their own copy where there is one, and otherwise a link. */
export function createLibrary(student: Student): Library {
  const linkTo = linksOf(student);

  return {
    async locate(mediaId, failedAddress) {
      const copy = await findCopy(student.id, mediaId);
      if (copy && copy !== failedAddress) return copy;
      const link = await linkTo(mediaId, failedAddress);
      if (!link) throw new Error('The server has no such file for this student.');
      return link.url;
    },

    keep: (classId, mediaIds) => keepMedia(student, classId, mediaIds),
    keepTake: (file, mediaId) => keepTake(student, file, mediaId),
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
