import { hasArabic, type Span } from '@icc/domain';

/**
 * Styling part of an Arabic word breaks its joining on Android, so a word that runs over into the
 * next span stays in the one where it began.
 */
export function wholeWordSpans(spans: readonly Span[]): Span[] {
  const whole: Span[] = [];
  for (const span of spans) {
    const previous = whole.at(-1);
    const [tail = ''] = /^[\p{L}\p{M}]*/u.exec(span.text) ?? [];
    const runsOver = previous && hasArabic(tail.slice(0, 1)) && hasArabic(previous.text.slice(-1));
    if (runsOver) previous.text += tail;

    const text = runsOver ? span.text.slice(tail.length) : span.text;
    if (text) whole.push({ ...span, text });
  }
  return whole;
}
