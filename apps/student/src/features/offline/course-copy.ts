import { UnreachableError } from '@icc/api';
import { mediaIdsIn } from '@icc/domain';
import { queryOptions } from '@tanstack/react-query';
import type { Student } from '../../offline';
import { downloadsOf, dropClassMedia, keepMedia, type Link } from '../media';

const LESSONS_AT_ONCE = 4;

/** A course's list doesn't show that a lesson was republished, so the lessons are asked for again. */
const RECHECK_AFTER_MS = 6 * 60 * 60 * 1000;

/** Written only once these lessons, and all their files, are on the device. */
interface CourseCopy {
  lessonIds: string[];
  checkedAt: number;
}

export interface Plan {
  lessonIds: string[];
  /** The files that the device lacks, and their size in all. */
  links: Link[];
  bytes: number;
}

/** It is kept under its class's key, and so goes whenever the class's other copies do. */
export function courseCopyQuery({ cache }: Student, classId: string) {
  const queryKey = [['courseCopy'], { input: { classId } }];
  return queryOptions({
    queryKey,
    async queryFn() {
      await cache.restore(queryKey);
      return cache.queries.getQueryData<CourseCopy | null>(queryKey) ?? null;
    },
  });
}

export const holdsAll = (copy: CourseCopy, lessons: readonly { id: string }[]) =>
  lessons.every(({ id }) => copy.lessonIds.includes(id));

const recordCopy = (student: Student, classId: string, lessonIds: string[]) =>
  student.cache.put(courseCopyQuery(student, classId).queryKey, {
    lessonIds,
    checkedAt: Date.now(),
  });

async function holdLessons({ cache, reads }: Student, classId: string) {
  const lessonIds = (await cache.hold(reads.course(classId))).lessons.map(({ id }) => id);
  const mediaIds = new Set<string>();
  for (let first = 0; first < lessonIds.length; first += LESSONS_AT_ONCE) {
    const batch = lessonIds.slice(first, first + LESSONS_AT_ONCE);
    const lessons = await Promise.all(batch.map((id) => cache.hold(reads.lesson(classId, id))));
    for (const mediaId of mediaIdsIn(lessons)) mediaIds.add(mediaId);
  }
  return { lessonIds, mediaIds: [...mediaIds] };
}

/** Fetches the lessons' words, which are small, to learn what their files will cost. */
export async function planDownload(student: Student, classId: string): Promise<Plan> {
  const { lessonIds, mediaIds } = await holdLessons(student, classId);
  const links = await downloadsOf(student, classId).missing(mediaIds);
  return { lessonIds, links, bytes: links.reduce((sum, { bytes }) => sum + bytes, 0) };
}

/** In the course's order, so that a download cut short leaves the first lessons whole. */
export async function downloadCourse(
  student: Student,
  classId: string,
  { lessonIds, links }: Plan,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (bytes: number) => void },
) {
  const downloads = downloadsOf(student, classId);
  let arrived = 0;
  const watcher = { signal, onProgress: (bytes: number) => onProgress(arrived + bytes) };
  for (const link of links) {
    if (signal.aborted || !(await downloads.fetch([link], watcher))) throw new UnreachableError();
    onProgress((arrived += link.bytes));
  }
  await recordCopy(student, classId, lessonIds);
}

/** Brings a downloaded course's new and changed lessons. */
export async function updateCopy(student: Student, classId: string, lessons: { id: string }[]) {
  const copy = await student.cache.peek(courseCopyQuery(student, classId).queryKey);
  if (!copy) return;
  if (holdsAll(copy, lessons) && Math.abs(Date.now() - copy.checkedAt) < RECHECK_AFTER_MS) return;

  const { lessonIds, mediaIds } = await holdLessons(student, classId);
  const isWhole = await keepMedia(student, classId, mediaIds).catch(() => false);
  const isStillWanted = await student.cache.peek(courseCopyQuery(student, classId).queryKey);
  if (isStillWanted) await recordCopy(student, classId, isWhole ? lessonIds : []);
}

/** Removes a class's sounds, pictures and videos. Its words, and unsent work, stay. */
export async function freeSpace(student: Student, classId: string) {
  await dropClassMedia(student.id, classId);
  await student.cache.put(courseCopyQuery(student, classId).queryKey, null);
}
