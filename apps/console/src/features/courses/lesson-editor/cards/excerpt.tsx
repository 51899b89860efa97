import { textDirection } from '@icc/domain';
import { fontClasses, openingOf } from '../../../../ui';

interface ExcerptProps {
  text: string;
  /** For Arabic that is being studied. */
  font?: 'arabic' | 'quran';
}

export function Excerpt({ text, font }: ExcerptProps) {
  const opening = openingOf(text);
  if (!opening) return null;
  const isStudied = font && textDirection(text) === 'rtl';
  return (
    <bdi
      {...(isStudied && {
        className: fontClasses[font],
        style: { fontSize: '1.25rem', lineHeight: 1.9 },
      })}
    >
      {opening}
    </bdi>
  );
}
