import { readsTheSame, searchKey } from '../../arabic';
import { withoutHarakat } from '../../arabic/signs';
import { shuffled, type Random } from '../../random';

export const QUARTET = 4;

/** Common words of the Quran that the mushaf and everyday spelling write alike. */
const FILLERS = `عَلِيمٌ حَكِيمٌ غَفُورٌ قَدِيرٌ عَظِيمٍ مُبِينٍ يَعْلَمُونَ يُؤْمِنُونَ تَعْمَلُونَ رَبِّهِمْ رَبِّكَ
  لَهُمْ عَلَيْكُمْ فِيهَا قَالَ كَانَ جَعَلَ خَلَقَ يَوْمَ بَيْنَ عِندَ بَعْدِ ثُمَّ قَدْ كُلِّ خَيْرٌ`;

/**
 * Deals a passage's distinct words into fours, filled up with other words. A step offers the four
 * that its word is in, so all of its options occur equally often across the steps, and counting
 * them says nothing of which is right.
 */
export function dealQuartets(words: readonly string[], random: Random): string[][] {
  const quartets: string[][] = [];
  const placeFor = (word: string) =>
    quartets.find(
      (quartet) => quartet.length < QUARTET && !quartet.some((other) => readsTheSame(other, word)),
    );

  for (const word of shuffled([...new Set(words)], random)) {
    const quartet = placeFor(word);
    if (quartet) quartet.push(word);
    else quartets.push([word]);
  }

  const isVowelled = words.some((word) => withoutHarakat(word) !== word);
  const inPassage = new Set(words.map((word) => searchKey(word)));
  const fillers = (isVowelled ? FILLERS : withoutHarakat(FILLERS)).split(/\s+/);
  for (const filler of shuffled(fillers, random)) {
    if (!inPassage.has(searchKey(filler))) placeFor(filler)?.push(filler);
  }
  return quartets;
}
