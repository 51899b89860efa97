import type { Notification, NotificationKind } from '@icc/api';

type Route = (notification: Notification) => string;

const homework: Route = ({ classId, subjectId }) => `/classes/${classId}/homework/${subjectId}`;
const thread: Route = ({ classId }) => `/classes/${classId}/messages`;

/** The screen that a tap opens. */
export const NOTIFICATION_ROUTES: Record<NotificationKind, Route> = {
  graded: () => '/corrections',
  homework,
  reminder: homework,
  reply: thread,
  announcement: thread,
  live: ({ classId, subjectId }) => `/classes/${classId}/live/${subjectId}`,
};
