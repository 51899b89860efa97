import { ORPCError } from '@orpc/client';
import { isRecord, type Problem, type Violation } from '@icc/domain';
import type { AssistantFailure } from '../assistant';
import { isRefusalCode, REFUSALS, type RefusalCode } from '../refusals';

export type RefusalData = Partial<
  Violation & {
    retryAfterSeconds: number;
    isDeleted: boolean;
    problems: Problem[];
    reason: AssistantFailure;
  }
>;

export interface Refusal {
  code: RefusalCode;
  data: RefusalData;
}

export const refusal = (code: RefusalCode, data?: RefusalData) =>
  new ORPCError(code, { ...REFUSALS[code], data });

/**
 * Our server's definite "no". Null for a timeout, a 5xx or a captive portal's page, after which
 * nothing is known and the request is worth repeating.
 */
export function refusalOf(error: unknown): Refusal | null {
  if (!(error instanceof ORPCError) || !isRefusalCode(error.code)) return null;
  return { code: error.code, data: isRecord(error.data) ? error.data : {} };
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): boolean =>
  codes.some((code) => code === refusalOf(error)?.code);

export class UnreachableError extends Error {
  constructor(options?: ErrorOptions) {
    super('The server could not be reached.', options);
  }
}

/** What an outbox should make of an error. Some refusals say nothing against the write itself. */
export function failureOf(error: unknown) {
  if (isRefusal(error, 'SESSION_ENDED')) return 'signedOut';
  const isDefinite = refusalOf(error) && !isRefusal(error, 'UNAUTHORIZED', 'TOO_MANY_TRIES');
  return isDefinite ? 'refused' : 'unanswered';
}
