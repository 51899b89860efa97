import type { Passage } from '@icc/domain';

export const BASMALA = 'بِسْمِ ٱللَّهِ ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ';

const AL_FATIHA = 1;
const AT_TAWBA = 9;

/** It heads every sura but at-Tawba, which has none, and al-Fatiha, whose first aya it is. */
export const opensWithBasmala = ({ sura, ayat }: Passage): boolean =>
  ayat[0]?.number === 1 && sura !== AL_FATIHA && sura !== AT_TAWBA;
