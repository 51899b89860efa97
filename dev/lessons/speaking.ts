import { recitationFrom, type AudioRef, type Passage } from '@icc/domain';
import { exercise, fromQuran, type Shown } from './exercise';

export const repeatAfter = (audio: AudioRef, text: string, prompt: Shown = {}) =>
  exercise('listenRepeat', prompt, { question: { audio, text }, key: {} });

export const recite = (prompt: Shown, passage: Passage, { byHeart = false } = {}) =>
  fromQuran(
    exercise('recitation', prompt, recitationFrom({ passage, text: '', hideText: byHeart })),
  );
