import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { contract } from '../contract';
import { API_PATH } from '../protocol';
import type { Outgoing } from './exchange';

export type Api = ContractRouterClient<typeof contract>;

export const createApi = (serverUrl: string, send: (request: Outgoing) => Promise<Response>): Api =>
  createORPCClient(
    new OpenAPILink(contract, {
      url: serverUrl + API_PATH,
      fetch: async (request, _init, { signal }) =>
        send({ url: request.url, method: request.method, body: await request.text(), signal }),
    }),
  );
