const MUSHAF_SIGN = /[\u06d6-\u06ed\u0671]|\u064e\u0640?\u0670/;

/** ۝٧ and ﴿٧﴾, which are never anything else. */
export const ORNATE_AYA_NUMBER =
  /\u06dd\s?\p{Nd}{1,3}|[\ufd3e\ufd3f]\s?\p{Nd}{1,3}\s?[\ufd3e\ufd3f]/gu;

/** (7), as Quran sites put it after each aya. Ordinary Arabic has such numbers too. */
export const BRACKETED_NUMBER = /[([{][\d\u0660-\u0669\u06f0-\u06f9]{1,3}[)\]}]/;

/** Whether the text has a sign that only a mushaf uses. Its bare numbers then count ayat. */
export function isFromMushaf(text: string): boolean {
  return MUSHAF_SIGN.test(text);
}
