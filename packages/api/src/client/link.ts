import { createORPCClient } from '@orpc/client';
import { oc, type ContractRouterClient, type HTTPMethod, type HTTPPath } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import type { contract } from '../contract';
import { API_PATH } from '../protocol';
import type { Outgoing } from './exchange';
import { ROUTES } from './routes';

export type Api = ContractRouterClient<typeof contract>;

type Group = Record<string, readonly [HTTPMethod, HTTPPath]>;

const proceduresOf = (group: Group) =>
  Object.fromEntries(
    Object.entries(group).map(([name, [method, path]]) => [name, oc.route({ method, path })]),
  );

/** The contract without its schemas, which would bring every exercise kind into a first load. */
const addresses = Object.fromEntries(
  Object.entries<Group>(ROUTES).map(([name, group]) => [name, proceduresOf(group)]),
);

export const createApi = (serverUrl: string, send: (request: Outgoing) => Promise<Response>): Api =>
  createORPCClient(
    new OpenAPILink(addresses, {
      url: serverUrl + API_PATH,
      fetch: async (request, _init, { signal }) =>
        send({ url: request.url, method: request.method, body: await request.text(), signal }),
    }),
  );
