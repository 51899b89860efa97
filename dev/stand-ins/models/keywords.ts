import { searchKey, toWesternDigits } from '@icc/domain';
import { allSuras } from '../../../apps/server/src/features/quran/text';

// Each pattern covers English, French, Arabic and Urdu.

const TYPES = {
  homework: /homework|devoir|واجب|ہوم ورک/i,
  message:
    /message|tell|remind|announce|annonce|rappel|\bdi(s|re|tes)\b|رسالة|أخبر|ذكّر|پیغام|یاد دلا|بتا/i,
  session: /\blive\b|session|direct|séance|مباشر|لائیو|براہ/i,
  lesson: /(lesson|leçon|درس|سبق)(?!\s*\d)/i,
};

const DAYS = {
  today: /today|tonight|aujourd|اليوم|آج/i,
  tomorrow: /tomorrow|demain|غد[ًا]|(?<!\S)کل(?!\S)/i,
  monday: /monday|lundi|ال[اإ]ثنين|پیر/i,
  tuesday: /tuesday|mardi|الثلاثاء|منگل/i,
  wednesday: /wednesday|mercredi|الأربعاء|بدھ/i,
  thursday: /thursday|jeudi|الخميس|جمعرات/i,
  friday: /friday|vendredi|الجمعة|جمع[ہے]/i,
  saturday: /saturday|samedi|السبت|ہفتہ/i,
  sunday: /sunday|dimanche|الأحد|اتوار/i,
};

const NUMBERS = [
  /\b(one|une?)\b|واحد|ایک/gi,
  /\b(two|deux)\b|(?<!\S)دو(?!\S)/gi,
  /\b(three|trois)\b|ثلاثة|تین/gi,
  /\b(four|quatre)\b|أربعة|چار/gi,
  /\b(five|cinq)\b|خمسة|پانچ/gi,
  /\bsix\b|ستة|چھ/gi,
];

/** In the order in which they are said. */
const mentioned = (patterns: Record<string, RegExp>, words: string) =>
  Object.entries(patterns)
    .map(([name, pattern]) => ({ name, at: words.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ name }) => name);

function timeIn(words: string) {
  const [, hour, minutes = '00', half] =
    /(\d\d?)(?:[:h](\d\d)?|(?= ?[ap]m)) ?([ap]m)?/i.exec(words.replace(/\d+: /g, '')) ?? [];
  if (!hour) return '';
  return `${half?.toLowerCase() === 'pm' ? (Number(hour) % 12) + 12 : hour}:${minutes}`;
}

export function keywordsIn(request: string) {
  const words = NUMBERS.reduce(
    (text, pattern, index) => text.replace(pattern, String(index + 1)),
    toWesternDigits(request),
  );
  const numberIn = (pattern: RegExp) => Number(pattern.exec(words)?.[1]) || undefined;
  return {
    type: mentioned(TYPES, words)[0],
    // In "for the Saturday class, due Friday", the last day is the one meant.
    day: mentioned(DAYS, words).at(-1) ?? '',
    time: timeIn(words),
    lesson: numberIn(/(?:lesson|leçon|درس|سبق) ?(\d+)/i),
    questions: numberIn(/(\d+) (?:more )?(?:question|exerci|أسئلة|سوال)/i),
    minutes: numberIn(/(\d+) ?(?:min|دقيقة|منٹ)/i),
    weeks: numberIn(/(\d+) (?:weeks|semaines|أسابيع|ہفت)/i),
    isByHeart: /heart|memor|cœur|حفظ|زبانی/i.test(words),
    isForAll: /\b(all|every) (my )?class|toutes|جميع|تمام/i.test(words),
    isRemoval: /remove|drop|shorter|enl[eè]ve|supprime|احذف|ہٹا/i.test(words),
  };
}

/** Spellings of a name differ mostly in doubled letters and a final h. */
const foldLatin = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z]+/g, ' ')} `
    .replace(/(.)\1+/g, '$1')
    .replace(/h /g, ' ');

const foldArabic = (name = '') => searchKey(name.replace(/\p{M}/gu, '').replace(/^[اٱ]ل/, ''));

export async function suraIn(request: string) {
  const latin = foldLatin(request);
  const arabic = foldArabic(/سور[ةہۃ]\S* ([\p{L}\p{M}]+)/u.exec(request)?.[1]);
  return (await allSuras()).find(
    ({ name }) =>
      latin.includes(foldLatin(name.latin)) ||
      (arabic && foldArabic(name.arabic.split(' ').at(-1)) === arabic),
  );
}
