import { accounts } from './01-accounts';
import { media } from './02-media';
import { courses } from './03-courses';
import { classes } from './04-classes';
import { work } from './05-work';
import { homework } from './06-homework';
import { review } from './07-review';
import { messages } from './08-messages';
import { notifications } from './09-notifications';
import { live } from './10-live';
import { assistant } from './11-assistant';
import { hifz } from './12-hifz';

/** SQL scripts, run once each in the order of their names. */
export const migrations: Record<string, string> = {
  '01-accounts': accounts,
  '02-media': media,
  '03-courses': courses,
  '04-classes': classes,
  '05-work': work,
  '06-homework': homework,
  '07-review': review,
  '08-messages': messages,
  '09-notifications': notifications,
  '10-live': live,
  '11-assistant': assistant,
  '12-hifz': hifz,
};
