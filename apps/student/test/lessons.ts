import { samples } from '../../../packages/domain/test/samples';
import { saturday } from './family';

export { samples };

export const ALIF = '/classes/saturday/lessons/alif';

export const practised = (kind, changes = {}) => ({
  ...samples[kind].exercise,
  id: kind,
  revisionId: `${kind}-1`,
  ...changes,
});

export const tested = (kind) => practised(kind, { isTest: true, key: null });

export const lessonWith = (changes = {}) => ({
  class: saturday,
  id: 'alif',
  revisionId: 'alif-1',
  title: { en: 'Lesson alif' },
  blocks: [],
  exercises: [],
  test: { tries: 1, minutes: null },
  viewedBlockIds: [],
  isCompleted: false,
  attempts: [],
  triesLeft: 1,
  submission: null,
  ...changes,
});
