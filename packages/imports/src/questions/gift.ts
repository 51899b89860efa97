import type { Language } from '@icc/domain';
import { choosing, filling, pairing, type Content } from '../contents';
import type { Note, Reason } from '../report';
import { fullyRight, numericContent, splitAnswers, type GiftAnswer } from './gift-answers';
import { formatOf, hideEscapes, plainText } from './gift-text';
import type { Line, Reading } from './reading';

// Read here because gift-pegjs stops on files that Moodle reads.

interface Context {
  notes: Set<Note>;
  language: Language;
  plain: (written: string) => string;
}

function choiceContent(answers: GiftAnswer[], { notes, language, plain }: Context): Content {
  const whole = fullyRight(answers, notes);
  // With no wholly right choice, the student must tick all that earn a share.
  const right = whole.length > 0 ? whole : answers.filter(({ weight }) => weight > 0);
  if (whole.length > 1) notes.add('partCredit');
  return choosing(
    answers.map((answer) => ({ text: plain(answer.text), isRight: right.includes(answer) })),
    language,
  );
}

/** What the braces hold. For a short answer, it gives just the accepted texts. */
function contentOf(braced: string, context: Context): Content | string[] | Reason {
  const { notes, language, plain } = context;
  const [written = '', generalFeedback] = braced.split('####').map((part) => part.trim());
  if (generalFeedback) notes.add('feedback');
  if (!written) return { kind: 'writtenAnswer', question: {}, key: { modelAnswer: '' } };
  if (written.startsWith('#')) return numericContent(written.slice(1), notes);

  const answers = splitAnswers(written, notes);
  if (/^(T|TRUE|F|FALSE)\s*(#|$)/i.test(written)) {
    return { kind: 'trueFalse', question: {}, key: { value: /^t/i.test(written) } };
  }
  if (written.includes('~')) return choiceContent(answers, context);
  if (answers.some(({ text }) => text.includes('->'))) {
    const halves = answers.map(({ text }) => text.split(/->(.*)/s));
    return pairing(
      halves.map(([item = '', target = '']) => [plain(item), plain(target)]),
      language,
    );
  }

  const accepted = fullyRight(answers, notes).map(({ text }) => plain(text));
  if (accepted.length === 0) return 'noRightAnswer';
  return accepted.some((text) => text.includes('*')) ? 'wildcard' : accepted;
}

function readQuestion(written: string, notes: Set<Note>, language: Language): Reading['result'] {
  if (written.startsWith('$CATEGORY:')) return 'category';
  const [, name, text = ''] = /^(?:::(.*?)::)?(.*)/s.exec(hideEscapes(written)) ?? [];
  if (!/[{}]/.test(text)) return 'notAQuestion';
  const [, opening = '', braced, closing = ''] = /^([^{}]*)\{([^{}]*)\}([^{}]*)$/.exec(text) ?? [];
  if (braced === undefined) return 'braces';

  const plain = (part: string) => plainText(part, notes, formatOf(opening));
  const content = contentOf(braced, { notes, language, plain });
  if (typeof content === 'string') return content;
  if (name) notes.add('name');

  // Spaces beside a gap are kept as written, since an Arabic prefix has none after it.
  const before = plain(opening) + (/\s$/.test(opening) ? ' ' : '');
  const after = plain(closing) && (/^\s/.test(closing) ? ' ' : '') + plain(closing);
  if (!Array.isArray(content))
    return { prompt: (after ? `${before}_____${after}` : before).trim(), content };
  if (after) return { prompt: '', content: filling(content, before.trimStart(), after) };
  return before.trim() ? { prompt: before.trim(), content: filling(content) } : 'unfinished';
}

/** Empty lines part the questions, and a category stands alone. */
function paragraphsOf(lines: Line[]): Line[] {
  const paragraphs: Line[] = [];
  let open: Line | undefined;
  for (const { line, text } of lines.filter((each) => !each.text.startsWith('//'))) {
    if (text && open) open.text += `\n${text}`;
    else if (text) paragraphs.push((open = { line, text }));
    if (!text || text.startsWith('$CATEGORY:')) open = undefined;
  }
  return paragraphs;
}

export const readGift = (lines: Line[], language: Language): Reading[] =>
  paragraphsOf(lines).map((paragraph) => {
    const notes = new Set<Note>();
    const result = readQuestion(paragraph.text, notes, language);
    return { ...paragraph, result, notes: [...notes] };
  });
