import { mediaIdsIn } from '@icc/domain';
import { deriveTheme } from '@icc/theme';
import type { HomeClass, Student } from '../../offline';
import type { ReadOptions } from '../../offline/cache';
import { threadRead } from '../../offline/thread';
import { loadFonts } from '../../ui/use-font';
import { holdHifz } from '../hifz/copies';
import { keepMedia } from '../media';
import { updateCopy } from './course-copy';

async function holdWithMedia<Data>(student: Student, classId: string, read: ReadOptions<Data>) {
  await keepMedia(student, classId, mediaIdsIn(await student.cache.hold(read)));
}

async function holdClass(student: Student, { id, institute }: HomeClass) {
  const { lessons } = await student.cache.hold(student.reads.course(id));
  loadFonts(Object.values(deriveTheme(institute.brand, 'light').fonts));
  await keepMedia(student, id, mediaIdsIn(institute));
  await updateCopy(student, id, lessons);
}

async function holdDueHomework(student: Student) {
  const { homework } = await student.cache.hold(student.reads.homeworkList());
  for (const { id, classId, handIn } of homework) {
    if (!handIn) await holdWithMedia(student, classId, student.reads.homework(classId, id));
  }
}

async function holdNewCorrections(student: Student) {
  const { corrections } = await student.cache.hold(student.reads.corrections());
  for (const { attemptId, classId } of corrections.filter(({ isSeen }) => !isSeen)) {
    await holdWithMedia(student, classId, student.reads.correctedItem(classId, attemptId));
  }
}

/** Fetches what every tab shows, so that none has to be opened to work offline. True if all came. */
export async function fetchAhead(student: Student, classes: HomeClass[]): Promise<boolean> {
  const results = await Promise.allSettled([
    student.cache.hold(student.reads.progress()),
    holdNewCorrections(student),
    student.cache.hold(student.reads.threads()),
    holdDueHomework(student),
    ...classes.map(({ id }) => holdWithMedia(student, id, threadRead(student, id))),
    ...classes.map((joined) => holdHifz(student, joined)),
    ...classes.map((joined) => holdClass(student, joined)),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
