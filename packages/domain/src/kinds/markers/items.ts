import { readsTheSame } from '../../arabic';
import type { Item } from '../../content/cue';
import { isFilled, localise, type Reader } from '../../content/localised';
import { LANGUAGES } from '../../languages';
import { remembering } from '../../remembering';

export const findById = <T extends { id: string }>(items: readonly T[], id?: string) =>
  items.find((item) => item.id === id);

/** A stub of line at either end shows a letter's form, so عـ and ـع are different items. */
const stubsOf = remembering((text) => [/^\s*ـ/.test(text), /ـ\p{M}*\s*$/u.test(text)].join());

const lookAlike = (a: string, b: string) => stubsOf(a) === stubsOf(b) && readsTheSame(a, b);

/** Whether a student, in any of the languages, would take one for the other. */
export function areTwins(first?: Item, second?: Item): boolean {
  if (!first || !second) return false;
  if (first.id === second.id) return true;
  if (first.image?.mediaId !== second.image?.mediaId) return false;
  if (first.audio?.mediaId !== second.audio?.mediaId) return false;

  const written = LANGUAGES.filter(
    (code) => isFilled(first.text[code]) || isFilled(second.text[code]),
  );
  return (
    written.length === 0 ||
    written.some((language) => {
      const reader = { language, courseLanguage: language };
      return lookAlike(localise(first.text, reader), localise(second.text, reader));
    })
  );
}

export const hasTwins = (items: readonly Item[]): boolean =>
  items.some((item, index) => items.slice(0, index).some((other) => areTwins(item, other)));

/** A picture or a sound goes by its place in the list. */
export function labelOf(items: readonly Item[], id: string | undefined, reader: Reader): string {
  const item = findById(items, id);
  return item ? localise(item.text, reader) || `#${items.indexOf(item) + 1}` : '…';
}
