/** Unread messages are counted no further, so a long absence costs no more than a short one. */
export const MOST_COUNTED = 99;

export const shownCount = (count: number) =>
  count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);
