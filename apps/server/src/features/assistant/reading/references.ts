import { passageText, toWesternDigits, type Passage } from '@icc/domain';
import { allSuras, passageOf } from '../../quran/text';
import { Unusable } from './salvage';

/** The verified text of a reference such as 112, 112:1 or 112:1-4. */
export async function cited(reference: string): Promise<Passage> {
  const compact = toWesternDigits(reference).replace(/[\s{}]/g, '');
  const [, sura, from, to = from] = /^(\d+)(?::([1-9]\d*)(?:[-–](\d+))?)?$/.exec(compact) ?? [];
  const ayaCount = (await allSuras())[Number(sura) - 1]?.ayat.length;
  if (!ayaCount)
    throw new Unusable('cite the Quran by its numbers, as 112 or 112:1-4', reference || undefined);

  const passage = await passageOf(Number(sura), Number(from ?? 1), Number(to ?? ayaCount));
  if (!passage) throw new Unusable(`sura ${sura} has ayat 1-${ayaCount}`, reference);
  return passage;
}

/** Puts the verified text, between ornate brackets, in place of each `{{reference}}`. */
export async function withQuotations(prose: string): Promise<string> {
  const runs = prose.trim().split(/\{\{([^{}]*)\}\}/);
  const written = runs.map(async (run, index) =>
    index % 2 === 0 ? run : `\ufd3f${passageText(await cited(run))}\ufd3e`,
  );
  return (await Promise.all(written)).join('');
}
