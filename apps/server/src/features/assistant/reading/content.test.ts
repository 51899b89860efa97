import { randomUUID } from 'node:crypto';
import { DRAFT_KINDS, draftContentSchema } from '@icc/api';
import { blockProblems, exerciseProblems, parse, passagesIn } from '@icc/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toJsonSchema } from '../../../platform/json-schema';
import { isVerified } from '../../quran/text';
import { blankContent, readContent } from './content';
import { REPLIES } from './replies';
import { createSalvage } from './salvage';

const course = { id: randomUUID(), language: 'en', lessons: [] };
const setting = {
  course,
  classes: [{ id: randomUUID(), name: 'Saturday', courseId: course.id }],
  inView: {},
  now: '2027-03-25T15:00:00Z',
  timeZone: 'Europe/Paris',
};

const texts = fc.oneof(
  fc.constantFrom('', 'true', '7', 'friday', '10:00', 'ب', 'بَابٌ', 'a [b] c', '[]', 'x\0\ud800'),
  fc.constantFrom(
    '',
    '112',
    '112:2',
    '1:0',
    '115',
    '108:3-1',
    '{{103:1}}',
    '{{}}',
    'word '.repeat(500),
  ),
  fc.string({ unit: 'binary' }),
);

/** Mostly what the schema asks for, and now and then anything at all. */
function roughly({ anyOf, enum: names, type, items, properties }) {
  const byType = {
    string: () => (names ? fc.constantFrom(...names) : texts),
    integer: () => fc.integer({ min: -2, max: 60 }),
    array: () => fc.array(roughly(items), { maxLength: 5 }),
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, field]) => [name, roughly(field)]),
        ),
      ),
  };
  if (anyOf) return fc.option(roughly(anyOf[0]));
  return fc.oneof({ arbitrary: byType[type](), weight: 40 }, fc.jsonValue({ maxDepth: 1 }));
}

test.each(DRAFT_KINDS)('whatever a model replies, what is kept of a %s is valid', async (kind) => {
  const property = fc.asyncProperty(roughly(toJsonSchema(REPLIES[kind])), async (reply) => {
    const salvage = createSalvage({ ...reply });
    const content = await readContent(salvage, blankContent(kind, setting), setting);
    if (!content) return void expect(salvage.faults).not.toEqual([]);

    expect(parse(draftContentSchema, content)).toEqual({ ok: true, value: content });
    const { blocks = [], exercises = [] } = content[kind] ?? {};
    expect([...blocks.flatMap(blockProblems), ...exercises.flatMap(exerciseProblems)]).toEqual([]);
    expect(await Promise.all(passagesIn(content).map(isVerified))).not.toContain(false);
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});
