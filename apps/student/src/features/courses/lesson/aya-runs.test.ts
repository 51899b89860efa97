import fc from 'fast-check';
import { inRuns } from './aya-runs';

test('runs hold every aya in order, and only a lone aya overfills one', () => {
  const passage = fc.array(fc.record({ text: fc.string({ minLength: 1 }) }));
  fc.assert(
    fc.property(passage, fc.nat(30), (ayat, characters) => {
      const runs = inRuns(ayat, characters);
      expect(runs.flat()).toEqual(ayat);
      expect(runs).not.toContainEqual([]);
      for (const run of runs.filter(({ length }) => length > 1)) {
        expect(run.map(({ text }) => text).join('').length).toBeLessThanOrEqual(characters);
      }
    }),
    { seed: 1 },
  );
});

test('short ayat share a run', () => {
  const ayat = ['ab', 'cd', 'ef'].map((text) => ({ text }));
  expect(inRuns(ayat, 4).map(({ length }) => length)).toEqual([2, 1]);
});
