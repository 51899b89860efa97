import { withoutAccents } from './same-letters';
import { withoutHarakat } from './signs';
import { readingsOf } from './spelling/readings';

export type Misspelling = 'hamza' | 'taMarbuta' | 'accent' | 'spelling';

/** What is left of two words once the letters that they share at both ends are taken away. */
function differingParts(a: string, b: string): [string, string] {
  const shorter = Math.min(a.length, b.length);
  let start = 0;
  while (start < shorter && a[start] === b[start]) start += 1;
  let end = 0;
  while (end < shorter - start && a[a.length - 1 - end] === b[b.length - 1 - end]) end += 1;
  return [a.slice(start, a.length - end), b.slice(start, b.length - end)];
}

function differInHamza(a: string, b: string): boolean {
  const onAlef = (word: string) => word.replace(/[أإآ]/g, 'ا');
  const difference = differingParts(a, b).join('');
  if (!/[ءأإآؤئ]/.test(difference)) return false;
  return onAlef(a) === onAlef(b) || /^[ءأإآؤئاوي]{1,3}$/.test(difference);
}

function differInTaMarbuta(a: string, b: string): boolean {
  return /^(?:ة[هت]|[هت]ة)$/.test(differingParts(a, b).join(''));
}

function differInAccent(a: string, b: string): boolean {
  return a !== b && withoutAccents(a) === withoutAccents(b);
}

/** At most two neighbouring letters differ, and at least half of the word is right. */
function areClose(a: string, b: string): boolean {
  const wrong = Math.max(...differingParts(a, b).map((part) => part.length));
  return wrong <= 2 && wrong * 2 <= Math.max(a.length, b.length);
}

const TESTS: [Misspelling, (wanted: string, typed: string) => boolean][] = [
  ['hamza', differInHamza],
  ['taMarbuta', differInTaMarbuta],
  ['accent', differInAccent],
  ['spelling', areClose],
];

/** A word's spellings without harakat, and with one ya for all three. */
export function bareSpellings(word: string): string[] {
  return readingsOf(word).map((reading) => withoutHarakat(reading).replace(/[ى\u06cc]/g, 'ي'));
}

/** How a typed word misspells the wanted one, or null when it is another word altogether. */
export function misspelling(wanted: string, typed: string): Misspelling | null {
  const wants = bareSpellings(wanted);
  const gots = bareSpellings(typed);
  const found = TESTS.find(([, test]) => wants.some((want) => gots.some((got) => test(want, got))));
  return found?.[0] ?? null;
}
