import { hasArabic, textDirection, toPlainText, type Paragraph, type RichText } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { StyleSheet, View } from 'react-native';
import { withArabicEnlarged } from '../../../players';
import { Directed, Text, useDirection } from '../../../ui';
import { wholeWordSpans } from './whole-words';

function ParagraphView({ paragraph, marker }: { paragraph: Paragraph; marker: string | null }) {
  const layout = useDirection();
  const direction = textDirection(toPlainText([paragraph])) ?? layout;
  const isHeading = paragraph.style === 'heading';

  return (
    <Directed direction={direction} style={[styles.paragraph, isHeading && styles.heading]}>
      {marker && (
        <Text bold tone="primary" align="center" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'title' : 'body'}
        direction={direction}
        style={styles.words}
      >
        {wholeWordSpans(paragraph.spans).map(({ text, bold, italic }, index) => (
          <Text
            key={index}
            bold={isHeading || bold}
            style={italic && !hasArabic(text) && styles.italic}
          >
            {withArabicEnlarged(text, direction, bold)}
          </Text>
        ))}
      </Text>
    </Directed>
  );
}

function markerOf(text: RichText, index: number): string | null {
  const style = text[index]?.style;
  if (style !== 'numbered') return style === 'bullet' ? '•' : null;

  let first = index;
  while (text[first - 1]?.style === 'numbered') first -= 1;
  return `${index - first + 1}.`;
}

export function RichTextView({ text }: { text: RichText }) {
  return (
    <View style={styles.text}>
      {text.map((paragraph, index) => (
        <ParagraphView key={index} paragraph={paragraph} marker={markerOf(text, index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACE.sm },
  paragraph: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  heading: { marginTop: SPACE.sm },
  marker: { minWidth: SPACE.lg },
  words: { flex: 1 },
  italic: { fontStyle: 'italic' },
});
