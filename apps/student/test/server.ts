import { API_PATH, contract, refusal, SERVER_HEADER } from '@icc/api';

const routes = Object.values(contract)
  .flatMap((feature) => Object.entries(feature))
  .map(([name, procedure]) => {
    const { method, path } = procedure['~orpc'].route;
    const pattern = new RegExp(`^${API_PATH}${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    return { name, method, pattern };
  });

/**
 * Answers the app's requests from a test's handlers, by the contract's route names. Everything
 * above `fetch` is the app's own code. The browser tests meet the real server.
 */
export function scriptServer(handlers = {}) {
  const server = { handlers, isReachable: true, calls: [], aheadMs: 0 };

  globalThis.fetch = async (url, { method, body }) => {
    if (!server.isReachable) throw new TypeError('Network request failed');
    const { pathname } = new URL(url);
    const route = routes.find((each) => each.method === method && each.pattern.test(pathname));
    const input = { ...route.pattern.exec(pathname).groups, ...JSON.parse(body ?? '{}') };
    server.calls.push({ name: route.name, input });

    const date = new Date(Date.now() + server.aheadMs).toUTCString();
    const reply = (value, status) =>
      new Response(JSON.stringify(value), { status, headers: { [SERVER_HEADER]: '1', date } });
    try {
      return reply(await server.handlers[route.name](input), 200);
    } catch (error) {
      return reply(error, error.status ?? 500);
    }
  };

  return server;
}

export const refuse = (code, data?) => () => Promise.reject(refusal(code, data));
