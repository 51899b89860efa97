import { isolate, sentenceDirection } from './bidi';

test.each([
  ['مريم', 'ltr', '\u2068مريم\u2069'],
  ['Year 4 (B)', 'rtl', '\u2068Year 4 (B)\u2069'],
  ['Maryam', 'ltr', 'Maryam'],
  ['85', 'rtl', '85'],
])(
  '%s in a sentence that runs %s is isolated only if it could reorder it',
  (name, sentence, shown) => {
    expect(isolate(name, sentence)).toBe(shown);
  },
);

test('an Urdu sentence that opens with a Latin name still runs right to left', () => {
  expect(sentenceDirection(`${isolate('Year 4', 'rtl')} کھولیں`)).toBe('rtl');
});
