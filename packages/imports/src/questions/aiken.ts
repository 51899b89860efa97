import type { Language } from '@icc/domain';
import { choosing } from '../contents';
import type { Line, Reading } from './reading';

export const ANSWER_LINE = /^ANSWER\s*:\s*(.*)/i;
const CHOICE_LINE = /^([A-Z])[.)]\s*(.*)/i;

interface OpenQuestion extends Line {
  choices: { letter: string; text: string }[];
}

function finish(
  { text, choices }: OpenQuestion,
  answer: string,
  language: Language,
): Reading['result'] {
  const letters = answer
    .toUpperCase()
    .split(/[\s,.)]+/)
    .filter(Boolean);
  const options = choices.map((choice) => ({
    ...choice,
    isRight: letters.includes(choice.letter),
  }));
  if (choices.length < 2) return 'tooFewChoices';
  if (options.filter(({ isRight }) => isRight).length !== letters.length) return 'noRightAnswer';
  return { prompt: text, content: choosing(options, language) };
}

export function readAiken(lines: Line[], language: Language): Reading[] {
  const readings: Reading[] = [];
  let open: OpenQuestion | undefined;

  /** As in Moodle, a missing answer is reported at the line that stands in its place. */
  function abandon(line: number) {
    if (open)
      readings.push(
        open.choices.length > 0
          ? { ...open, line, result: 'noAnswerLine' }
          : { ...open, result: 'notAQuestion' },
      );
  }

  lines.forEach(({ line, text }, index) => {
    if (!text) return;
    const [, answer] = ANSWER_LINE.exec(text) ?? [];
    const [, letter, choice = ''] = CHOICE_LINE.exec(text) ?? [];

    if (!open && (letter || answer !== undefined)) {
      readings.push({ line, text, result: 'noQuestion' });
    } else if (open && answer !== undefined) {
      const result = finish(open, answer, language);
      readings.push({ ...open, ...(typeof result === 'string' && { line }), result });
      open = undefined;
    } else if (open && letter) {
      open.choices.push({ letter: letter.toUpperCase(), text: choice });
    } else if (open?.choices.length === 0 && lines[index - 1]?.text) {
      open.text += `\n${text}`;
    } else {
      abandon(line);
      open = { line, text, choices: [] };
    }
  });
  abandon(lines.length);
  return readings;
}
