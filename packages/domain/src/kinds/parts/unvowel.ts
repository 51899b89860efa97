import { splitWords } from '../../arabic';
import { DAGGER_ALEF, FATHA, SHADDA, SUKUN } from '../../arabic/signs';
import {
  letterText,
  settleTanwin,
  splitLetters,
  withStandardSigns,
} from '../../letters/split-letters';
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

/** The signs that go without saying on a bare letter, which some books write and others don't. */
function impliedOn(
  { seat, rest }: WrittenLetter,
  isFirst: boolean,
  next?: WrittenLetter,
): string[] {
  if (/^[اآ]/.test(seat)) return isFirst && next?.seat === 'ل' ? [FATHA] : [];

  const isBeforeA = rest.includes(DAGGER_ALEF) || /^[اىة]$/.test(next?.seat ?? '');
  if (isBeforeA) return seat === 'و' ? [FATHA, SUKUN] : [FATHA];

  const isSilentLam = seat === 'ل' && next?.harakat.includes(SHADDA);
  return isFirst || isSilentLam ? [] : [SUKUN];
}

/**
 * Parts a vowelled text into what the student is given and the harakat that they are asked for.
 * A shadda is given where it is no part of the task: on an ending, and on a word's first letter,
 * where the mushaf uses it to show that the word before merges in.
 */
export function unvowel(vowelled: string, scope: (typeof VOWELLING_SCOPES)[number]) {
  const words = numberedWords(withStandardSigns(vowelled)).map(({ opening, letters: typed }) => {
    const letters = settleTanwin(typed);
    const ending = endingOf(letters);
    const parted = letters.map((letter, index) => {
      const isOpen = takesHarakat(letter) && (scope === 'all' || letter === ending);
      const givesShadda = scope === 'endings' || (index === 0 && letters.length > 1);
      const open = isOpen ? letter.harakat : '';
      const asked = givesShadda ? open.replace(SHADDA, '') : open;
      const implied = impliedOn(letter, index === 0, letters[index + 1]);
      return { ...letter, asked, implied, harakat: letter.harakat.replace(asked, '') };
    });
    return { given: opening + parted.map(letterText).join(''), parted };
  });

  const letters = words.flatMap(({ parted }) => parted);
  return {
    given: words.map(({ given }) => given).join(' '),
    asked: letters.flatMap(({ id, asked }) => (asked ? { id, harakat: asked } : [])),
    implied: new Map(letters.map(({ id, implied }) => [id, implied])),
  };
}
