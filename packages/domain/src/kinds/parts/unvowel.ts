import { splitWords } from '../../arabic';
import { SHADDA } from '../../letters';
import { letterText, splitLetters, withStandardSigns } from '../../letters/split-letters';
import type { WrittenLetter } from '../../letters/split-letters';

export const VOWELLING_SCOPES = ['all', 'endings'] as const;

/** A text's words, with an id for each letter that its harakat don't change. */
export function numberedWords(text: string) {
  let count = 0;
  return splitWords(text)
    .map(splitLetters)
    .map(({ opening, letters }) => ({
      opening,
      letters: letters.map((letter) => ({ ...letter, id: String(count++) })),
    }));
}

/** False for alef wasla and for a letter under the mushaf's sign of silence. */
export const takesHarakat = ({ seat, rest }: WrittenLetter): boolean =>
  seat !== 'ٱ' && !/^[\u06df\u06e0]/.test(rest);

/** The last letter, or the one before a bare long vowel: the ب of كِتَابًا, the ل of قَالُوا. */
const endingOf = (letters: WrittenLetter[]) =>
  letters.filter(({ seat, harakat }) => harakat || !/^[اآويىی]$/.test(seat)).at(-1);

/**
 * Parts a vowelled text into what the student is given and the harakat that they are asked for.
 * A shadda is given where it is no part of the task: on an ending, and on a word's first letter,
 * where the mushaf uses it to show that the word before merges in.
 */
export function unvowel(vowelled: string, scope: (typeof VOWELLING_SCOPES)[number]) {
  const words = numberedWords(withStandardSigns(vowelled)).map(({ opening, letters }) => {
    const ending = endingOf(letters);
    const parted = letters.map((letter, index) => {
      const isOpen = takesHarakat(letter) && (scope === 'all' || letter === ending);
      const givesShadda = scope === 'endings' || (index === 0 && letters.length > 1);
      const asked = isOpen ? letter.harakat.replace(givesShadda ? SHADDA : '', '') : '';
      return { ...letter, asked, harakat: letter.harakat.replace(asked, '') };
    });
    return { given: opening + parted.map(letterText).join(''), parted };
  });

  return {
    given: words.map(({ given }) => given).join(' '),
    asked: words.flatMap(({ parted }) =>
      parted.flatMap(({ id, asked }) => (asked ? { id, harakat: asked } : [])),
    ),
  };
}
