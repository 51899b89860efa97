import { people } from './01-people';
import { content } from './02-content';
import { classes } from './03-classes';
import { messages } from './04-messages';
import { work } from './05-work';
import { hifz } from './06-hifz';

/** SQL scripts, run once each in the order of their names. */
export const migrations: Record<string, string> = {
  '01-people': people,
  '02-content': content,
  '03-classes': classes,
  '04-messages': messages,
  '05-work': work,
  '06-hifz': hifz,
};
