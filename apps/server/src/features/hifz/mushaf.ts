import { refusal } from '@icc/api';
import { ayatIn, LIMITS, type AyaRange } from '@icc/domain';
import { createMushaf, PAGE, type Mushaf } from '@icc/hifz';
import { found } from '../../platform/routes';
import { allSuras, passageOf } from '../quran/text';

let measured: Promise<Mushaf> | undefined;

export const theMushaf = () => (measured ??= allSuras().then(createMushaf));

export const passagesOf = (ranges: AyaRange[]) =>
  Promise.all(ranges.map(async ({ sura, from, to }) => found(await passageOf(sura, from, to))));

export async function ensureAyat(path: string, ranges: AyaRange[]) {
  if (!ranges.every((await theMushaf()).has)) throw refusal('INVALID_INPUT', { path, rule: 'aya' });
}

/** Real ayat, each of them once, and no more than anyone recites in a day. */
export async function ensurePortion(path: string, ranges: AyaRange[]) {
  await ensureAyat(path, ranges);
  const { sizeOf } = await theMushaf();
  if (ranges.reduce((size, range) => size + sizeOf(range), 0) > LIMITS.revisionPages * PAGE) {
    throw refusal('LIMIT_REACHED', { limit: LIMITS.revisionPages });
  }
  const ayat = ayatIn(ranges);
  if (new Set(ayat).size < ayat.length) throw refusal('INVALID_INPUT', { path, rule: 'distinct' });
}
