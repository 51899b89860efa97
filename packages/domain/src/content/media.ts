import type { InferType } from 'yup';
import { integer, record, uuid } from '../validation/fields';
import { recordsIn } from './records-in';

// Sizes and lengths travel with the content, so that a screen is laid out before its files arrive.
const size = { width: integer(1, 20_000), height: integer(1, 20_000) };
const durationMs = integer(0, 24 * 60 * 60 * 1000);

export const imageSchema = record({ mediaId: uuid(), ...size });
export const audioSchema = record({ mediaId: uuid(), durationMs });
export const videoSchema = record({ mediaId: uuid(), ...size, durationMs });

export type ImageRef = InferType<typeof imageSchema>;
export type AudioRef = InferType<typeof audioSchema>;
export type VideoRef = InferType<typeof videoSchema>;

export function mediaIdsIn(content: unknown): string[] {
  const ids = recordsIn(content).map(({ mediaId }) => mediaId);
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
