import { boolean, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { list, oneOf, record, text } from '../validation/fields';
import { isFilled, pickVersion, type Localised, type Reader } from './localised';

const span = record({ text: text(LIMITS.blockText), bold: boolean(), italic: boolean() });

const paragraph = record({
  style: oneOf(['body', 'heading', 'bullet', 'numbered']),
  spans: list(span, LIMITS.spansPerParagraph),
});

/** Formatted text is data, never markup, so nothing that a teacher types can become code. */
export const richTextSchema = list(paragraph, LIMITS.paragraphs);

export type Span = InferType<typeof span>;
export type Paragraph = InferType<typeof paragraph>;
export type RichText = Paragraph[];

export const toRichText = (plain: string): RichText =>
  plain.split('\n').map((line) => ({ style: 'body', spans: [{ text: line }] }));

export const toPlainText = (rich: RichText): string =>
  rich.map(({ spans }) => spans.map((part) => part.text).join('')).join('\n');

export const hasRichText = (rich: RichText = []): boolean => isFilled(toPlainText(rich));

export const localiseRichText = (versions: Localised<RichText>, reader: Reader): RichText =>
  pickVersion(versions, reader, hasRichText) ?? [];
