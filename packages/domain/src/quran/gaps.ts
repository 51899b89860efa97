import { splitWords } from '../arabic';
import { alternating, blanksFrom } from '../content/authoring';
import type { Content, KeyOf, QuestionOf } from '../kinds';
import { spell, withoutSigns } from '../letters';
import { shuffled, type Random } from '../random';

const WORDS_PER_GAP = 6;
const MOST_GAPS = 5;
const PARTICLE_LETTERS = 3;

/** One word from each stretch of the text, and a particle only where there is nothing else. */
function chooseGaps(words: string[], random: Random): number[] {
  const count = Math.min(Math.ceil(words.length / WORDS_PER_GAP), MOST_GAPS);
  const candidates = words.map((word, position) => ({
    position,
    stretch: Math.floor((position * count) / words.length),
    isParticle: spell(word).length <= PARTICLE_LETTERS,
  }));
  const ranked = shuffled(candidates, random).sort(
    (a, b) => Number(a.isParticle) - Number(b.isParticle),
  );
  return ranked
    .filter((word) => word === ranked.find(({ stretch }) => stretch === word.stretch))
    .map(({ position }) => position);
}

export function gapsIn(
  text: string,
  random: Random,
): Content<QuestionOf<'fillBlanks'>, KeyOf<'fillBlanks'>> {
  const words = splitWords(text);
  const gaps = chooseGaps(words, random);
  const runs = words
    .map((word, position) =>
      gaps.includes(position) ? word.replace(withoutSigns(word), '\n$&\n') : word,
    )
    .join(' ')
    .split('\n');
  return blanksFrom(alternating(runs), random);
}
