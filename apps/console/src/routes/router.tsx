import { CONSOLE_PATH } from '@icc/api';
import type { ComponentType } from 'react';
import { createBrowserRouter } from 'react-router';
import { OverviewPage } from '../features/institute/overview-page';
import { loadAllWords } from '../i18n';
import { LoadingState, NotFoundState } from '../ui';
import { Crash } from './crash';
import { Root } from './root';
import { SignedIn } from './signed-in';

/** A page's code and words are fetched when it is first opened, which may be with no network. */
const page = (path: string, load: () => Promise<ComponentType>) => ({
  path,
  lazy: () =>
    Promise.all([load(), loadAllWords()]).then(
      ([Component]) => ({ Component }),
      () => ({ Component: Crash }),
    ),
});

const teacherPages = [
  // With signing in and the shell, it is in the first script: split up, they weigh 20 KB more.
  { path: '', Component: OverviewPage },
  page('review', async () => (await import('../features/review/review-page')).ReviewPage),
  page(
    'review/attempts/:attemptId',
    async () => (await import('../features/review/attempt-page')).AttemptPage,
  ),
  page('theme', async () => (await import('../features/institute/theme-page')).ThemePage),
  page('staff', async () => (await import('../features/staff/staff-page')).StaffPage),
  page('live', async () => (await import('../features/live/live-page')).LivePage),
  page(
    'live/rooms/:classId',
    async () => (await import('../features/live/room/room-page')).RoomPage,
  ),
  page(
    'live/attendance/:sessionId',
    async () => (await import('../features/live/attendance/attendance-page')).AttendancePage,
  ),
  page(
    'drafts/:draftId',
    async () => (await import('../features/assistant/draft/draft-page')).DraftPage,
  ),
  page('profile', async () => (await import('../features/accounts/profile-page')).ProfilePage),
  page('courses', async () => (await import('../features/courses/courses-page')).CoursesPage),
  page(
    'courses/:courseId',
    async () => (await import('../features/courses/course-page')).CoursePage,
  ),
  page(
    'lessons/:lessonId',
    async () =>
      (await import('../features/courses/lesson-editor/lesson-editor-page')).LessonEditorPage,
  ),
  page(
    'homework',
    async () => (await import('../features/homework/homework-list-page')).HomeworkListPage,
  ),
  page(
    'homework/:homeworkId',
    async () => (await import('../features/homework/hand-ins/hand-ins-page')).HandInsPage,
  ),
  page(
    'homework/:homeworkId/edit',
    async () =>
      (await import('../features/homework/editor/homework-editor-page')).HomeworkEditorPage,
  ),
  page('classes', async () => (await import('../features/classes/classes-page')).ClassesPage),
  page(
    'classes/:classId/card',
    async () => (await import('../features/classes/join-card/join-card-page')).JoinCardPage,
  ),
  page(
    'classes/:classId/students/:studentId',
    async () => (await import('../features/progress/student/student-page')).StudentPage,
  ),
  page(
    'classes/:classId/lessons/:lessonId',
    async () => (await import('../features/progress/results/results-page')).ResultsPage,
  ),
  page(
    'classes/:classId/reports',
    async () => (await import('../features/progress/report/report-page')).ReportPage,
  ),
  page(
    'classes/:classId/hifz',
    async () => (await import('../features/hifz/week/week-page')).WeekPage,
  ),
  page(
    'classes/:classId/hifz/hear',
    async () => (await import('../features/hifz/hearing/hearing-page')).HearingPage,
  ),
  page('classes/:classId', async () => (await import('../features/classes/class-page')).ClassPage),
  page(
    'messages/:classId?/:studentId?',
    async () => (await import('../features/messages/messages-page')).MessagesPage,
  ),
  { path: '*', Component: NotFoundState },
];

export const createRouter = () =>
  createBrowserRouter(
    [
      {
        Component: Root,
        ErrorBoundary: Crash,
        HydrateFallback: LoadingState,
        children: [
          page(
            'invitation',
            async () => (await import('../features/accounts/invitation-page')).InvitationPage,
          ),
          { Component: SignedIn, children: [{ ErrorBoundary: Crash, children: teacherPages }] },
        ],
      },
    ],
    { basename: `${CONSOLE_PATH}/` },
  );
