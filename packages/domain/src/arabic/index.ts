export { toArabicDigits, toWesternDigits } from './digits';
export { hasArabic, textDirection } from './direction';
export { findSlip, type Slip, type SlipKind } from './find-slip';
export { matchesText } from './matches-text';
export { readsTheSame } from './reads-the-same';
export { searchKey } from './search-key';
export { bindSigns, splitWords } from './split-words';
export type { TextRules } from './text-rules';
