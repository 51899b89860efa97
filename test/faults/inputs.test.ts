import { randomUUID } from 'node:crypto';
import { keepDeclared } from '@icc/domain';
import { beforeEach, describe, inject, test } from 'vitest';
import { newScene } from '../../apps/server/test/access-scene';
import { restorePoint } from '../../apps/server/test/restore-point';
import { startWorld } from '../../apps/server/test/world';
import { scriptedDrafter } from '../../dev/stand-ins/models';
import { attempt, someOf, someVariantsOf } from './inputs/attempt';
import { idsIn, mixUpsOf } from './inputs/odd-values';
import { routes } from './inputs/requests';
import { signingInInputs } from './inputs/signing-in';

const world = await startWorld({
  drafter: scriptedDrafter,
  transcriber: { transcribe: async () => ({ text: 'No class today' }) },
});
const { room, owner, ...scene } = await newScene(world);
const inputs = { ...scene.inputs, ...(await signingInInputs(world, room)) };
const restore = await restorePoint(world.db);
beforeEach(restore);

/** Those of the scene that name a row. The rest are all alike to the server, so one stands for them. */
const otherIds = new Set([randomUUID()]);
for (const { schema, name, columns } of await world.db.introspection.getTables()) {
  const key = columns.find((column) => column.name === 'id');
  if (schema !== 'public' || key?.dataType !== 'uuid') continue;
  const named = world.db.selectFrom(name).where('id', 'in', idsIn(inputs)).select('id');
  for (const { id } of await named.execute()) otherIds.add(id);
}

async function rightfulCaller(route, input) {
  for (const person of [room.student, room.teacher, owner]) {
    if (await attempt(person, route, input)) return person;
  }
  throw new Error("The scene's input is refused to everyone.");
}

const [share, shares] = inject('shareOfRoutes');
const tried = routes.filter(({ schema }) => schema).filter((_, at) => at % shares === share);

describe.each(tried)('$name', (route) => {
  const valid = keepDeclared(route.schema, inputs[route.name]);

  async function survives(variants) {
    const person = await rightfulCaller(route, valid);
    await restore();
    for (const variant of variants) {
      const copies = Array.from({ length: variant.copies ?? 1 }, () =>
        attempt(person, route, variant.input, variant),
      );
      if ((await Promise.all(copies)).includes(true) && route.method !== 'GET') await restore();
    }
  }

  test('survives odd values', () => survives(someVariantsOf(route.schema, valid)));

  test('survives a race with itself, and the ids of other things', () =>
    survives([{ input: valid, copies: 4 }, ...someOf(mixUpsOf(valid, [...otherIds]))]));
});
