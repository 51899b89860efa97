import type { AnyContractProcedure } from '@orpc/contract';
import { contract } from '.';

const addressesOf = (group: Record<string, AnyContractProcedure>) =>
  Object.fromEntries(
    Object.entries(group).map(([name, procedure]) => {
      const { method, path } = procedure['~orpc'].route;
      return [name, [method, path]];
    }),
  );

/** Each route's method and path, which is all that a client needs while it runs. */
export const routeTable = Object.fromEntries(
  Object.entries(contract).map(([name, group]) => [name, addressesOf(group)]),
);
