import { readWords } from './read-words';
import { withoutAccents } from './same-letters';
import { withoutHarakat } from './signs';
import { everydaySpelling } from './spelling/readings';

/**
 * A loose fold in which a few typed words are a substring of their aya. It drops spaces, alefs and
 * hamzas, and so merges different words: never mark with it.
 */
export function searchKey(text: string): string {
  const words = readWords(text).filter(({ mayBeAyaNumber }) => !mayBeAyaNumber);
  const everyday = words.map((word) => everydaySpelling(word.text)).join('');
  return withoutAccents(withoutHarakat(everyday))
    .replace(/[ ءآأؤإئا]/g, '')
    .replace(/[يى\u06cc]+/g, 'ي')
    .replace(/[ةت]/g, 'ه')
    .replace(/ص(?=ي?ط)/g, 'س');
}
