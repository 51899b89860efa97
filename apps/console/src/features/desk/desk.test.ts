import { expect, test, vi } from 'vitest';
import { entryOf, openDesk } from './desk';

const disk = vi.hoisted(() => ({ write: vi.fn() }));

vi.mock('./storage', () => ({
  outboxStorage() {
    const entries = new Map();
    return {
      keys: async () => [...entries.keys()],
      remove: async (id) => entries.delete(id),
      set: async (id, entry) => {
        await disk.write();
        entries.set(id, entry);
      },
    };
  },
}));

const PASS = { grade: 1, isHandedBack: false, text: '', voice: null, pins: [] };
const [adam, bilal] = ['Adam', 'Bilal'].map((id) => ({
  studentName: id,
  attempt: { id, take: 1 },
}));

async function deskWithAdamMarked() {
  const desk = openDesk({ client: { api: {} } }, 'maryam');
  await desk.grade(adam, PASS);
  return desk;
}

test('an undo that is quicker than the disk takes back the newest mark', async () => {
  const desk = await deskWithAdamMarked();
  void desk.grade(bilal, PASS);
  expect(desk.isMarked(entryOf(bilal))).toBe(true);

  expect(await desk.undo()).toMatchObject({ studentName: 'Bilal' });
  expect([adam, bilal].map(entryOf).map(desk.isMarked)).toEqual([true, false]);
});

test('the undo of a mark that the disk then refuses leaves the mark before it alone', async () => {
  const desk = await deskWithAdamMarked();
  disk.write.mockRejectedValueOnce(new Error('The disk is full'));

  const outcomes = await Promise.allSettled([desk.grade(bilal, PASS), desk.undo()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect([adam, bilal].map(entryOf).map(desk.isMarked)).toEqual([true, false]);
});
