import { Readable } from 'node:stream';
import type { FileStore } from '@icc/ports';
import { AwsClient } from 'aws4fetch';

export interface S3Settings {
  /** The bucket's address, with any prefix: `https://bucket.s3.eu-west-3.amazonaws.com/media`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Files({ url, ...credentials }: S3Settings): FileStore {
  const aws = new AwsClient({ ...credentials, service: 's3', retries: 3 });
  const urlOf = (key: string) => `${url.replace(/\/$/, '')}/${encodeURIComponent(key)}`;

  async function accepted(sent: Promise<Response>) {
    const response = await sent;
    if (response.ok) return response;
    await response.body?.cancel();
    throw new Error(`The file store answered ${response.status}.`);
  }

  const remove = async (key: string) =>
    void (await accepted(aws.fetch(urlOf(key), { method: 'DELETE' })));

  return {
    async put(key, content, bytes) {
      const source = Readable.from(content, { objectMode: false });
      // A stream can't be sent twice, so it gets no retry. Nor a redirect, for which fetch would keep a copy.
      const request = await aws.sign(urlOf(key), {
        method: 'PUT',
        headers: { 'content-length': String(bytes) },
        body: Readable.toWeb(source, { strategy: { highWaterMark: 1 } }) as ReadableStream,
        redirect: 'error',
      });
      try {
        await accepted(fetch(request));
      } catch (error) {
        // The content may have failed only after its last byte was stored.
        await remove(key).catch(() => undefined);
        throw source.errored ?? error;
      }
    },

    async *read(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      yield* (await accepted(aws.fetch(urlOf(key), { headers }))).body ?? [];
    },

    delete: remove,
  };
}
