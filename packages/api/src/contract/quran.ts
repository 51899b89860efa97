import { filledText, integer, LIMITS, passageSchema, record } from '@icc/domain';
import { count, nameSchema, rows } from './fields';
import { route } from './route';
import { input, output } from './standard-schema';

const sura = integer(1, 114);
const aya = integer(1, LIMITS.ayatPerPassage);
const name = record({ arabic: nameSchema, latin: nameSchema });

export const quran = {
  suras: route('GET', '/quran/suras', 'The 114 suras').output(
    output({ suras: rows(record({ number: sura, name, ayaCount: count() })) }),
  ),

  passage: route('POST', '/quran/passage', 'Consecutive ayat, from the verified text')
    .input(input({ sura, from: aya, to: aya }))
    .output(output({ passage: passageSchema })),

  searchQuran: route('POST', '/quran/search', 'The first ayat that hold some words')
    .input(input({ words: filledText(LIMITS.prompt) }))
    .output(output({ matches: rows(passageSchema) })),
};
