import { contract } from '@icc/api';
import { describe, expect, test } from 'vitest';
import { newScene } from '../../test/access-scene';
import { refusedWith, startWorld } from '../../test/world';

const world = await startWorld();
const { room, inputs, outsiders, privateIds, courseIds, snapshot } = await newScene(world);

/** These take no id: they write only to the caller's own institute. */
const SELF_ADDRESSED = ['createCourse', 'saveInstitute', 'inviteTeacher', 'transcribe'];

const routes = Object.entries(contract)
  .flatMap(([feature, group]) =>
    Object.entries(group).map(([name, procedure]) => ({
      feature,
      name,
      ...procedure['~orpc'].route,
    })),
  )
  .filter(({ path }) => !path.startsWith('/auth/'));

test.each(routes)('$name needs a session', async ({ method, path }) => {
  const response = await fetch(`${world.url}/api${path.replace(/{\w+}/g, room.classId)}`, {
    method,
  });
  expect(response.status).toBe(401);
});

/** A student is tried in the other student's name, and in their own. */
function triesOf(name, { person, mayCall = [] }) {
  const input = inputs[name];
  const own = mayCall.includes(name)
    ? []
    : [input?.studentId ? { ...input, studentId: person.id } : input];
  return input?.studentId ? [input, ...own] : own;
}

describe.each(outsiders)('$name', (outsider) => {
  test.each(routes.filter(({ name }) => !SELF_ADDRESSED.includes(name)))(
    'learns and changes nothing through $name',
    async ({ feature, name }) => {
      expect(Object.keys(inputs), 'the scene needs an input for each route').toContain(name);
      const hidden = outsider.knowsCourse ? privateIds : [...privateIds, ...courseIds];
      const before = await snapshot();

      for (const input of triesOf(name, outsider)) {
        const request = outsider.person.api[feature][name](input);
        const refused = await refusedWith(request);
        expect([undefined, 'NOT_FOUND', 'CODE_NOT_RECOGNISED']).toContain(refused);
        const reply = JSON.stringify(refused ?? (await request));
        expect(hidden.filter((id) => reply.includes(id))).toEqual([]);
      }
      expect(await snapshot()).toEqual(before);
    },
  );
});
