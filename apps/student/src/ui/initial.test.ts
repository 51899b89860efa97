import { initialOf } from './initial';

test.each([
  ['école du Livre', 'É'],
  ['النور', 'ن'],
  ['"Iqra" Academy', 'I'],
  ['🌙', ''],
])('the initial of %s is "%s"', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
