import fc from 'fast-check';
import { wholeWordSpans } from './whole-words';

test('no span ends inside an Arabic word, and the text is unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom('ك', 'ت', '\u064e', 'a', ' ') });
  const joined = (spans) => spans.map((span) => span.text);
  fc.assert(
    fc.property(fc.array(fc.record({ text, bold: fc.boolean() })), (spans) => {
      const whole = joined(wholeWordSpans(spans));
      expect(whole.join('')).toBe(joined(spans).join(''));
      expect(whole.join('|')).not.toMatch(/[\u0600-\u06ff]\|[\u0600-\u06ff]/);
    }),
  );
});

test('part of a Latin word can still be bold', () => {
  const spans = [{ text: 'book' }, { text: 's', bold: true }];
  expect(wholeWordSpans(spans)).toEqual(spans);
});
