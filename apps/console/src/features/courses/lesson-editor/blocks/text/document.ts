import type { Paragraph, RichText, Span } from '@icc/domain';
import type { JSONContent } from '@tiptap/react';

const LISTS = [
  { style: 'bullet', type: 'bulletList' },
  { style: 'numbered', type: 'orderedList' },
] as const;

const MARKS = ['bold', 'italic'] as const;

function toNode({ style, spans }: Paragraph): JSONContent {
  const content = spans
    .filter(({ text }) => text !== '')
    .map((span) => ({
      type: 'text',
      text: span.text,
      marks: MARKS.filter((mark) => span[mark]).map((type) => ({ type })),
    }));
  return style === 'heading'
    ? { type: 'heading', attrs: { level: 3 }, content }
    : { type: 'paragraph', content };
}

/** The editor's document, in which neighbouring list paragraphs share one list. */
export function toDocument(rich: RichText): JSONContent {
  const content: JSONContent[] = [];
  for (const paragraph of rich) {
    const type = LISTS.find(({ style }) => style === paragraph.style)?.type;
    const node = toNode(paragraph);
    const item = { type: 'listItem', content: [node] };
    const last = content.at(-1);
    if (!type) content.push(node);
    else if (last?.type === type) last.content?.push(item);
    else content.push({ type, content: [item] });
  }
  return { type: 'doc', content: content.length > 0 ? content : [{ type: 'paragraph' }] };
}

function toSpan({ text = '', marks = [] }: JSONContent): Span {
  const worn = MARKS.filter((mark) => marks.some(({ type }) => type === mark));
  return { text, ...Object.fromEntries(worn.map((mark) => [mark, true])) };
}

/** Lessons have one level of list, so a pasted list within a list is flattened. */
export function fromDocument(
  { type, content = [] }: JSONContent,
  style: Paragraph['style'] = 'body',
): RichText {
  if (type === 'heading') return [{ style: 'heading', spans: content.map(toSpan) }];
  if (type === 'paragraph') return [{ style, spans: content.map(toSpan) }];
  const inner = LISTS.find((list) => list.type === type)?.style ?? style;
  return content.flatMap((child) => fromDocument(child, inner));
}
