import common from './common.json';
import media from './media.json';

export const strings = {
  common,
  media,
};
