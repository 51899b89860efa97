import { filledText, flag, oneOf, record, uuid } from '@icc/domain';
import type { InferType } from 'yup';
import { route } from './route';
import { input, output } from './standard-schema';

/** The data that a push carries to the app. */
export const notificationSchema = record({
  kind: oneOf(['graded', 'homework', 'reminder', 'reply', 'announcement', 'live']),
  studentId: uuid(),
  classId: uuid(),
  /** The homework, the live session or the source of the graded work. For a message, its class. */
  subjectId: uuid(),
});
export type Notification = InferType<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];

export const notifications = {
  /** Either way, the token stops serving any other session that held it. */
  setPushToken: route('PUT', '/account/push-token', "Turn this device's notifications on or off")
    .input(input({ token: filledText(500), platform: filledText(20), isOn: flag() }))
    /** `isAvailable` is false on a server that has no push provider. */
    .output(output({ isAvailable: flag() })),
};
