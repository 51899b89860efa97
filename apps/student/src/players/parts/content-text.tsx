import { bindSigns, textDirection } from '@icc/domain';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps, type TextVariant } from '../../ui';

/** The face for the Arabic of one exercise. */
export const ArabicVariant = createContext<'arabic' | 'quran'>('arabic');

const ARABIC_WORD =
  '[\\u0600-\\u06ff\\u0750-\\u08ff\\ufb50-\\ufdff\\ufe70-\\ufefc\\u200c-\\u200d]+';
const ARABIC_RUN = new RegExp(`(${ARABIC_WORD}(?:[ \\u00a0]${ARABIC_WORD})*)`);

/** Arabic quoted in a Latin sentence is set larger, so that its vowels can be read. */
export function withArabicEnlarged(
  text: string,
  sentence = textDirection(text),
  bold?: boolean,
): ReactNode {
  if (sentence === 'rtl') return text;
  return text.split(ARABIC_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} variant="arabic" size={22} bold={bold} style={styles.quoted}>
        {run}
      </Text>
    ),
  );
}

export function useContentType(text: string): { variant: TextVariant; size?: number } {
  const arabic = use(ArabicVariant);
  return textDirection(text) === 'rtl' ? { variant: arabic } : { variant: 'body', size: 18 };
}

/** What a teacher or a student wrote, in the face that suits its script. */
export function ContentText({ text, ...props }: TextProps & { text: string }) {
  const type = useContentType(text);
  return (
    <Text direction="auto" {...type} {...props}>
      {type.variant === 'body' ? withArabicEnlarged(text) : bindSigns(text)}
    </Text>
  );
}

// The line height of the sentence around it, so that its lines stay evenly spaced.
const styles = StyleSheet.create({ quoted: { lineHeight: 33 } });
