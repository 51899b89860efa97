import type { Block, Exercise, LessonDraft, Localised, TestSettings } from '@icc/domain';

interface LessonPlan extends Partial<TestSettings> {
  title: Localised;
  blocks: Block[];
  practice?: Exercise[];
  test?: Exercise[];
}

export function lesson(plan: LessonPlan): LessonDraft {
  const { title, blocks, practice = [], test = [], tries = 2, minutes = null } = plan;
  return {
    title,
    blocks,
    exercises: [...practice, ...test.map((question) => ({ ...question, isTest: true }))],
    test: { tries, minutes },
  };
}
