import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

export async function* chunks(...steps) {
  for (const step of steps) yield Buffer.from(typeof step === 'string' ? step : await step());
}

/** What every `FileStore` must do. */
export function testFileStore(files) {
  const contentOf = (key, range) => text(files.read(key, range)).catch(() => 'absent');

  test('a file is read back whole, or by a range that includes both ends', async () => {
    const key = randomUUID();
    await files.put(key, chunks('alif ', 'ba'), 7);

    expect(await contentOf(key)).toBe('alif ba');
    expect(await contentOf(key, { start: 1, end: 3 })).toBe('lif');
  });

  test('half a file is never readable', async () => {
    const key = randomUUID();
    await files.put(
      key,
      chunks('so far: ', () => contentOf(key)),
      14,
    );
    expect(await contentOf(key)).toBe('so far: absent');
  });

  test.each([[[]], [['alif']], [['alif', ' ba']]])(
    'content that fails after %j leaves nothing',
    async (sent) => {
      const [key, failure] = [randomUUID(), new Error('The connection dropped.')];
      await expect(
        files.put(
          key,
          chunks(...sent, () => Promise.reject(failure)),
          7,
        ),
      ).rejects.toBe(failure);
      expect(await contentOf(key)).toBe('absent');
    },
  );

  test('deleting can be repeated', async () => {
    const key = randomUUID();
    await files.put(key, chunks('alif'), 4);
    await files.delete(key);
    await files.delete(key);
    expect(await contentOf(key)).toBe('absent');
  });
}
