import { KINDS } from '../../src';
import type { AnswerOf, AudioRef, Content, Exercise, Item, KeyOf, Kind } from '../../src';
import type { Localised, Passage, QuestionOf } from '../../src';

export interface Sample<K extends Kind> {
  exercise: Exercise<K>;
  /** Earns everything, or goes to the teacher. */
  right: AnswerOf<K>;
  /** Earns nothing. Null for the kinds that a teacher marks. */
  wrong: AnswerOf<K> | null;
  /** For the kinds that give part marks. */
  partly?: { answer: AnswerOf<K>; earned: number; outOf: number };
}

export type Samples<Some extends Kind> = { [K in Some]: Sample<K> };

const uuid = (serial: number) => `00000000-0000-7000-8000-${String(serial).padStart(12, '0')}`;

export const exercise = <K extends Kind>(
  kind: K,
  prompt: Localised,
  content: Content<QuestionOf<K>, KeyOf<K>>,
): Exercise<K> => ({
  id: uuid(KINDS.indexOf(kind) + 1),
  kind,
  prompt: { text: prompt },
  points: 2,
  isTest: false,
  question: content.question,
  key: content.key,
});

export const items = (texts: Record<string, string>, language = 'ar'): Item[] =>
  Object.entries(texts).map(([id, text]) => ({ id, text: { [language]: text } }));

export const linked = (targets: Record<string, string>) => ({
  links: Object.entries(targets).map(([itemId, targetId]) => ({ itemId, targetId })),
});

export const SOUND: AudioRef = { mediaId: uuid(101), durationMs: 2_400 };
export const TAKE: AudioRef = { mediaId: uuid(102), durationMs: 12_000 };

/** From the Tanzil Project's Uthmani text (tanzil.net), unchanged. */
export const AL_IKHLAS: Passage = {
  sura: 112,
  suraName: { arabic: 'الإخلاص', latin: 'Al-Ikhlas' },
  ayat: [
    { number: 1, text: 'قُلْ هُوَ ٱللَّهُ أَحَدٌ' },
    { number: 2, text: 'ٱللَّهُ ٱلصَّمَدُ' },
    { number: 3, text: 'لَمْ يَلِدْ وَلَمْ يُولَدْ' },
    { number: 4, text: 'وَلَمْ يَكُن لَّهُۥ كُفُوًا أَحَدٌۢ' },
  ],
};
