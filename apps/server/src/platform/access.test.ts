import { contract, TOPICS } from '@icc/api';
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { afterEach, describe, expect, test } from 'vitest';
import { scriptedDrafter } from '../../../../dev/stand-ins/models';
import { newScene } from '../../test/access-scene';
import { followed } from '../../test/assistant';
import { checkpoint } from '../../test/checkpoint';
import { signInOf } from '../../test/outsiders';
import { listenAs } from '../../test/sockets';
import { refusedWith, startWorld } from '../../test/world';

const world = await startWorld({
  drafter: scriptedDrafter,
  transcriber: { transcribe: async () => ({ text: 'No class today' }) },
});
const { room, inputs, outsiders, owner, privateIds, courseIds } = await newScene(world);
const { changedTables, settle, restore } = await checkpoint(world);

/** These take no id: they write only to the caller's own institute. */
const SELF_ADDRESSED = ['createCourse', 'saveInstitute', 'inviteTeacher', 'transcribe'];

/** Aimed at an id that is taken, which for its owner is a repeat. */
const REPEATS = ['saveCorrection'];

const routes = Object.entries(contract)
  .flatMap(([feature, group]) =>
    Object.entries(group).map(([name, procedure]) => ({
      feature,
      name,
      ...procedure['~orpc'].route,
    })),
  )
  .filter(({ path }) => !path.startsWith('/auth/'));

/** A stream is read to its end, since it can refuse or tell at any point. */
async function call({ api }, { feature, name }, input) {
  const reply = await api[feature][name](input);
  return Symbol.asyncIterator in reply ? followed(reply) : reply;
}

test.each(routes)('$name needs a session', async ({ method, path }) => {
  const response = await fetch(`${world.url}/api${path.replace(/{\w+}/g, room.classId)}`, {
    method,
  });
  expect(response.status).toBe(401);
});

test("a student's unexpired token opens no route once its session has ended", async () => {
  const signedOut = await world.newStudent({ code: room.code });
  const authorization = `Bearer ${await signedOut.session.accessToken()}`;
  await world.db
    .deleteFrom('session')
    .where('id', '=', await signInOf(signedOut))
    .execute();
  const api = createORPCClient(
    new OpenAPILink(contract, { url: `${world.url}/api`, headers: { authorization } }),
  );

  for (const route of routes.filter(
    ({ path, name }) => path.startsWith('/students/') && name in inputs,
  )) {
    const request = call({ api }, route, { ...inputs[route.name], studentId: signedOut.id });
    await expect(request, route.name).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  }
  await restore();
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
      const hidden = outsider.isIn ? privateIds : [...privateIds, ...courseIds];

      for (const input of triesOf(name, outsider)) {
        const request = call(outsider.person, { feature, name }, input);
        const refused = await refusedWith(request);
        expect([undefined, 'NOT_FOUND']).toContain(refused);
        const reply = JSON.stringify(refused ?? (await request));
        expect(hidden.filter((id) => reply.includes(id))).toEqual([]);
      }
      const changed = await changedTables();
      if (changed.length > 0) await restore();
      expect(changed).toEqual([]);
    },
  );
});

/** What a route may make an outsider's device fetch again. */
function topicsFor({ isIn, person }, name) {
  const input = inputs[name] ?? {};
  if (name === 'acceptAnswer') return isIn ? ['course'] : [];
  // These two hand the owner a student and a class.
  if (['moveStudent', 'setClassTeacher'].includes(name) && person === owner)
    return ['classes', 'staff'];
  if (['studentId', 'studentIds', 'userId', 'attemptId'].some((key) => key in input)) return [];
  if (isIn === 'class') return TOPICS.filter((topic) => !['progress', 'profile'].includes(topic));
  return isIn === 'staff' ? ['institute', 'course', 'homework', 'staff', 'profile'] : [];
}

describe('those with the right', () => {
  const heardByThem = new Set();
  const LAST_WORD = { topic: 'course', courseId: 'last' };

  afterEach(() => restore());

  async function callRightfully(feature, name) {
    const refusals = [];
    for (const person of [room.student, room.teacher, owner]) {
      const request = call(person, { feature, name }, inputs[name]);
      const refused = await refusedWith(request);
      if (!refused) return request;
      refusals.push(refused);
    }
    throw new Error(`The scene's input is refused to everyone: ${refusals.join(', ')}`);
  }

  test.each(routes.filter(({ name }) => name in inputs))(
    'get somewhere with the same input to $name, of which no outsider hears',
    async ({ feature, name }) => {
      const people = [...outsiders.map(({ person }) => person), room.student, room.teacher];
      const devices = await Promise.all(people.map((person) => listenAs(world, person)));

      const reply = await callRightfully(feature, name);
      await settle();
      const effects = [...Object.keys(reply), ...(await changedTables())];
      expect(effects.length > 0, 'it tells or changes something').toBe(!REPEATS.includes(name));

      // Notices keep their order, so whoever has heard this one has heard them all.
      world.services.bus.announce(
        people.map(({ id }) => id),
        LAST_WORD,
      );
      for (const [at, outsider] of outsiders.entries()) {
        await devices[at].hears(LAST_WORD);
        const allowed = topicsFor(outsider, name);
        const overheard = devices[at].changes
          .slice(0, -1)
          .filter(({ topic }) => !allowed.includes(topic));
        expect(overheard, outsider.name).toEqual([]);
      }
      for (const { changes } of devices.slice(outsiders.length)) {
        for (const { topic, courseId } of changes) if (courseId !== 'last') heardByThem.add(topic);
      }
    },
  );

  test('have heard every kind of event on the way', () => {
    expect([...heardByThem].sort()).toEqual([...TOPICS].sort());
  });
});
