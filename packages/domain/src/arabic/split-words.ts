import { BRACKETED_NUMBER, isFromMushaf, ORNATE_AYA_NUMBER } from './aya-numbers';
import { hasArabic } from './direction';

const ONLY_SIGNS = /^[\p{P}\p{M}\p{Cf}۞۩]*$/u;
const OPENING = /^[۞(«“‘[{¿¡\ufd3f]+$/;

/** Stands on its own between spaces, but is no word. */
function isSign(token: string, isArabic: boolean, isMushaf: boolean): boolean {
  const rest = isArabic ? token.replace(BRACKETED_NUMBER, '') : token;
  return ONLY_SIGNS.test(isMushaf ? rest.replace(/\p{Nd}/gu, '') : rest);
}

/** The words as written. A pause sign, aya number or lone punctuation stays with its neighbour. */
export function splitWords(text: string): string[] {
  const isArabic = hasArabic(text);
  const isMushaf = isFromMushaf(text);
  // An ornate aya number may hold spaces. Masked, it is one run of punctuation.
  const masked = text.replace(ORNATE_AYA_NUMBER, (number) => '.'.repeat(number.length));
  const spans: { start: number; end: number }[] = [];
  let openedAt: number | null = null;

  for (const { 0: token, index } of masked.matchAll(/[\S\ufeff]+/g)) {
    const end = index + token.length;
    const last = spans[spans.length - 1];
    if (!isSign(token, isArabic, isMushaf)) {
      spans.push({ start: openedAt ?? index, end });
      openedAt = null;
    } else if (last && openedAt === null && !OPENING.test(token)) last.end = end;
    else openedAt ??= index;
  }

  const last = spans[spans.length - 1];
  if (last && openedAt !== null) last.end = text.trimEnd().length;
  return spans.map(({ start, end }) => text.slice(start, end));
}

/** For drawing only: no line starts with a pause sign or an aya number, or ends with ۞. */
export function bindSigns(text: string): string {
  const bound = text.replace(
    / (?=[\u06d6-\u06dd۩]|[\ufd3e\ufd3f(]\p{Nd})|(?<=[۞\u06dd]) /gu,
    '\u00a0',
  );
  return isFromMushaf(text) ? bound.replace(/ (?=\p{Nd})/gu, '\u00a0') : bound;
}
