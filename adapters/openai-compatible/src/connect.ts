import type { ModelFailure, ModelProvider, ModelReply } from '@icc/ports';
import OpenAI, { APIConnectionTimeoutError, APIError } from 'openai';
import { ValidationError } from 'yup';

export interface ModelServer {
  url: string;
  model: string;
  key?: string;
  timeoutMs: number;
}

function failureOf(error: unknown): ModelFailure {
  if (error instanceof APIConnectionTimeoutError) return 'timeout';
  if (error instanceof SyntaxError || ValidationError.isError(error)) return 'malformed';
  const status: unknown = error instanceof APIError && error.status;
  if (status === 408 || status === 504) return 'timeout';
  // A local server answers 503 while it loads its model, or when its queue is full.
  if (status === 429 || status === 503) return 'busy';
  return typeof status === 'number' && status < 500 ? 'rejected' : 'unreachable';
}

export function connect({ url, model, key, timeoutMs }: ModelServer) {
  const { href, host } = new URL(url);
  const provider: ModelProvider = { name: model, host };

  // Whatever is left unsaid here, the package would take from OPENAI_ variables.
  const client = new OpenAI({
    baseURL: href,
    apiKey: key ?? 'none',
    defaultHeaders: key ? {} : { authorization: null },
    organization: null,
    project: null,
    logLevel: 'off',
    timeout: timeoutMs,
    // A teacher is waiting, and can try again.
    maxRetries: 0,
    // Their words go where they were told, and nowhere else.
    fetchOptions: { redirect: 'error' },
  });

  async function call(
    request: (client: OpenAI, signal: AbortSignal) => Promise<ModelReply>,
    cancel?: AbortSignal,
  ): Promise<ModelReply> {
    // The package's own timeout ends when the headers arrive.
    const deadline = AbortSignal.timeout(timeoutMs);
    try {
      return await request(client, cancel ? AbortSignal.any([cancel, deadline]) : deadline);
    } catch (error) {
      cancel?.throwIfAborted();
      return { failure: deadline.aborted ? 'timeout' : failureOf(error) };
    }
  }

  return { provider, call };
}
