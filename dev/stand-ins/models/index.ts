import type { Drafter, Transcriber } from '@icc/ports';
import { REPLIES, type Facts } from './replies';

const provider = { name: 'Scripted stand-in (not a model)', host: null };

/** Reads the same prompt as a model, and answers from the keywords in the request. */
export const scriptedDrafter: Drafter = {
  provider,
  async reply({ turns, format }) {
    const facts = JSON.parse(turns[1]?.content ?? '') as Facts;
    return { text: JSON.stringify(await REPLIES[format.name]?.(facts)) };
  },
};

const SENTENCES = {
  en: 'Homework: recite al-Ikhlas and three questions on lesson 1, due Friday',
  fr: 'Devoir : réciter al-Ikhlas et trois questions sur la leçon 1, pour vendredi',
  ar: 'واجب: تلاوة سورة الإخلاص وثلاثة أسئلة عن الدرس 1، ليوم الجمعة',
  ur: 'ہوم ورک: سورہ اخلاص کی تلاوت اور سبق 1 پر تین سوال، جمعہ تک',
};

/** It can't hear, so every voice note says the same. */
export const scriptedTranscriber: Transcriber = {
  provider,
  transcribe: ({ language }) => Promise.resolve({ text: SENTENCES[language] }),
};
