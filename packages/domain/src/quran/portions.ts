import { splitWords, toArabicDigits } from '../arabic';
import type { Passage } from '../content/passage';

/** The ayat as running text. Where there are several, each ends in its number. */
export const passageText = ({ ayat }: Passage): string =>
  ayat
    .map(({ number, text }) =>
      ayat.length > 1 ? `${text} \u06dd${toArabicDigits(String(number))}` : text,
    )
    .join(' ');

/** Cuts a passage between ayat. An aya that is longer than `mostWords` stands alone. */
export function portionsOf(passage: Passage, mostWords: number): Passage[] {
  const portions: Passage[] = [];
  let room = 0;
  for (const aya of passage.ayat) {
    const words = splitWords(aya.text).length;
    if (words > room) {
      portions.push({ ...passage, ayat: [] });
      room = mostWords;
    }
    portions.at(-1)?.ayat.push(aya);
    room -= words;
  }
  return portions;
}

/** Cuts the ayat where a reciter may stop, so that each phrase makes sense alone. */
export const phrasesOf = (passage: Passage): { text: string; aya: Passage }[] =>
  passage.ayat.flatMap((aya) =>
    aya.text
      .split(/ [\u06d6-\u06d8\u06da] /)
      .filter((text) => splitWords(text).length > 1)
      .map((text) => ({ text, aya: { ...passage, ayat: [aya] } })),
  );

/** At most `count` items, spread evenly from the first to the last. */
export function spreadOver<T>(items: readonly T[], count: number): T[] {
  const stride = (items.length - 1) / (count - 1);
  const places = Array.from({ length: count }, (_, index) => Math.round(index * stride));
  return items.filter((_item, index) => places.includes(index));
}
