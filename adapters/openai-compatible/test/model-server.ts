import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const completion = (message, ending = 'stop') => ({
  id: 'chatcmpl-1',
  object: 'chat.completion',
  choices: [
    { index: 0, finish_reason: ending, message: { role: 'assistant', refusal: null, ...message } },
  ],
});

async function bodyOf(request) {
  const type = request.headers['content-type'];
  const body = new Response(await buffer(request), { headers: { 'content-type': type } });
  return type === 'application/json' ? body.json() : Object.fromEntries(await body.formData());
}

/**
 * A local server for OpenAI's protocol. `answer` returns the JSON to send, or nothing if it deals
 * with the response itself.
 */
export async function startModelServer(answer) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await bodyOf(incoming) };
    requests.push(request);
    response.setHeader('content-type', 'application/json');
    const json = await answer(request, response);
    if (json) response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => void server.close().closeAllConnections(),
  };
}
