import fc from 'fast-check';
import { withNewest } from './thread';

const PAGE = 5;

const newestPage = (total) => ({
  messages: Array.from({ length: Math.min(total, PAGE) }, (_, age) => ({ id: `${total - age}` })),
  hasOlder: total > PAGE,
});

test('a held thread has no gap or repeat, however many messages come between two fetches', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 * PAGE), { minLength: 1 }), (arrivals) => {
      let total = 0;
      let held;
      for (const count of arrivals) held = withNewest(held, newestPage((total += count)));

      const ids = held.messages.map(({ id }) => Number(id));
      expect(ids).toEqual(ids.map((_, age) => total - age));
      expect(held.hasOlder).toBe(ids.length < total);
    }),
    { seed: 8 },
  );
});

test('messages that slide off the newest page stay on the device', () => {
  expect(withNewest(newestPage(5), newestPage(8)).messages).toHaveLength(8);
});
