import { kinds, markAnswer } from '../src';

export const READER = { language: 'en', courseLanguage: 'en' };

/** The mark as it is written on paper, such as `2/3`. */
export function fractionOf(kind, content, answer) {
  const { earned, outOf } = markAnswer({ ...content, kind }, answer);
  return `${earned}/${outOf}`;
}

export function verdictsOf(kind, content, answer) {
  const { parts } = markAnswer({ ...content, kind }, answer);
  return Object.fromEntries(parts.map(({ id, verdict }) => [id, verdict]));
}

export const problemsOf = (kind, content) => kinds[kind].problems(content);
