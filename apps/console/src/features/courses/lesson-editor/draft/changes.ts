import type { Block, Exercise } from '@icc/domain';
import { blocksOf, withLists, type Draft } from './draft';

export type SectionName = 'content' | 'practice' | 'test' | 'homework';
export type DraftItem = Block | Exercise;

export const itemsIn = (draft: Draft, section: SectionName): DraftItem[] =>
  section === 'content'
    ? blocksOf(draft)
    : draft.exercises.filter(({ isTest }) => isTest === (section === 'test'));

type ListChange = <T extends { id: string }>(items: T[]) => T[];

/** Ids are unique across a lesson, so a change that names one may be offered to both lists. */
const inLists =
  (change: ListChange) =>
  (draft: Draft): Draft =>
    withLists(draft, {
      blocks: change(blocksOf(draft)),
      exercises: change(draft.exercises),
    });

export const removeItem = (id: string) =>
  inLists((items) => items.filter((item) => item.id !== id));

export const duplicateItem = (id: string, copyId: string) =>
  inLists((items) =>
    items.flatMap((item) => (item.id === id ? [item, { ...item, id: copyId }] : [item])),
  );

/** The named items swap places among themselves, and the rest stay where they are. */
export const reorderItems = (ids: string[]) =>
  inLists((items) => {
    const ordered = ids.flatMap((id) => items.filter((item) => item.id === id));
    return items.map((item) => (ids.includes(item.id) && ordered.shift()) || item);
  });

/** From practice to the end of the test, or back. */
export const switchSection =
  (id: string) =>
  (draft: Draft): Draft => {
    const moving = draft.exercises.find((exercise) => exercise.id === id);
    const others = draft.exercises.filter((exercise) => exercise !== moving);
    return moving
      ? { ...draft, exercises: [...others, { ...moving, isTest: !moving.isTest }] }
      : draft;
  };

function putBack<T extends { id: string }>(items: T[], before: T[], id: string): T[] {
  const lost = before.find((item) => item.id === id);
  const isMissing = lost && !items.some((item) => item.id === id);
  return isMissing ? items.toSpliced(before.indexOf(lost), 0, lost) : items;
}

/** Brings one deleted item back, and keeps whatever has been written since. */
export const restoreItem =
  (id: string, before: Draft) =>
  (draft: Draft): Draft =>
    withLists(draft, {
      blocks: putBack(blocksOf(draft), blocksOf(before), id),
      exercises: putBack(draft.exercises, before.exercises, id),
    });
