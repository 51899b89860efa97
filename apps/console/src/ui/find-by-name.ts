import type { Language } from '@icc/domain';

export interface Named {
  displayName: string;
}

/** Ignores case, accents and vowel signs, and where Arabic and Urdu keyboards differ. */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\u0640]/gu, '')
    .replace(/[ىیے]/g, 'ي')
    .replace(/[ةۃہ]/g, 'ه')
    .replace(/ک/g, 'ك')
    .toLowerCase();

/** Those whose name holds every typed word, in alphabetical order. Students are never ranked. */
export function findByName<T extends Named>(people: T[], typed: string, language: Language): T[] {
  const words = typed.split(/\s+/).map(plain);
  const collator = new Intl.Collator(language, { numeric: true });
  return people
    .filter(({ displayName }) => words.every((word) => plain(displayName).includes(word)))
    .sort((a, b) => collator.compare(a.displayName, b.displayName));
}
