import type { Misquote } from '@icc/api';
import { searchKey } from '@icc/domain';
import { align, type Alignment, type Stretch } from './align';
import { wordsIn, type Concordance, type IndexedAya } from './concordance';

/** Arabic with no full stop, number or other script in it, and no longer than the longest aya. */
const RUN = /(?:(?=\p{scx=Arabic})[\p{L}\p{M}]|[ \u00a0،]){3,1500}/gu;

/** A wrong word at either end matches nothing, so a quotation is taken to reach this far past. */
const LOOSE_WORDS = 2;

type Word = Stretch & { key: string };
export type Quote = Misquote & Stretch;

/** Everyday Arabic shares short phrases with the Quran, so few words count only as most of an aya. */
function isQuotation({ shared }: Alignment, writtenWords: number, ayaWords: number) {
  const isMostOf = (words: number) => shared >= 0.6 * words;
  if (shared >= 4) return shared > 4 || isMostOf(ayaWords) || isMostOf(writtenWords);
  return isMostOf(ayaWords) && (shared === 3 || (shared === 2 && isMostOf(writtenWords)));
}

function reach(written: number, aya: number) {
  const words = Math.min(written, aya);
  return words <= LOOSE_WORDS ? words : 0;
}

const spanning = (words: Stretch[]) => ({
  start: words[0]?.start ?? 0,
  end: words.at(-1)?.end ?? 0,
});

function quoteOf(text: string, words: Word[], source: IndexedAya) {
  const found = align(
    words.map(({ key }) => key),
    source.keys,
  );
  if (!found || !isQuotation(found, words.length, source.keys.length)) return [];

  const { written, aya, score } = found;
  const before = reach(written.start, aya.start);
  const after = reach(words.length - written.end, source.keys.length - aya.end);
  const here = spanning(words.slice(written.start - before, written.end + after));
  const there = spanning(wordsIn(source.text).slice(aya.start - before, aya.end + after));
  const quote: Quote = {
    ...here,
    written: text.slice(here.start, here.end),
    verified: source.text.slice(there.start, there.end),
    citation: source.citation,
  };
  // Some ayat differ only in their vowels, and some recur inside longer ones.
  const isWhole = aya.end - aya.start === source.keys.length;
  return [{ quote, rank: score + Number(isExact(quote)) / 2 + Number(isWhole) / 4 }];
}

/** Editors and keyboards reorder the signs on a letter, which changes nothing that is read. */
export const isExact = ({ written, verified }: Misquote) =>
  written.normalize() === verified.normalize();

function quotesAmong(text: string, words: Word[], ayatLike: Concordance): Quote[] {
  const [best] = ayatLike(words.map(({ key }) => key))
    .flatMap((aya) => quoteOf(text, words, aya))
    .sort((a, b) => b.rank - a.rank);
  if (!best) return [];

  const { quote } = best;
  const earlier = words.filter(({ end }) => end <= quote.start);
  const later = words.filter(({ start }) => start >= quote.end);
  return [...quotesAmong(text, earlier, ayatLike), quote, ...quotesAmong(text, later, ayatLike)];
}

/** Each stretch of a text that is, or nearly is, an aya or a good part of one. */
export const findQuotes = (text: string, ayatLike: Concordance): Quote[] =>
  [...text.matchAll(RUN)].flatMap(({ 0: run, index }) => {
    const words = wordsIn(run).map(({ start, end }) => ({
      start: index + start,
      end: index + end,
      key: searchKey(run.slice(start, end)),
    }));
    return quotesAmong(text, words, ayatLike);
  });
