import type { HomeworkDraft, Language, LessonDraft } from '@icc/domain';
import type { Scheme } from '@icc/theme';
import type { InstituteLook, LessonProgress, MarkedItem, Message } from './contract';

// The console draws no exercise itself: it frames the student app and posts it what to show.

export const PREVIEW_PATH = '/preview';

export type PreviewScene =
  /** `focusId` names the block to scroll to, or the exercise to play. */
  | { type: 'lesson'; draft: LessonDraft; focusId: string | null }
  | { type: 'homework'; draft: HomeworkDraft; focusId: string | null; timeZone: string }
  | { type: 'session'; title: string; startsAt: string | null; timeZone: string }
  | ({ type: 'announcement'; className: string } & Pick<Message, 'teacherName' | 'body' | 'voice'>)
  /** The Course screen, for the theme editor. */
  | { type: 'course'; title: string; className: string; lessons: LessonProgress[] }
  /** A student's marked answers, as their teacher sees them. */
  | { type: 'answers'; items: MarkedItem[] };

export interface PreviewState {
  scene: PreviewScene;
  institute: InstituteLook;
  scheme: Scheme;
  language: Language;
  courseLanguage: Language;
  /** By media id. The frame has no session with which to fetch links of its own. */
  mediaLinks: Record<string, string>;
}

export interface ConsoleToPreview {
  type: 'icc:show';
  state: PreviewState;
}

export interface PreviewToConsole {
  type: 'icc:ready';
}
