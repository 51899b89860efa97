import type { InferType } from 'yup';
import { problemsWhere } from '../content/problems';
import { fallsBetween, TAJWEED_RULES, type TajweedRule } from '../letters';
import { LIMITS } from '../limits';
import { list, oneOf, record, text } from '../validation/fields';
import { defineKind, type Content, type PartMark } from './kind';
import { verdictOf } from './markers/tally';
import { bareWords, positionAfterEdit, wordPosition } from './markers/words';

const question = record({
  text: text(LIMITS.prompt),
  /** The rules to choose from. Publishing adds any that the key uses. */
  rules: list(oneOf(TAJWEED_RULES), TAJWEED_RULES.length),
});

/** One rule for each word. */
const spotted = record({
  spots: list(record({ position: wordPosition, rule: oneOf(TAJWEED_RULES) }), LIMITS.words),
});

type Spotted = InferType<typeof spotted>;
type Spot = Spotted['spots'][number];
type TajweedSpotting = Content<InferType<typeof question>, Spotted>;

export const ruleAt = (given: Spotted | null, position: number): TajweedRule | undefined =>
  given?.spots.find((spot) => spot.position === position)?.rule;

/** A key or an answer with this word's rule set, or taken off by null. */
export function withSpot(given: Spotted | null, position: number, rule: TajweedRule | null) {
  const others = given?.spots.filter((spot) => spot.position !== position) ?? [];
  return { spots: rule ? [...others, { position, rule }] : others };
}

/** Changes the text, and keeps each rule on its word. */
export const retypeTajweed = (content: TajweedSpotting, typed: string): TajweedSpotting => ({
  question: { ...content.question, text: typed },
  key: {
    spots: content.key.spots.flatMap((spot) => {
      const position = positionAfterEdit(content.question.text, typed, spot.position);
      return position === null ? [] : { ...spot, position };
    }),
  },
});

const spotsOn = (words: string[], given: Spotted): Spot[] =>
  words.flatMap((_word, position) => given.spots.find((spot) => spot.position === position) ?? []);

/** The target on the tapped word, or one beside it whose rule falls between the two. */
function targetsOf(tap: Spot, targets: Spot[], words: string[]): Spot[] {
  const own = targets.filter(({ position }) => position === tap.position);
  const shared = targets.filter(({ position, rule }) => {
    const first = Math.min(position, tap.position);
    const isBeside = Math.abs(position - tap.position) === 1;
    return isBeside && fallsBetween(rule, words[first], words[first + 1]);
  });
  return [...own, ...shared];
}

export const tajweedSpotting = defineKind(
  { question, key: spotted, answer: spotted },
  {
    needsPrompt: false,
    blank: () => ({ question: { text: '', rules: [] }, key: { spots: [] } }),

    problems(content) {
      const words = bareWords(content.question.text);
      const noTarget = spotsOn(words, content.key).length === 0;
      return problemsWhere({ noText: words.length === 0, noTarget });
    },

    disguise({ question: shown, key }) {
      const offered = new Set([...shown.rules, ...key.spots.map(({ rule }) => rule)]);
      const rules = TAJWEED_RULES.filter((rule) => offered.has(rule));
      return { question: { ...shown, rules }, key };
    },

    isComplete: (_question, { spots }) => spots.length > 0,

    /** The right word under the wrong name is a target not hit, but no false tap. */
    mark(content, answer) {
      const words = bareWords(content.question.text);
      const targets = spotsOn(words, content.key);
      const taps = spotsOn(words, answer).map((tap) => {
        const near = targetsOf(tap, targets, words);
        return { id: String(tap.position), near, hit: near.find(({ rule }) => rule === tap.rule) };
      });
      const hits = new Set(taps.flatMap(({ hit }) => hit ?? []));
      const missed = targets.filter((spot) => !hits.has(spot) && !ruleAt(answer, spot.position));
      const falseTaps = taps.filter(
        ({ hit, near }) => !hit && near.every((spot) => hits.has(spot)),
      );
      return {
        earned: hits.size,
        outOf: Math.max(targets.length + falseTaps.length, 1),
        parts: [
          ...taps.map(({ id, hit }) => ({ id, verdict: verdictOf(hit !== undefined) })),
          ...missed.map(({ position }): PartMark => ({ id: String(position), verdict: 'missed' })),
        ],
      };
    },

    solution: ({ key }) => key,

    summarise: (shown, answer) =>
      bareWords(shown.text)
        .filter((_word, position) => ruleAt(answer, position))
        .join(' · '),
  },
);
