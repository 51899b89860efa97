import { isRecord } from '../validation/is-record';

/** Every record inside a piece of content, so that no caller needs to know each kind's shape. */
export function recordsIn(content: unknown): Record<string, unknown>[] {
  if (Array.isArray(content)) return content.flatMap(recordsIn);
  return isRecord(content) ? [content, ...Object.values(content).flatMap(recordsIn)] : [];
}
