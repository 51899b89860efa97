import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSettings } from '../../device/settings';
import { Button, Notice, Text } from '../../ui';
import type { RecorderNote } from './recorder-machine';

const BROWSER_STEPS = ['open', 'allow', 'record'] as const;

function HowToAllow() {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  if (openSettings) {
    return (
      <Button
        label={t('openSettings')}
        icon={Settings}
        variant="outlined"
        onPress={() => void openSettings?.()}
      />
    );
  }
  return (
    <View role="list" style={styles.steps}>
      {BROWSER_STEPS.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <Text size={15} bold align="center" style={styles.number}>
            {index + 1}
          </Text>
          <Text size={15} style={styles.words}>
            {t(`browserSteps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface RecorderNoticeProps {
  note: RecorderNote;
  onSaveAgain: () => void;
}

export function RecorderNotice({ note, onSaveAgain }: RecorderNoticeProps) {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  const message = t(`note.${note}`);

  if (note === 'notSaved') {
    return (
      <Notice tone="wrong" message={message}>
        <Button label={t('saveAgain')} variant="outlined" onPress={onSaveAgain} />
      </Notice>
    );
  }
  const isMicrophoneOff = note === 'refused' || note === 'unavailable';
  return (
    <Notice message={message} icon={isMicrophoneOff ? MicOff : undefined}>
      {note === 'refused' && <HowToAllow />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  number: { minWidth: 20 },
  words: { flex: 1 },
});
