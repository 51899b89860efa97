import { URDU_YA, withoutHarakat } from './signs';
import type { TextRules } from './text-rules';

export function withoutAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

function isEitherYa(urdu: string, arabic: string): boolean {
  return urdu === URDU_YA && (arabic === 'ي' || arabic === 'ى');
}

function isCasualFor(casual: string, proper: string, isLast: boolean): boolean {
  if (casual === 'ا') return 'أإآ'.includes(proper);
  if (casual === 'ه') return isLast && proper === 'ة';
  return casual === withoutAccents(proper);
}

/** A teacher who vowelled a word also chose its letters, though South Asia writes أَ as اَ. */
function mayBeCasual(key: string, letter: string): boolean {
  return key === withoutHarakat(key) || (letter === 'ا' && /ا[\u064e-\u0650]/.test(key));
}

/** Compares the letters of two readings of a word. */
export function sameLetters(key: string, answer: string, spelling: TextRules['spelling']): boolean {
  const wanted = withoutHarakat(key);
  const typed = withoutHarakat(answer);
  if (wanted.length !== typed.length) return false;

  for (let place = 0; place < wanted.length; place += 1) {
    const want = wanted.charAt(place);
    const got = typed.charAt(place);
    if (want === got || isEitherYa(want, got) || isEitherYa(got, want)) continue;
    if (spelling === 'exact') return false;

    const isLast = place === wanted.length - 1;
    if (isCasualFor(got, want, isLast)) continue;
    if (!isCasualFor(want, got, isLast) || !mayBeCasual(key, want)) return false;
  }
  return true;
}
