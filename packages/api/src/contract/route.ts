import { oc, type HTTPMethod, type HTTPPath } from '@orpc/contract';
import { output } from './standard-schema';

export const route = (method: HTTPMethod, path: HTTPPath, summary: string) =>
  oc.route({ method, path, summary });

/** The reply of a write that has nothing to tell. */
export const done = output({});
