import { matchesText, readsTheSame } from '../arabic';
import { DEFAULT_TEXT_RULES, type Content, type KeyOf, type Kind, type QuestionOf } from '../kinds';
import { bareWords } from '../kinds/markers/words';
import type { Language } from '../languages';
import { newItemId, type Random } from '../random';
import { newItem, type Cue, type Item } from './cue';
import type { Localised } from './localised';
import type { Paragraph, RichText } from './rich-text';

// Content from its plainest description, for whatever writes lessons outside the editor.

type ContentOf<K extends Kind> = Content<QuestionOf<K>, KeyOf<K>>;

export const cueIn = (language: Language, text: string): Cue => ({
  text: text ? { [language]: text } : {},
});

const toItem = (cue: Cue): Item => ({ id: newItemId(), ...cue });

export function choicesFrom(options: [Cue, isRight: boolean][]): ContentOf<'multipleChoice'> {
  const made = options.map(([cue, isRight]) => ({ choice: toItem(cue), isRight }));
  const choices = made.map(({ choice }) => choice);
  const choiceIds = made.flatMap(({ choice, isRight }) => (isRight ? choice.id : []));
  return {
    question: { choices, several: choiceIds.length > 1, keepOrder: false },
    key: { choiceIds },
  };
}

/** For sorting, and for matching, in which a target has one item or, as a decoy, none. */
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

/** A text that is shown, or the answers that a gap accepts. */
export type TextOrGap = string | string[];

/** Every second run is a gap. */
export const alternating = (runs: string[]): TextOrGap[] =>
  runs.map((run, index) => (run && index % 2 === 1 ? [run] : run));

function gapped(parts: TextOrGap[], random?: Random) {
  const made = parts.map((part) => ({ id: newItemId(random), part }));
  return {
    shown: made.map(({ id, part }) => ({ id, text: Array.isArray(part) ? null : part })),
    fields: made.flatMap(({ id, part }) => (Array.isArray(part) ? { id, accepted: part } : [])),
  };
}

export function blanksFrom(parts: TextOrGap[], random?: Random): ContentOf<'fillBlanks'> {
  const { shown, fields } = gapped(parts.filter(Boolean), random);
  return { question: { pieces: shown }, key: { rules: DEFAULT_TEXT_RULES, fields } };
}

export function tableFrom(headers: Localised[], rows: TextOrGap[][]): ContentOf<'tableCompletion'> {
  const made = rows.map((cells) => gapped(cells));
  return {
    question: {
      headers: headers.map(newItem),
      rows: made.map(({ shown }) => ({ id: newItemId(), cells: shown })),
    },
    key: { rules: DEFAULT_TEXT_RULES, fields: made.flatMap(({ fields }) => fields) },
  };
}

/** Where a text has a word, in any spelling. Its vowels count only where they tell words apart. */
export function positionsOfWord(text: string, word: string): number[] {
  const where = (isIt: (written: string) => boolean) =>
    bareWords(text).flatMap((written, position) => (isIt(written) ? position : []));
  const exact = where((written) => readsTheSame(written, word));
  return exact.length > 0
    ? exact
    : where((written) => matchesText(written, word, DEFAULT_TEXT_RULES));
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
