import accounts from './accounts.json';
import classes from './classes.json';
import common from './common.json';
import family from './family.json';
import hifz from './hifz.json';
import homework from './homework.json';
import lesson from './lesson.json';
import live from './live.json';
import media from './media.json';
import messages from './messages.json';
import notifications from './notifications.json';
import offline from './offline.json';
import players from './players.json';
import privacy from './privacy.json';
import progress from './progress.json';
import review from './review.json';
import quran from './quran.json';
import work from './work.json';

export const strings = {
  accounts,
  classes,
  common,
  family,
  hifz,
  homework,
  lesson,
  live,
  media,
  messages,
  notifications,
  offline,
  players,
  privacy,
  progress,
  review,
  quran,
  work,
};
