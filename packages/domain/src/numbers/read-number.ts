import Fraction from 'fraction.js';
import { toWesternDigits } from '../arabic/digits';

export type NumberReading =
  { status: 'number'; value: Fraction } | { status: 'empty' | 'ambiguous' | 'invalid' };

/** Room for any key written out in full, and short enough that exact arithmetic stays quick. */
const LONGEST_NUMBER = 400;

const SIGN = /^[-+\u2010-\u2014\u2212] ?/;

/** 1,000 is a thousand in London and one in Paris. */
const AMBIGUOUS = /^[1-9]\d{0,2}[,\u060c]\d{3}$/;

/** Each captures the whole part and the decimals. */
const NOTATIONS = [
  /^(\d*)(?:[.,\u060c\u066b](\d*))?$/, // 1234.5 and 1234,5
  /^([1-9]\d{0,2}(?:[ \u066c]\d{3})+)(?:[.,\u060c\u066b](\d+))?$/, // 1 234,5
  /^([1-9]\d{0,2}(?:[,\u060c]\d{3})+)(?:[.\u066b](\d+))?$/, // 1,234.5
  /^([1-9]\d?(?:[,\u060c]\d\d)+[,\u060c]\d{3})(?:[.\u066b](\d+))?$/, // 1,23,456.5, in lakhs
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:[,\u060c\u066b](\d+))?$/, // 1.234,5
];

/** Reads a typed number exactly, in any of the three digit sets. */
export function readNumber(typed: string): NumberReading {
  const text = toWesternDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { status: 'empty' };
  if (text.length > LONGEST_NUMBER || !/\d/.test(text)) return { status: 'invalid' };

  const unsigned = text.replace(SIGN, '');
  if (AMBIGUOUS.test(unsigned)) return { status: 'ambiguous' };

  const parts = NOTATIONS.find((notation) => notation.test(unsigned))?.exec(unsigned);
  if (!parts) return { status: 'invalid' };

  const [, whole = '', decimals = ''] = parts;
  const digits = BigInt(whole.replace(/\D/g, '') + decimals);
  const size = new Fraction(digits, BigInt(`1${'0'.repeat(decimals.length)}`));
  const isNegative = unsigned !== text && !text.startsWith('+');
  return { status: 'number', value: isNegative ? size.neg() : size };
}
