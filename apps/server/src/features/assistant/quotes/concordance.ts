import { setImmediate } from 'node:timers/promises';
import { searchKey, type Citation } from '@icc/domain';
import { allSuras } from '../../quran/text';
import type { Stretch } from './align';

const MOST_CANDIDATES = 12;

const WORD = /(?=\p{scx=Arabic})\p{L}[\p{L}\p{M}]*/gu;

export const wordsIn = (text: string): Stretch[] =>
  [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));

export interface IndexedAya {
  citation: Citation;
  text: string;
  /** One for each word, the same in the mushaf's spelling as in the everyday one. */
  keys: string[];
}

/** Neighbours, and words with one between them, so that a slip in the middle hides nothing. */
const pairsIn = (keys: string[]) =>
  new Set(keys.flatMap((key, at) => keys.slice(at + 1, at + 3).map((later) => `${key} ${later}`)));

async function build() {
  const keyByWord = new Map<string, string>();
  const ayatByPair = new Map<string, IndexedAya[]>();
  function keyOf(word: string) {
    const key = keyByWord.get(word) ?? searchKey(word);
    keyByWord.set(word, key);
    return key;
  }

  for (const { number: sura, name: suraName, ayat } of await allSuras()) {
    for (const { number, text } of ayat) {
      const keys = wordsIn(text).map(({ start, end }) => keyOf(text.slice(start, end)));
      const aya = { citation: { sura, suraName, from: number, to: number }, text, keys };
      for (const pair of pairsIn(keys)) {
        if (!ayatByPair.get(pair)?.push(aya)) ayatByPair.set(pair, [aya]);
      }
    }
    // Students' requests go on meanwhile.
    await setImmediate();
  }

  /** The ayat that share most with these words, and of equals the shortest. */
  return function ayatLike(keys: string[]): IndexedAya[] {
    const votes = new Map<IndexedAya, number>();
    for (const pair of pairsIn(keys)) {
      for (const aya of ayatByPair.get(pair) ?? []) votes.set(aya, (votes.get(aya) ?? 0) + 1);
    }
    return [...votes]
      .sort(([a, forA], [b, forB]) => forB - forA || a.keys.length - b.keys.length)
      .slice(0, MOST_CANDIDATES)
      .map(([aya]) => aya);
  };
}

let built: ReturnType<typeof build> | undefined;

export const concordance = () => (built ??= build());

export type Concordance = Awaited<ReturnType<typeof build>>;
