import type { AutoMark, PartMark, Verdict } from '../kind';

export const verdictOf = (isRight: boolean): Verdict => (isRight ? 'right' : 'wrong');

const isRight = ({ verdict }: PartMark) => verdict === 'right';

export const allOrNothing = (parts: PartMark[]): AutoMark => ({
  earned: Number(parts.length > 0 && parts.every(isRight)),
  outOf: 1,
  parts,
});

export const partByPart = (parts: PartMark[]): AutoMark => ({
  earned: parts.filter(isRight).length,
  outOf: Math.max(parts.length, 1),
  parts,
});
