import { randomUUID } from 'node:crypto';
import { newItemId } from '@icc/domain';
import type {
  AudioRef,
  Block,
  ImageRef,
  Localised,
  Paragraph,
  Passage,
  VideoRef,
} from '@icc/domain';

/** A line must not break between French punctuation and its word. */
const FRENCH_SPACE = /(?<=«) | (?=[»:?])/g;

function toParagraph(line: string): Paragraph {
  const plainStyle = line.startsWith('- ') ? 'bullet' : 'body';
  return {
    style: line.startsWith('# ') ? 'heading' : plainStyle,
    spans: line
      .replace(/^[#-] /, '')
      .replace(FRENCH_SPACE, '\u00a0')
      .split('**')
      .map((text, index) => (index % 2 === 1 ? { text, bold: true } : { text }))
      .filter(({ text }) => text !== ''),
  };
}

/** One paragraph to a line, with `# headings`, `- bullets` and `**bold**`. */
export const prose = (versions: Localised): Block => ({
  id: randomUUID(),
  kind: 'text',
  text: Object.fromEntries(
    Object.entries(versions).map(([language, text]) => [
      language,
      text
        .trim()
        .split(/\s*\n\s*/)
        .map(toParagraph),
    ]),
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
