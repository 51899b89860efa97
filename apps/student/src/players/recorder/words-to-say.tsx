import { ContentText } from '../parts/content-text';

const LONGEST_PHRASE = 32;

/** A word or a phrase is set large, since its every vowel has to be said. */
export function WordsToSay({ text }: { text: string }) {
  const large = text.length <= LONGEST_PHRASE && { size: 34 };
  return <ContentText text={text} align="center" {...large} />;
}
