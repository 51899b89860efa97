import { citationOf, directionOf, type Passage } from '@icc/domain';
import { useLanguage } from '../../i18n';

/** Names a passage in the script of the interface, as in "Al-Fatiha 1–7". */
export function useCitation() {
  const script = directionOf(useLanguage()) === 'rtl' ? 'arabic' : 'latin';
  return (passage: Passage) => {
    const { suraName, from, to } = citationOf(passage);
    return `${suraName[script]} ${from === to ? from : `${from}–${to}`}`;
  };
}
