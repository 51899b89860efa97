import common from './common.json';

export const strings = {
  common,
};
