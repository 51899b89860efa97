import { LIMITS, newBlock, newExercise, newLessonDraft } from '@icc/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { setter, within, withinItem } from '../../../../editors/edit';
import {
  duplicateItem,
  itemsIn,
  removeItem,
  reorderItems,
  restoreItem,
  switchSection,
} from './changes';
import { createDraftStore } from './draft-store';

const [picture, first, inTest, second, spare] = Array.from({ length: 5 }, () =>
  crypto.randomUUID(),
);
const image = { mediaId: spare, width: 4, height: 3 };

const newOwner = () => ({
  draft: {
    ...newLessonDraft({ en: 'Letters' }),
    blocks: [newBlock('image', picture)],
    exercises: [first, inTest, second].map((id) => newExercise('trueFalse', id, id === inTest)),
  },
});

function open(owner = newOwner()) {
  const onRefuse = vi.fn();
  const onEdit = (update) => (owner.draft = update(owner.draft));
  const store = createDraftStore({ draft: owner.draft, language: 'en', onEdit, onRefuse });
  const actions = store.getState();
  return {
    ...actions,
    owner,
    store,
    onRefuse,
    retitle: (en) => setter(actions.edit, 'title')({ en }),
    editPicture: withinItem(within(actions.edit, 'blocks'), picture),
    idsIn: (section) => itemsIn(owner.draft, section).map(({ id }) => id),
  };
}

const focusNewField = () => document.body.appendChild(document.createElement('textarea')).focus();

afterEach(() => {
  document.body.replaceChildren();
  vi.useRealTimers();
});

test('undo and redo reach the owner, and a new edit ends redo', () => {
  const { owner, retitle, undo, redo } = open();
  retitle('Words');
  undo();
  expect(owner.draft.title.en).toBe('Letters');
  redo();
  expect(owner.draft.title.en).toBe('Words');
  undo();
  retitle('Sounds');
  redo();
  expect(owner.draft.title.en).toBe('Sounds');
});

test('typing is one step until a pause or another field', () => {
  vi.useFakeTimers();
  const { store, retitle } = open();
  focusNewField();
  ['a', 'ab'].forEach(retitle);
  vi.advanceTimersByTime(2_000);
  ['abc', 'abcd'].forEach(retitle);
  focusNewField();
  retitle('abcde');
  expect(store.getState().past.map(({ draft }) => draft.title.en)).toEqual([
    'Letters',
    'ab',
    'abcd',
  ]);
});

test('undo opens the card that it changes', () => {
  const { store, select, editPicture, undo } = open();
  select(picture);
  setter(editPicture, 'image')(image);
  select(first);
  undo();
  expect(store.getState().selectedId).toBe(picture);
});

test('an upload that outlives its page lands without erasing later writing', () => {
  const closed = open();
  const finishUpload = setter(closed.editPicture, 'image');
  setter(open(closed.owner).editPicture, 'caption')({ en: 'A door' });
  finishUpload(image);
  expect(closed.owner.draft.blocks[0]).toMatchObject({ image, caption: { en: 'A door' } });
});

test("someone else's version cannot be undone away", () => {
  const { owner, retitle, receive, undo } = open();
  retitle('Mine');
  owner.draft = newLessonDraft({ en: 'Theirs' });
  receive(owner.draft);
  undo();
  expect(owner.draft.title.en).toBe('Theirs');
});

test('a change that the server would refuse is left out, and the teacher is told', () => {
  const { owner, edit, editPicture, onRefuse } = open();
  setter(editPicture, 'caption')({ en: 'a'.repeat(LIMITS.description + 1) });
  for (let count = 0; count < LIMITS.blocksPerLesson; count++)
    edit(duplicateItem(picture, crypto.randomUUID()));
  expect(owner.draft.blocks).toHaveLength(LIMITS.blocksPerLesson);
  expect(owner.draft.blocks[0].caption).toEqual({});
  expect(onRefuse).toHaveBeenCalledTimes(2);
});

test('practice and the test each keep their own order', () => {
  const { edit, idsIn } = open();
  edit(reorderItems([second, first]));
  edit(duplicateItem(second, spare));
  expect(idsIn('practice')).toEqual([second, spare, first]);
  edit(switchSection(second));
  expect([idsIn('practice'), idsIn('test')]).toEqual([
    [spare, first],
    [inTest, second],
  ]);
});

test('a deleted item comes back once, to its place, and later writing stays', () => {
  const { owner, edit, retitle, idsIn } = open();
  const restore = restoreItem(first, owner.draft);
  edit(removeItem(first));
  retitle('Later');
  edit(restore);
  edit(restore);
  expect(idsIn('practice')).toEqual([first, second]);
  expect(owner.draft.title.en).toBe('Later');
});
