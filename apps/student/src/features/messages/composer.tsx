import { SIZE, SPACE } from '@icc/theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, TextField } from '../../ui';
import { useQuestion } from './use-question';

export function Composer({ classId, onAsked }: { classId: string; onAsked: () => void }) {
  const { t } = useTranslation('messages');
  const question = useQuestion({ classId }, onAsked);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          multiline
          hideLabel
          label={t('write')}
          placeholder={t('write')}
          {...question.field}
          style={styles.input}
        />
      </View>
      <IconButton
        variant="filled"
        icon={SendHorizontal}
        label={t('send')}
        size={50}
        disabled={!question.isReady}
        onPress={question.ask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  field: { flex: 1 },
  // A phone's field grows with its text by itself.
  input: {
    minHeight: SIZE.target,
    maxHeight: 144,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
