import { forAnyone } from '../platform/routes';
import { sendCode } from './accounts/email-codes';
import { sendInvitation } from './accounts/invitations';
import { accounts } from './accounts/routes';
import { sweepTokens } from './accounts/sweep';
import { sweepDrafts } from './assistant/drafts';
import { assistant } from './assistant/routes';
import { classes } from './classes/routes';
import { courses } from './courses/routes';
import { family } from './family/routes';
import { hifz } from './hifz/routes';
import { homework } from './homework/routes';
import { institute } from './institute/routes';
import { closeRoom, endIfForgotten } from './live/open-and-end';
import { live } from './live/routes';
import { convertSound } from './media/convert-sound';
import { media } from './media/routes';
import { discardUnusedFile } from './media/stored-files';
import { sweepFiles } from './media/sweep';
import { messages } from './messages/routes';
import { readReceipts, sendPushes } from './notifications/deliver';
import { notifications } from './notifications/routes';
import { progress } from './progress/routes';
import { quran } from './quran/routes';
import { staff } from './staff/routes';
import { terms } from './terms/routes';
import { markAgain } from './review/mark-again';
import { review } from './review/routes';
import { work } from './work/routes';

/** The compiler checks that this fills the whole contract. */
export const router = forAnyone.router({
  accounts,
  family,
  institute,
  staff,
  courses,
  classes,
  terms,
  work,
  homework,
  review,
  hifz,
  progress,
  live,
  assistant,
  quran,
  media,
  messages,
  notifications,
});

export const jobs = [
  sendCode,
  sendInvitation,
  convertSound,
  markAgain,
  sendPushes,
  readReceipts,
  discardUnusedFile,
  sweepFiles,
  sweepTokens,
  endIfForgotten,
  closeRoom,
  sweepDrafts,
];
