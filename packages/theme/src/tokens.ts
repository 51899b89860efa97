export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const SIZE = { target: 48, answerRow: 56, recordButton: 72, readingColumn: 680 } as const;
export const MOTION_MS = { quick: 150, calm: 250 } as const;

export type Scheme = 'light' | 'dark';

export interface Neutrals {
  background: string;
  surface: string;
  /** Wells, tracks and skeletons. */
  sunken: string;
  /** Hairlines between things. */
  line: string;
  /** The edge of a control, at 3:1 against every surface. */
  outline: string;
  text: string;
  mutedText: string;
  scrim: string;
}

export const NEUTRALS: Record<Scheme, Neutrals> = {
  light: {
    background: '#f7f7f5',
    surface: '#ffffff',
    sunken: '#eeeeeb',
    line: '#e0e0dc',
    outline: '#83868a',
    text: '#1b1e22',
    mutedText: '#5b6067',
    scrim: '#14171a80',
  },
  dark: {
    background: '#121416',
    surface: '#1b1e21',
    sunken: '#262a2e',
    line: '#33383d',
    outline: '#7a8087',
    text: '#eceef0',
    mutedText: '#a6acb3',
    scrim: '#000000a6',
  },
};

/** The same in every institute, so that a green brand never reads as "right". */
export const STATUS_COLOURS = { right: '#1a7f45', wrong: '#c5352b', awaiting: '#a86400' } as const;
