import { MAX_REQUEST_BYTES } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';

const world = await startWorld();
const teacher = await world.newTeacher();

async function post(body, type = 'application/json') {
  const response = await fetch(`${world.url}/api/courses`, {
    method: 'POST',
    headers: { 'content-type': type, authorization: `Bearer ${teacher.tokens.accessToken}` },
    body,
  });
  return response.json();
}

const course = (changes) =>
  JSON.stringify({ title: { en: 'Reading' }, description: {}, language: 'en', ...changes });

test('a refusal names the field and the limit, and quotes nothing', async () => {
  const reply = await post(course({ title: { en: 'private '.repeat(30) } }));
  expect(reply).toMatchObject({
    code: 'INVALID_INPUT',
    data: { path: 'title.en', rule: 'max', limit: LIMITS.title },
  });
  expect(JSON.stringify(reply)).not.toContain('private');
});

test.each([
  ['broken JSON', '{"title":'],
  ['a list', '[]'],
  ['null', 'null'],
  ['a number for text', course({ title: { en: 7 } })],
  ['deep nesting', `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['a prototype', '{"__proto__":{"admin":true}}'],
])('%s is refused as invalid', async (_name, body) => {
  expect((await post(body)).code).toBe('INVALID_INPUT');
});

test('a body far past the limit gets its refusal, and not a broken connection', async () => {
  const body = course({ padding: 'a'.repeat(MAX_REQUEST_BYTES * 4) });
  for (let turn = 0; turn < 5; turn++) {
    expect(await post(body)).toMatchObject({
      code: 'TOO_LARGE',
      data: { limit: MAX_REQUEST_BYTES },
    });
  }
});

test("another site's form can't post", async () => {
  expect((await post(course(), 'text/plain')).code).toBe('INVALID_INPUT');
});

test('unknown keys, NUL and half a surrogate pair are dropped', async () => {
  const { id } = await post(course({ constructor: 1, id: 'mine', title: { en: 'A\0B\ud83d 🌙' } }));
  expect((await teacher.api.courses.course({ courseId: id })).course.title).toEqual({
    en: 'AB 🌙',
  });
});

test('the OpenAPI document describes inputs with their limits', async () => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  const { schema } = paths['/auth/sign-up'].post.requestBody.content['application/json'];

  expect(schema.properties.password).toEqual({ type: 'string', minLength: 8, maxLength: 128 });
  expect(paths['/students/{studentId}/classes'].post.operationId).toBe('classes.joinClass');
});
