import { SERVER_HEADER } from '@icc/api';
import { ORPCError } from '@orpc/client';
import fc from 'fast-check';
import { count, deviceUse, runs } from './phone';

const trueFetch = globalThis.fetch;
const drop = () => Promise.reject(new TypeError('Network request failed'));
const page = (status) => new Response('<h1>Please wait</h1>', { status });

/** What can become of a request. `send` passes it to the real server. */
export const FAULTS = {
  delivered: (send) => send(),
  lostRequest: drop,
  lostReply: (send) => send().then(drop),
  duplicate: async (send) => (await Promise.all([send(), send()]))[1],
  gatewayTimeout: (send) => send().then(() => page(504)),
  captivePortal: () => page(200),
  serverError: () =>
    Response.json(new ORPCError('INTERNAL_SERVER_ERROR'), {
      status: 500,
      headers: { [SERVER_HEADER]: '1' },
    }),
  expiredToken: (send, { expiredToken }) => send({ authorization: `Bearer ${expiredToken}` }),
};

const NETWORKS = {
  good: ['delivered'],
  poor: ['delivered', 'delivered', 'delivered', ...Object.keys(FAULTS)],
  none: ['lostRequest'],
  hotel: ['captivePortal'],
};

export function newNetwork(seed, expiredToken) {
  const rolls = fc.sample(fc.nat(), { seed, numRuns: 5_000, unbiased: true });
  return { kind: 'good', expiredToken, rolls, requests: 0 };
}

const fetchFromPhone = deviceUse(({ network }, url, init) => {
  async function send(headers) {
    const response = await trueFetch(url, { ...init, headers: { ...init.headers, ...headers } });
    return new Response(await response.text(), response);
  }

  const fates = NETWORKS[network.kind];
  const fate = fates[network.rolls[network.requests++ % network.rolls.length] % fates.length];
  count(fate);
  return FAULTS[fate](send, network);
});

export const unreliableFetch = (...request) =>
  (runs.getStore() ? fetchFromPhone : trueFetch)(...request);

/** As much of XMLHttpRequest, which Node lacks, as an upload uses. */
export class UploadRequest extends EventTarget {
  upload = new EventTarget();
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  getResponseHeader(name) {
    return this.reply?.headers.get(name) ?? null;
  }
  abort() {
    if (!runs.getStore().isDead) this.dispatchEvent(new Event('loadend'));
  }
  async send(body) {
    const { url, method, headers } = this;
    this.reply = await fetch(url, { method, headers, body }).catch(() => undefined);
    this.status = this.reply?.status;
    this.responseText = await this.reply?.text();
    this.dispatchEvent(new Event('loadend'));
  }
}
