import { contract, yupSchemaOf } from '@icc/api';
import { DEEP } from './odd-values';

export const routes = Object.values(contract)
  .flatMap((feature) => Object.entries(feature))
  .map(([name, { '~orpc': procedure }]) => ({
    name,
    ...procedure.route,
    schema: procedure.inputSchema && yupSchemaOf(procedure.inputSchema),
  }));

export const routeNamed = (name) => routes.find((route) => route.name === name);

const inAddress = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** Sends what the apps' client would refuse to write. */
export async function send(url, { method, path }, input, token) {
  const isInPath = (name) => path.includes(`{${name}}`);
  const isRecord = input?.constructor === Object;
  const rest = Object.entries(isRecord ? input : {}).filter(
    ([name, value]) => !isInPath(name) && value !== undefined,
  );
  const address = `${url}/api${path.replace(/{(\w+)}/g, (_, name) => inAddress(input?.[name]))}`;
  const headers = { authorization: `Bearer ${token}` };

  const query = () => rest.map(([name, value]) => `${name}=${inAddress(value)}`).join('&');
  const body = JSON.stringify(isRecord ? Object.fromEntries(rest) : input);
  const response = await (method === 'GET'
    ? fetch(`${address}?${query()}`, { headers })
    : fetch(address, {
        method,
        headers: { ...headers, 'content-type': 'application/json' },
        body: body?.replace(`"${DEEP.mark}"`, DEEP.json),
      }));
  return { status: response.status, text: await response.text() };
}
