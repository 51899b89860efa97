import { SERVER_HEADER } from '../protocol';
import { UnreachableError } from './failures';

/** Android's HTTP client would otherwise wait for ever. */
const TIMEOUT_MS = 30_000;

export interface Outgoing {
  url: string;
  method: string;
  body: string;
  signal: AbortSignal | undefined;
}

/** One request, read to its end. Whatever isn't our own server's reply counts as no reply. */
export async function exchange(
  { url, method, body, signal }: Outgoing,
  accessToken?: string,
): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);

  try {
    if (signal?.aborted) abort();
    const response = await fetch(url, {
      method,
      body: body || undefined,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      credentials: 'include',
      signal: controller.signal,
    });
    if (!response.headers.has(SERVER_HEADER)) throw new Error('Something else answered.');
    // Only the console asks for streams, which last until they end or are cancelled.
    if (response.headers.get('content-type')?.startsWith('text/event-stream')) {
      return new Response(response.body?.pipeThrough(new TransformStream(), { signal }), response);
    }
    return new Response(await response.text(), {
      status: response.status,
      headers: { 'content-type': 'application/json', date: response.headers.get('date') ?? '' },
    });
  } catch (cause) {
    throw new UnreachableError({ cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
