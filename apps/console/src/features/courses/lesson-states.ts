export const LESSON_STATES = {
  draft: { star: 'outlined', colour: 'gray' },
  changed: { star: 'tinted', colour: 'awaiting' },
  published: { star: 'filled', colour: 'primary' },
} as const;
