import { DEFAULT_TEXT_RULES, type Content, type KeyOf, type Kind, type QuestionOf } from '../kinds';
import { newItemId, type Random } from '../random';
import type { Cue, Item } from './cue';
import type { Paragraph, RichText } from './rich-text';

// Content from its plainest description, for whatever writes lessons outside the editor.

type ContentOf<K extends Kind> = Content<QuestionOf<K>, KeyOf<K>>;

const toItem = (cue: Cue): Item => ({ id: newItemId(), ...cue });

export function choicesFrom(right: Cue[], wrong: Cue[]): ContentOf<'multipleChoice'> {
  const choices = [...right, ...wrong].map(toItem);
  return {
    question: { choices, several: right.length > 1, keepOrder: false },
    key: { choiceIds: choices.slice(0, right.length).map(({ id }) => id) },
  };
}

/** For sorting, and for matching, in which each target has one item. */
export function linksFrom(groups: [target: Cue, items: Cue[]][]): ContentOf<'sorting'> {
  const made = groups.map(([target, items]) => ({
    target: toItem(target),
    items: items.map(toItem),
  }));
  const links = made.flatMap(({ target, items }) =>
    items.map((item) => ({ itemId: item.id, targetId: target.id })),
  );
  return {
    question: {
      items: made.flatMap(({ items }) => items),
      targets: made.map(({ target }) => target),
    },
    key: { links },
  };
}

/** Every second run of text is a gap. */
export function blanksFrom(runs: string[], random: Random = Math.random): ContentOf<'fillBlanks'> {
  const pieces = runs
    .map((run, index) => ({ id: newItemId(random), run, isGap: index % 2 === 1 }))
    .filter(({ run }) => run !== '');
  return {
    question: { pieces: pieces.map(({ id, run, isGap }) => ({ id, text: isGap ? null : run })) },
    key: {
      rules: DEFAULT_TEXT_RULES,
      fields: pieces.filter(({ isGap }) => isGap).map(({ id, run }) => ({ id, accepted: [run] })),
    },
  };
}

/** A line must not break between French punctuation and its word. */
const FRENCH_SPACE = /(?<=«) | (?=[»:?])/g;

function toParagraph(line: string): Paragraph {
  const plainStyle = line.startsWith('- ') ? 'bullet' : 'body';
  return {
    style: /^#+ /.test(line) ? 'heading' : plainStyle,
    spans: line
      .replace(/^(#+|-) /, '')
      .replace(FRENCH_SPACE, '\u00a0')
      .split('**')
      .map((text, index) => (index % 2 === 1 ? { text, bold: true } : { text }))
      .filter(({ text }) => text !== ''),
  };
}

/** One paragraph to a line, with `# headings`, `- bullets` and `**bold**`. */
export const richTextFrom = (marked: string): RichText =>
  marked
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(toParagraph);
