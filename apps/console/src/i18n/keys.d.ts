import 'i18next';
import type accounts from './en/accounts.json';
import type assistant from './en/assistant.json';
import type classes from './en/classes.json';
import type common from './en/common.json';
import type courses from './en/courses.json';
import type editors from './en/editors.json';
import type hifz from './en/hifz.json';
import type homework from './en/homework.json';
import type imports from './en/imports.json';
import type institute from './en/institute.json';
import type lesson from './en/lesson.json';
import type live from './en/live.json';
import type media from './en/media.json';
import type messages from './en/messages.json';
import type progress from './en/progress.json';
import type review from './en/review.json';
import type staff from './en/staff.json';
import type terms from './en/terms.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      accounts: typeof accounts;
      assistant: typeof assistant;
      classes: typeof classes;
      common: typeof common;
      courses: typeof courses;
      editors: typeof editors;
      hifz: typeof hifz;
      homework: typeof homework;
      imports: typeof imports;
      institute: typeof institute;
      lesson: typeof lesson;
      live: typeof live;
      media: typeof media;
      messages: typeof messages;
      progress: typeof progress;
      review: typeof review;
      staff: typeof staff;
      terms: typeof terms;
    };
  }
}
