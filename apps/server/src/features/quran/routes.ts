import { forTeacher, found } from '../../platform/routes';
import { allSuras, passageOf, search } from './text';

const routes = forTeacher.quran;

export const quran = {
  suras: routes.suras.handler(async () => ({
    suras: (await allSuras()).map(({ number, name, ayat }) => ({
      number,
      name,
      ayaCount: ayat.length,
    })),
  })),

  passage: routes.passage.handler(async ({ input: { sura, from, to } }) => ({
    passage: found(await passageOf(sura, from, to)),
  })),

  searchQuran: routes.searchQuran.handler(async ({ input }) => ({
    matches: await search(input.words),
  })),
};
