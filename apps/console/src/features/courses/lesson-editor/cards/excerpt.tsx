import { bindSigns, splitWords, textDirection } from '@icc/domain';
import { fontClasses } from '../../../../ui';

const MOST_WORDS = 12;
const MOST_CHARACTERS = 400;

interface ExcerptProps {
  text: string;
  /** For Arabic that is being studied. */
  font?: 'arabic' | 'quran';
}

/** The opening of a text. It ends between words, because Arabic must never be cut inside one. */
export function Excerpt({ text, font }: ExcerptProps) {
  const words = splitWords(text.slice(0, MOST_CHARACTERS));
  if (words.length === 0) return null;
  const isStudied = font && textDirection(text) === 'rtl';
  return (
    <bdi
      {...(isStudied && {
        className: fontClasses[font],
        style: { fontSize: '1.25rem', lineHeight: 1.9 },
      })}
    >
      {bindSigns(words.slice(0, MOST_WORDS).join(' '))}
      {words.length > MOST_WORDS && ' …'}
    </bdi>
  );
}
