const ARABIC = /[\u0600-\u06ff\u0750-\u077f\u0870-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;
const STRONG = /[\p{L}\u061c\u200e\u200f\ufdfd]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

export function hasArabic(text: string): boolean {
  return ARABIC.test(text);
}

/** The direction of the first strong character. Digits and punctuation have none. */
export function textDirection(text: string): 'rtl' | 'ltr' | null {
  const strong = STRONG.exec(text);
  if (!strong) return null;
  return RIGHT_TO_LEFT.test(strong[0]) ? 'rtl' : 'ltr';
}
