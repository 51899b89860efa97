import { ayaKey, ayatIn, LINES_PER_PAGE, rangesOf } from '@icc/domain';
import type { Aya, AyaRange, Citation, Passage } from '@icc/domain';
import { JuzList, PageList } from 'quran-meta/hafs';

/** Sizes are whole hundredths of a line, so that their sums are exact. */
export const LINE = 100;
export const PAGE = LINES_PER_PAGE * LINE;

/** A sura's name and its basmala. */
const HEADING = 2 * LINE;
/** The two illuminated pages. */
const OPENING_PAGES = [7 * LINE, 6 * LINE];

interface Sura {
  number: number;
  name: Passage['suraName'];
  ayat: Aya[];
}

export const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/** `starts` is one of quran-meta's lists: a blank, each division's first aya from 1, and the end. */
const divide = <T>(ayat: T[], starts: number[]) =>
  starts.slice(1, -1).map((start, place) => ayat.slice(start - 1, (starts[place + 2] ?? 0) - 1));

/**
 * The fifteen-line mushaf, in which every page ends with an aya. A page's lines are shared among its
 * ayat by their letters.
 */
export function createMushaf(suras: Sura[]) {
  const ayat = suras.flatMap((sura) =>
    sura.ayat.map(({ number, text }) => ({
      key: ayaKey(sura.number, number),
      opensSura: number === 1,
      letters: text.replace(/\p{M}/gu, '').length,
    })),
  );
  const keys = ayat.map(({ key }) => key);
  const juzs = divide(keys, JuzList);
  const juzOf = new Map(juzs.flatMap((juz, place) => juz.map((key) => [key, place + 1])));

  const places = new Map<number, { page: number; start: number; end: number }>();
  let end = 0;
  for (const [page, onPage] of divide(ayat, PageList).entries()) {
    const headings = onPage.filter(({ opensSura }) => opensSura).length;
    const room = OPENING_PAGES[page] ?? PAGE - HEADING * headings;
    const allLetters = sum(onPage.map(({ letters }) => letters));
    for (const { key, letters } of onPage) {
      const start = end;
      end += Math.floor((room * letters) / allLetters);
      places.set(key, { page, start, end });
    }
  }

  function placeOf(key: number) {
    const place = places.get(key);
    if (!place) throw new RangeError('There is no such aya.');
    return place;
  }

  function cited({ sura, from, to }: AyaRange): Citation {
    const suraName = suras[sura - 1]?.name;
    if (!suraName) throw new RangeError('There is no such sura.');
    return { sura, suraName, from, to };
  }

  return {
    cited,
    wholeSuras: rangesOf(keys),
    /** The suras, or parts of suras, in each juz. */
    outline: juzs.map((juz) => rangesOf(juz).map(cited)),
    has: ({ sura, from, to }: AyaRange) => from <= to && places.has(ayaKey(sura, to)),
    pageOf: (key: number) => placeOf(key).page,
    sizeOf: ({ sura, from, to }: AyaRange) =>
      placeOf(ayaKey(sura, to)).end - placeOf(ayaKey(sura, from)).start,
    juzHolding: (ranges: AyaRange[]) =>
      [...new Set(ayatIn(ranges).flatMap((key) => juzOf.get(key) ?? []))].sort((a, b) => a - b),
  };
}

export type Mushaf = ReturnType<typeof createMushaf>;
