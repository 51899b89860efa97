import { once } from 'node:events';
import { inspect } from '@icc/media';
import { BlobSource } from 'mediabunny';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { completion, startModelServer } from '../test/model-server';
import { openAiDrafter, openAiTranscriber } from '.';

const prompt = {
  turns: [{ role: 'user', content: 'واجب ليوم الجمعة' }],
  format: { name: 'homework', schema: { type: 'object' } },
};
const speech = { samples: new Uint8Array(48_000), sampleRate: 16_000, language: 'ur' };
const usual = { model: 'small', timeoutMs: 20_000 };

async function serve(answer) {
  const server = await startModelServer(answer);
  onTestFinished(server.close);
  return server;
}

const draft = ({ url }, settings, signal) =>
  openAiDrafter({ ...usual, url: `${url}/v1`, ...settings }).reply(prompt, signal);

const transcribe = ({ url }, settings, signal) =>
  openAiTranscriber({ ...usual, url: `${url}/inference`, ...settings }).transcribe(speech, signal);

const sending =
  (status, body = '{"error":{"message":"No."}}', headers = {}) =>
  (_request, response) =>
    void response.writeHead(status, headers).end(body);

test('a draft is asked for with the model, the key and a strict schema', async () => {
  const server = await serve(() => completion({ content: '{"title":"الإخلاص"}' }));

  expect(await draft(server, { key: 'ours' })).toEqual({ text: '{"title":"الإخلاص"}' });
  const [{ path, headers, body }] = server.requests;
  expect([path, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer ours']);
  expect(body).toEqual({
    model: 'small',
    messages: prompt.turns,
    response_format: { type: 'json_schema', json_schema: { ...prompt.format, strict: true } },
  });
});

test('speech goes to its whole address as a named WAV, with its language', async () => {
  const server = await serve(() => ({ text: 'جمعہ تک' }));

  expect(await transcribe(server)).toEqual({ text: 'جمعہ تک' });
  const [{ path, body }] = server.requests;
  expect([path, body.language, body.model]).toEqual(['/inference', 'ur', 'small']);
  expect(body.file.name).toBe('note.wav');
  expect(await inspect(new BlobSource(body.file))).toMatchObject({
    durationMs: 1_500,
    audio: { codec: 'pcm-s16', sampleRate: 16_000, channels: 1 },
  });
});

test('with no address there is no adapter, rather than one that calls OpenAI', () => {
  expect(() => openAiDrafter({ ...usual, url: '' })).toThrow('Invalid URL');
  expect(() => openAiTranscriber({ ...usual, url: '' })).toThrow('Invalid URL');
});

test.each([
  ['a refusal', 'refused', completion({ content: null, refusal: 'I cannot help with that.' })],
  ['a filtered reply', 'refused', completion({ content: '' }, 'content_filter')],
  ['a reply that ran out of room', 'cutOff', completion({ content: '{"title":"Al' }, 'length')],
  ['an empty reply', 'malformed', completion({ content: '' })],
  ['a reply with no choice', 'malformed', { choices: [] }],
])('%s is told as %s', async (_name, failure, reply) => {
  expect(await draft(await serve(() => reply))).toEqual({ failure });
});

describe.each([
  ['drafting', draft],
  ['transcribing', transcribe],
])('in %s', (_name, call) => {
  test.each([
    ['429', 'busy', sending(429)],
    ['a model that is still loading', 'busy', sending(503)],
    ['a wrong key', 'rejected', sending(401)],
    ['an unknown model', 'rejected', sending(404)],
    ['a crash', 'unreachable', sending(500)],
    ['a dropped connection', 'unreachable', (_request, response) => void response.destroy()],
    ['broken JSON', 'malformed', sending(200, '{"choices":[')],
    ['an error sent as a success', 'malformed', sending(200)],
    ['a web page', 'malformed', sending(200, '<h1>Hello</h1>', { 'content-type': 'text/html' })],
  ])('%s is told as %s, and not tried again', async (_case, failure, answer) => {
    const server = await serve(answer);
    expect(await call(server)).toEqual({ failure });
    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['never answers', () => undefined],
    ['stalls after its headers', (_request, response) => void response.write('{')],
  ])('a server that %s times out', async (_case, answer) => {
    expect(await call(await serve(answer), { timeoutMs: 150 })).toEqual({ failure: 'timeout' });
  });

  test('cancelling hangs up on the server', async () => {
    const cancel = new AbortController();
    let hungUp;
    const server = await serve((_request, response) => {
      hungUp = once(response, 'close');
      cancel.abort();
    });
    await expect(call(server, {}, cancel.signal)).rejects.toThrow('aborted');
    await hungUp;
  });

  test("neither a redirect nor the machine's OPENAI_ variables are followed", async () => {
    const elsewhere = await serve(() => ({}));
    const server = await serve(sending(307, '', { location: elsewhere.url }));
    onTestFinished(() => vi.unstubAllEnvs());
    vi.stubEnv('OPENAI_BASE_URL', elsewhere.url).stubEnv('OPENAI_API_KEY', 'of-another-program');

    expect(await call(server)).toEqual({ failure: 'unreachable' });
    expect(server.requests[0].headers.authorization).toBeUndefined();
    expect(elsewhere.requests).toEqual([]);
  });
});
