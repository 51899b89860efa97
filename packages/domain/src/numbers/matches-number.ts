import Fraction from 'fraction.js';
import { readNumber } from './read-number';

/** The decimal that the teacher typed. Given a float, fraction.js would only approximate it. */
function asTyped(value: number): Fraction {
  const [digits = '0', exponent = '0'] = String(value).split('e');
  return new Fraction(digits).mul(new Fraction(10).pow(Number(exponent)));
}

/** Whether |answer − key| ≤ tolerance, with no rounding at the boundary. */
export function matchesNumber(key: number, tolerance: number, answer: string): boolean {
  const reading = readNumber(answer);
  if (reading.status !== 'number') return false;
  if (!Number.isFinite(key) || !Number.isFinite(tolerance)) return false;
  return reading.value.sub(asTyped(key)).abs().lte(asTyped(tolerance));
}
