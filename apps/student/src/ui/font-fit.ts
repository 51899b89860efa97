import type { FontId } from '@icc/theme';

interface Correction {
  /** For book faces, whose Arabic is small for its size. */
  arabicScale?: number;
  /** In ems, for a face that rides high in its line. */
  drop?: number;
}

/** What it takes for a font to sit like the others in buttons, tabs and titles. */
export const CORRECTIONS: Partial<Record<FontId, Correction>> = {
  amiri: { arabicScale: 1.15 },
  'scheherazade-new': { arabicScale: 1.1 },
  tajawal: { drop: 0.13 },
};
