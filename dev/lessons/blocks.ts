import { randomUUID } from 'node:crypto';
import { newItemId, richTextFrom } from '@icc/domain';
import type { AudioRef, Block, ImageRef, Localised, Passage, VideoRef } from '@icc/domain';

export const prose = (versions: Localised): Block => ({
  id: randomUUID(),
  kind: 'text',
  text: Object.fromEntries(
    Object.entries(versions).map(([language, text]) => [language, richTextFrom(text)]),
  ),
});

export const arabic = (text: string, caption: Localised): Block => ({
  id: randomUUID(),
  kind: 'arabicText',
  text,
  caption,
});

export const quran = (passage: Passage, caption: Localised = {}): Block => ({
  id: randomUUID(),
  kind: 'quran',
  passage,
  caption,
});

export const figure = (image: ImageRef, caption: Localised): Block => ({
  id: randomUUID(),
  kind: 'image',
  image,
  caption,
});

export const listen = (audio: AudioRef, caption: Localised): Block => ({
  id: randomUUID(),
  kind: 'audio',
  audio,
  caption,
});

export const watch = (video: VideoRef, caption: Localised): Block => ({
  id: randomUUID(),
  kind: 'video',
  video,
  caption,
});

export const soundGrid = (
  columns: number,
  cells: { text: string; audio: AudioRef }[],
  caption: Localised,
): Block => ({
  id: randomUUID(),
  kind: 'soundGrid',
  columns,
  cells: cells.map((cell) => ({ id: newItemId(), ...cell })),
  caption,
});
