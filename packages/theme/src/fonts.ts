export interface Font {
  family: string;
  /** Whether it has every sign of the Quran text, and so of any vowelled Arabic. */
  hasEverySign: boolean;
  /** The line height at which its stacked vowel signs neither clip nor collide. */
  vowelledLineHeight: number;
}

export const FONT_IDS = [
  'ibm-plex-sans-arabic',
  'readex-pro',
  'cairo',
  'tajawal',
  'noto-kufi-arabic',
  'noto-naskh-arabic',
  'amiri',
  'scheherazade-new',
] as const;
export type FontId = (typeof FONT_IDS)[number];

const font = (family: string, hasEverySign: boolean, vowelledLineHeight: number): Font => ({
  family,
  hasEverySign,
  vowelledLineHeight,
});

export const FONTS: Record<FontId, Font> = {
  'ibm-plex-sans-arabic': font('IBM Plex Sans Arabic', true, 2),
  'readex-pro': font('Readex Pro', false, 2),
  cairo: font('Cairo', false, 2),
  tajawal: font('Tajawal', false, 2),
  'noto-kufi-arabic': font('Noto Kufi Arabic', true, 2.2),
  'noto-naskh-arabic': font('Noto Naskh Arabic', true, 1.9),
  amiri: font('Amiri', true, 2.5),
  'scheherazade-new': font('Scheherazade New', true, 2.3),
};

export const QURAN_FONT: FontId = 'scheherazade-new';
/** Single letters, in the face from which the tracing outlines come. */
export const LETTER_FONT: FontId = 'noto-naskh-arabic';
