import { string } from 'yup';
import { toWesternDigits } from './arabic';
import { randomText, type Random } from './random';

/** Without the pairs that children confuse: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export const newClassCode = (random: Random): string => randomText(ALPHABET, 8, random);

export const normaliseClassCode = (typed: string): string =>
  toWesternDigits(typed)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

/** In two halves, which are easier to read aloud and to copy from a board. */
export const formatClassCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export const classCodeSchema = string()
  .required()
  .max(40)
  .test('classCode', (typed = '') => /^[A-Z0-9]{6,10}$/.test(normaliseClassCode(typed)));
