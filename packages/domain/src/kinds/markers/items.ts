import { readsTheSame } from '../../arabic';
import type { Item } from '../../content/cue';
import { localise, type Reader } from '../../content/localised';
import { LANGUAGES } from '../../languages';

export const findById = <T extends { id: string }>(items: readonly T[], id?: string) =>
  items.find((item) => item.id === id);

/** Whether a student would take one for the other. A version that only one has tells nothing. */
export function areTwins(first?: Item, second?: Item): boolean {
  if (!first || !second) return false;
  if (first.id === second.id) return true;
  if (first.image?.mediaId !== second.image?.mediaId) return false;
  if (first.audio?.mediaId !== second.audio?.mediaId) return false;

  return LANGUAGES.some((language) => {
    const reader = { language, courseLanguage: language };
    return readsTheSame(localise(first.text, reader).trim(), localise(second.text, reader).trim());
  });
}

export const hasTwins = (items: readonly Item[]): boolean =>
  items.some((item, index) => items.slice(0, index).some((other) => areTwins(item, other)));

/** A picture or a sound goes by its place in the list. */
export function labelOf(items: readonly Item[], id: string | undefined, reader: Reader): string {
  const item = findById(items, id);
  return item ? localise(item.text, reader) || `#${items.indexOf(item) + 1}` : '…';
}
