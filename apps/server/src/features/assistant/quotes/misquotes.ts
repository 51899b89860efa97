import type { Misquote } from '@icc/api';
import { hasArabic } from '@icc/domain';
import { LRUCache } from 'lru-cache';
import { concordance } from './concordance';
import { findQuotes, isExact, type Quote } from './find-quotes';
import { rewriteTexts, textsIn } from './texts';

// A draft is checked after every save, and most of its texts haven't changed.
const checked = new LRUCache<string, Quote[]>({
  maxSize: 1_000_000,
  sizeCalculation: (_quotes, text) => text.length,
});

async function misquotesByText(content: unknown) {
  const byText = new Map<string, Quote[]>();
  for (const text of textsIn(content).filter(hasArabic)) {
    const misquotes =
      checked.get(text) ?? findQuotes(text, await concordance()).filter((quote) => !isExact(quote));
    checked.set(text, misquotes);
    byText.set(text, misquotes);
  }
  return byText;
}

/** Arabic that is close to an aya without being its verified text, whoever wrote it. */
export async function misquotesIn(content: unknown): Promise<Misquote[]> {
  const all = [...(await misquotesByText(content)).values()].flat();
  return [...new Map(all.map((quote) => [quote.written, quote])).values()];
}

/** Corrects one misquote, wherever it occurs. */
export async function withVerifiedText<Content>(content: Content, written: string) {
  const byText = await misquotesByText(content);
  return rewriteTexts(content, (text) =>
    (byText.get(text) ?? [])
      .filter((quote) => quote.written === written)
      .reduceRight(
        (mended, { start, end, verified }) => mended.slice(0, start) + verified + mended.slice(end),
        text,
      ),
  );
}
