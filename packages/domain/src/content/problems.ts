/** What stops a lesson or homework from being published. The console puts each into plain words. */
export type ProblemCode =
  | 'noTitle'
  | 'emptyLesson'
  | 'noHomeworkTitle'
  | 'emptyHomework'
  | 'noDueTime'
  | 'inTest'
  | 'inHomework'
  | 'noText'
  | 'noImage'
  | 'noAudio'
  | 'noVideo'
  | 'noPassage'
  | 'emptyCell'
  | 'noPrompt'
  | 'tooFewChoices'
  | 'emptyChoice'
  | 'sameChoices'
  | 'noRightAnswer'
  | 'severalRightAnswers'
  | 'noGaps'
  | 'emptyAnswer'
  | 'tooFewItems'
  | 'tooFewGroups'
  | 'emptyItem'
  | 'unplacedItem'
  | 'noLetter'
  | 'noCue'
  | 'noTarget'
  | 'noHarakat'
  | 'notArabic'
  | 'notOneWord'
  | 'tooFewWords'
  | 'tooLong';

/** The codes whose condition holds. */
export function problemsWhere(conditions: Partial<Record<ProblemCode, boolean>>): ProblemCode[];
export function problemsWhere(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter((code) => conditions[code]);
}
