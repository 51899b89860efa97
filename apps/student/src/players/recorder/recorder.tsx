import type { AudioRef } from '@icc/domain';
import { SIZE, SPACE } from '@icc/theme';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../ui';
import { AudioPlayer, KeepAwake, RoundButton, StopIcon, useMediaSource } from '../../ui/media';
import { Docked } from '../dock';
import { LevelMeter } from './level-meter';
import { createRecorder } from './recorder-machine';
import { RecorderNotice } from './recorder-notice';
import { Step } from './step';

/** As a share of the screen, which large text would otherwise overflow. */
const TALLEST_NOTICE = 0.4;

interface RecorderProps {
  answer: { recording: AudioRef } | null;
  onChange: (answer: { recording: AudioRef }) => void;
  readOnly: boolean;
}

function OpenRecorder({ answer, onChange }: RecorderProps) {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  const { keepTake, dropTake } = useMediaSource();
  const { height } = useWindowDimensions();
  const [recorder] = useState(createRecorder);
  const phase = useStore(recorder.store, (state) => state.phase);
  const note = useStore(recorder.store, (state) => state.note);
  useEffect(() => () => void recorder.stop(), [recorder]);

  // Bound at the tap, to this student and this exercise, whatever is on screen when it ends.
  function start() {
    let mediaId: string | undefined;
    return recorder.start(async (file, durationMs) => {
      const replaced = mediaId ? null : answer;
      mediaId = await keepTake(file, mediaId);
      onChange({ recording: { mediaId, durationMs } });
      if (replaced) void dropTake(replaced.recording.mediaId);
    });
  }

  const isLive = phase === 'recording' || phase === 'saving';
  const take = isLive ? undefined : answer?.recording;
  const action = isLive ? t('stop') : t(take ? 'recordAgain' : 'record');

  // Docked, so that a long text or the teacher's corrections can be read while recording.
  return (
    <Docked>
      {isLive && <KeepAwake />}
      {note && (
        <ScrollView style={{ maxHeight: height * TALLEST_NOTICE }}>
          <RecorderNotice note={note} onSaveAgain={() => void recorder.saveAgain()} />
        </ScrollView>
      )}
      <View style={styles.row}>
        <Text variant="caption" bold tone="muted" style={styles.wide}>
          {t(take ? 'take' : 'yourTurn')}
        </Text>
        <Text aria-hidden variant="caption" bold align="center" style={styles.action}>
          {action}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.wide}>
          {take ? (
            <AudioPlayer audio={take} label={t('take')} />
          ) : (
            <LevelMeter recorder={recorder} />
          )}
        </View>
        <RoundButton
          label={action}
          icon={isLive ? StopIcon : Mic}
          variant={take ? 'outlined' : 'filled'}
          size={SIZE.recordButton}
          isLoading={phase === 'starting' || phase === 'saving'}
          onPress={() => void (isLive ? recorder.stop() : start())}
        />
      </View>
    </Docked>
  );
}

/** Makes a take the answer. Sending it is the screen's job. */
export function Recorder(props: RecorderProps) {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  if (!props.readOnly) return <OpenRecorder {...props} />;
  if (!props.answer) return <Text tone="muted">{t('noTake')}</Text>;
  return (
    <Step title={t('answer')}>
      <AudioPlayer audio={props.answer.recording} label={t('answer')} />
    </Step>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wide: { flex: 1 },
  action: { minWidth: SIZE.recordButton, maxWidth: '50%' },
});
