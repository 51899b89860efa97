import { firstMismatch } from './align-words';
import { readSigns, readWords } from './read-words';
import type { TextRules } from './text-rules';

/** Whether a typed answer is the key, in any of its accepted spellings. */
export function matchesText(key: string, answer: string, rules: TextRules): boolean {
  if (key === answer && /[a-zء-غف-ي]/i.test(key)) return true;

  const wanted = readWords(key);
  if (wanted.length === 0) return readSigns(answer) !== '' && readSigns(answer) === readSigns(key);

  const typed = readWords(answer);
  return typed.length > 0 && firstMismatch(wanted, typed, rules) === null;
}
