import { kinds, type Cue, type Kind } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useLocalise } from '../ui';
import { SoundButton } from '../ui/media';
import { withArabicEnlarged } from './parts/content-text';
import { CuePicture } from './parts/cue-picture';

const LONGEST_HEADLINE = 120;

interface PromptProps {
  kind: Kind;
  prompt: Cue;
  isCompact?: boolean;
}

/** The teacher's prompt, or the kind's standard instruction where it has no words. */
export const Prompt = memo(function Prompt({ kind, prompt, isCompact }: PromptProps) {
  const { t } = useTranslation('players');
  const written = useLocalise()(prompt.text);
  const instruction = t(`instruction.${kind}`);
  const text = written || instruction;
  // An optional prompt is often only a translation, which doesn't say what to do.
  const showsBoth = written !== '' && !kinds[kind].needsPrompt && !isCompact;
  const isHeadline = text.length <= LONGEST_HEADLINE;

  return (
    <View style={styles.prompt}>
      {showsBoth && (
        <Text variant="caption" bold tone="primary" style={styles.instruction}>
          {instruction}
        </Text>
      )}
      <View style={styles.line}>
        <Text
          role="heading"
          variant={isHeadline ? 'title' : 'body'}
          size={isHeadline && !isCompact ? undefined : 18}
          direction="auto"
          style={styles.words}
        >
          {withArabicEnlarged(text)}
        </Text>
        {prompt.audio && <SoundButton audio={prompt.audio} label={t('listenToQuestion')} />}
      </View>
      {prompt.image && <CuePicture image={prompt.image} />}
    </View>
  );
});

const styles = StyleSheet.create({
  prompt: { gap: SPACE.md },
  instruction: { marginBottom: -12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
