import accounts from './accounts.json';
import classes from './classes.json';
import common from './common.json';
import media from './media.json';
import progress from './progress.json';

export const strings = {
  accounts,
  classes,
  common,
  media,
  progress,
};
