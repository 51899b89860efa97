const ARABIC_ZERO = 0x0660;
const URDU_ZERO = 0x06f0;

export function toWesternDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= URDU_ZERO ? URDU_ZERO : ARABIC_ZERO));
  });
}

export function toArabicDigits(value: number | string): string {
  return String(value).replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));
}
