import { readNumber } from '@icc/domain';
import type { Content } from '../contents';
import type { Note, Reason } from '../report';

export interface GiftAnswer {
  text: string;
  /** The percentage of the marks that it earns. */
  weight: number;
}

/** Splits at each `=` and `~`. */
export function splitAnswers(written: string, notes: Set<Note>): GiftAnswer[] {
  return written
    .split(/(?=[=~])/)
    .filter((part) => part.trim())
    .map((part) => {
      const [, sign, percent, text = '', feedback] =
        /^([=~]?)\s*(?:%(-?[\d.]+)%)?([^#]*)#?(.*)/s.exec(part) ?? [];
      if (feedback?.trim()) notes.add('feedback');
      return { text: text.trim(), weight: Number(percent ?? (sign === '~' ? 0 : 100)) };
    });
}

/** An answer here is right or wrong, so those that Moodle gives part marks count as wrong. */
export function fullyRight(answers: GiftAnswer[], notes: Set<Note>): GiftAnswer[] {
  if (answers.some(({ weight }) => weight > 0 && weight < 100)) notes.add('partCredit');
  return answers.filter(({ weight }) => weight >= 100);
}

function exactly(written: string) {
  // GIFT's decimal sign is always a point, so 3.141 isn't ambiguous as it is when a student types it.
  const read = readNumber(written.replace('.', '٫'));
  return read.status === 'number' ? read.value : null;
}

/** `1822`, `1822:2` or `1820..1824`. */
export function numericContent(written: string, notes: Set<Note>): Content | Reason {
  const [right, another] = fullyRight(splitAnswers(written, notes), notes);
  if (!right) return 'noRightAnswer';
  if (another) return 'severalNumbers';

  const [first, second = exactly('0'), ...more] = right.text.split(/\.\.|:/).map(exactly);
  if (!first || !second || more.length > 0) return 'notANumber';
  const [value, tolerance] = right.text.includes('..')
    ? [first.add(second).div(2), second.sub(first).div(2)]
    : [first, second];
  return {
    kind: 'numeric',
    question: { unit: {} },
    key: { value: value.valueOf(), tolerance: tolerance.abs().valueOf() },
  };
}
