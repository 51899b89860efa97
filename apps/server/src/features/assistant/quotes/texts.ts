import {
  acceptedIn,
  gapsIn,
  isRecord,
  LANGUAGES,
  memoryRecallFrom,
  reorderingFrom,
  vowellingFrom,
} from '@icc/domain';
import type { Exercise, Language, Paragraph } from '@icc/domain';

type Rewrite = (text: string) => string;

/** The fields that hold what people read. A passage is left alone: publishing verifies it. */
const WORDED = new Set([...LANGUAGES, 'text', 'title', 'body', 'modelAnswer', 'accepted']);

// Content here has passed its schema, so one field tells what a record is.
const isExercise = (value: object): value is Exercise => 'question' in value;
const isParagraph = (value: object): value is Paragraph => 'spans' in value;

/** For the kinds whose question is cut from one text: that text, and how to cut another. */
function sourceOf(exercise: Exercise): [string, (text: string) => object] | undefined {
  const { kind, question, key } = exercise;
  switch (kind) {
    case 'fillBlanks': {
      const whole = question.pieces.map(({ id, text }) => text ?? acceptedIn(key, id)[0]).join('');
      const cut = (text: string) => {
        const gapped = gapsIn(text, Math.random);
        return { ...gapped, key: { ...gapped.key, rules: key.rules } };
      };
      return [whole, cut];
    }
    case 'reordering':
      return key.sentence ? [key.sentence, reorderingFrom] : undefined;
    case 'vowelling':
      return [key.text, (text) => vowellingFrom(text, question.scope)];
    case 'memoryRecall':
      return [key.text, (text) => memoryRecallFrom({ ...key, text })];
    // Words may have moved, so the teacher must mark them again.
    case 'findWord':
      return [question.text, (text) => ({ question: { text }, key: { positions: [] } })];
    case 'tajweedSpotting':
      return [question.text, (text) => ({ question: { ...question, text }, key: { spots: [] } })];
    default:
      return undefined;
  }
}

/** A quotation may run across bold and plain spans. A paragraph that changes loses its emphasis. */
function rewriteParagraph(paragraph: Paragraph, rewrite: Rewrite): Paragraph {
  const whole = paragraph.spans.map(({ text }) => text).join('');
  const text = rewrite(whole);
  return text === whole ? paragraph : { ...paragraph, spans: [{ text }] };
}

function walk(value: unknown, field: string, rewrite: Rewrite, only?: Language): unknown {
  if (typeof value === 'string') return WORDED.has(field) ? rewrite(value) : value;
  if (Array.isArray(value)) return value.map((item) => walk(item, field, rewrite, only));
  if (!isRecord(value) || field === 'passage') return value;
  if (only && value[only]) return walk(value[only], only, rewrite);
  if (isParagraph(value)) return rewriteParagraph(value, rewrite);

  const [source, cut] = (isExercise(value) && sourceOf(value)) || [];
  if (source !== undefined && cut) {
    const prompt = walk(value.prompt, 'prompt', rewrite, only);
    const text = rewrite(source);
    return { ...value, prompt, ...(text !== source && { ...cut(text), isQuran: true }) };
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, walk(inner, name, rewrite, only)]),
  );
}

export function rewriteTexts<Content>(content: Content, rewrite: Rewrite): Content;
export function rewriteTexts(content: unknown, rewrite: Rewrite): unknown {
  return walk(content, '', rewrite);
}

/** Every text in some content. Given a language, its version stands for the others. */
export function textsIn(content: unknown, only?: Language): string[] {
  const texts = new Set<string>();
  const collect = (text: string) => {
    if (text) texts.add(text);
    return text;
  };
  walk(content, '', collect, only);
  return [...texts];
}
