import lesson from './lesson.json';
import editors from './editors.json';
import progress from './progress.json';
import review from './review.json';
import assistant from './assistant.json';
import classes from './classes.json';
import courses from './courses.json';
import imports from './imports.json';
import institute from './institute.json';
import accounts from './accounts.json';
import common from './common.json';
import terms from './terms.json';
import staff from './staff.json';
import hifz from './hifz.json';
import homework from './homework.json';
import live from './live.json';
import media from './media.json';
import messages from './messages.json';

export const strings = {
  progress,
  review,
  assistant,
  classes,
  courses,
  imports,
  institute,
  accounts,
  common,
  terms,
  staff,
  hifz,
  homework,
  live,
  media,
  messages,
  lesson,
  editors,
};
