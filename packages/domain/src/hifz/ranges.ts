import type { InferType } from 'yup';
import { splitWords } from '../arabic';
import { citationSchema, type Aya, type Citation, type Passage } from '../content/passage';
import { directionOf, type Language } from '../languages';

export const ayaRangeSchema = citationSchema.pick(['sura', 'from', 'to']);
export type AyaRange = InferType<typeof ayaRangeSchema>;

/** An aya as one number: 2255 for 2:255. They sort as the mushaf does, with a gap after each sura. */
export const ayaKey = (sura: number, aya: number) => sura * 1000 + aya;
export const suraOf = (key: number) => Math.floor(key / 1000);

export const wordKey = (word: { sura: number | null; aya: number | null; position: number }) =>
  ayaKey(word.sura ?? 0, word.aya ?? 0) * 1000 + word.position;
export const ayaOf = (word: number) => Math.floor(word / 1000);

export const holds = ({ sura, from, to }: AyaRange, key: number) =>
  key >= ayaKey(sura, from) && key <= ayaKey(sura, to);

export const ayatIn = (ranges: readonly AyaRange[]): number[] =>
  ranges.flatMap(({ sura, from, to }) =>
    Array.from({ length: to - from + 1 }, (_, place) => ayaKey(sura, from + place)),
  );

/** Keeps their order. */
export function rangesOf(ayat: readonly number[]): AyaRange[] {
  const ranges: AyaRange[] = [];
  for (const key of ayat) {
    const last = ranges.at(-1);
    if (last && key === ayaKey(last.sura, last.to + 1)) last.to++;
    else ranges.push({ sura: suraOf(key), from: key % 1000, to: key % 1000 });
  }
  return ranges;
}

/** Cuts the cited ayat out of a longer text. */
export const quote = (citations: readonly Citation[], text: readonly Passage[]): Passage[] =>
  citations.map(({ sura, suraName, from, to }) => ({
    sura,
    suraName,
    ayat: text
      .flatMap((passage) => (passage.sura === sura ? passage.ayat : []))
      .filter(({ number }) => number >= from && number <= to),
  }));

export const suraNameIn = (language: Language, name: Citation['suraName']) =>
  name[directionOf(language) === 'rtl' ? 'arabic' : 'latin'];

const RUNS_NAMED = 3;

/** As in "Al-Baqara 6–16 · Al-Fil 1–5 … An-Nas 1–6", where the dots stand for the suras between. */
export function cite(citations: readonly Citation[], language: Language, between = ' · '): string {
  const runs: string[][] = [];
  citations.forEach(({ sura, suraName, from, to }, place) => {
    const runsOn = from === 1 && Math.abs(sura - (citations[place - 1]?.sura ?? sura)) === 1;
    if (!runsOn) runs.push([]);
    // The word joiner keeps a line from breaking between the numbers.
    const ayat = from === to ? from : `${from}–\u2060${to}`;
    runs.at(-1)?.push(`${suraNameIn(language, suraName)}\u00a0${ayat}`);
  });
  const named = runs
    .slice(0, RUNS_NAMED)
    .flatMap((run) => (run.length > 2 ? `${run[0]} … ${run.at(-1)}` : run));
  return [...named, ...(runs.length > RUNS_NAMED ? [`+${runs.length - RUNS_NAMED}`] : [])].join(
    between,
  );
}

/** A little over a page, which a slow reciter finishes within a recording's three minutes. */
const WORDS_IN_A_TAKE = 150;

/** The ayat that open a part, where no part has more than so many words. */
function openings(wordCounts: Map<Aya, number>, most: number): Set<Aya> {
  const opening = new Set<Aya>();
  let room = 0;
  for (const [aya, words] of wordCounts) {
    if (words > room) opening.add(aya);
    room = (words > room ? most : room) - words;
  }
  return opening;
}

/** Cuts passages between ayat into the fewest parts that each fit a recording, and evens them out. */
export function splitForRecording(passages: readonly Passage[]): Passage[][] {
  const ayat = passages.flatMap((passage) => passage.ayat);
  const wordCounts = new Map(ayat.map((aya) => [aya, splitWords(aya.text).length]));
  let most = WORDS_IN_A_TAKE;
  const fewest = openings(wordCounts, most).size;
  while (most > 1 && openings(wordCounts, most - 1).size === fewest) most--;
  const opening = openings(wordCounts, most);

  const parts: Passage[][] = [];
  for (const passage of passages) {
    for (const aya of passage.ayat) {
      if (opening.has(aya)) parts.push([]);
      if (opening.has(aya) || aya === passage.ayat[0]) parts.at(-1)?.push({ ...passage, ayat: [] });
      parts.at(-1)?.at(-1)?.ayat.push(aya);
    }
  }
  return parts;
}
