import { mediaIdsIn } from '@icc/domain';
import type { HomeClass, Student } from '../../offline';
import { keepMedia } from '../media';

/** The text never changes, so a juz that is on the device is not asked for again. */
export async function textOfJuz({ cache, reads }: Student, juz: number) {
  const read = reads.juzText(juz);
  return ((await cache.peek(read.queryKey)) ?? (await cache.hold(read))).passages;
}

/** Home has the week's portions. This adds their text, the map, and the voice on each word. */
export async function holdHifz(student: Student, { id, hifz }: HomeClass) {
  if (!hifz) return;
  for (const juz of new Set(hifz.portions.flatMap((portion) => portion.juz))) {
    await textOfJuz(student, juz);
  }
  await keepMedia(student, id, mediaIdsIn(await student.cache.hold(student.reads.hifzMap(id))));
}
