import { citationOf, linesOf, recordingsIn, type AudioRef, type Passage } from '@icc/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../../ui';
import { useIsRecording } from '../../ui/media';
import { PassageView } from '../../ui/quran/passage-view';
import type { PlayerProps } from '../player';
import { FromMemory } from './from-memory';
import { Recorder } from './recorder';

interface InPartsProps extends Pick<PlayerProps<'recitation'>, 'answer' | 'onChange' | 'readOnly'> {
  parts: Passage[][];
}

function endsOf(passages: Passage[]) {
  const words = linesOf(passages).flatMap((line) => line.map(({ text }) => text));
  return [...words.splice(0, 2), '…', ...words.slice(-2)].join(' ');
}

/** A memorised portion, recorded one part after another. */
export function RecitationInParts({ parts, answer, onChange, readOnly }: InPartsProps) {
  const { t } = useTranslation('hifz', { keyPrefix: 'parts' });
  const isRecording = useIsRecording();
  const takes = recordingsIn(answer);
  const furthest = Math.min(takes.length, parts.length - 1);
  const [part, setPart] = useState(readOnly ? 0 : furthest);
  const [passages = [], take] = [parts[part], takes[part]];

  function keep({ recording: made }: { recording: AudioRef }) {
    const [recording = made, ...later] = [...takes.slice(0, part), made, ...takes.slice(part + 1)];
    onChange({ recording, later });
  }

  return (
    <>
      {parts.length > 1 && (
        <View style={styles.steps}>
          <IconButton
            icon={ChevronLeft}
            label={t('previous')}
            disabled={part === 0 || isRecording}
            onPress={() => setPart(part - 1)}
          />
          <Text role="status" variant="label" style={styles.place}>
            {t('place', { number: part + 1, total: parts.length })}
          </Text>
          {part < parts.length - 1 && (
            <Button
              label={t('next')}
              endIcon={ChevronRight}
              variant={part + 1 === takes.length ? 'filled' : 'tinted'}
              disabled={part >= furthest || isRecording}
              onPress={() => setPart(part + 1)}
            />
          )}
        </View>
      )}
      {!readOnly && <FromMemory citations={passages.map(citationOf)} ends={endsOf(passages)} />}
      <Recorder
        key={part}
        answer={take ? { recording: take } : null}
        onChange={keep}
        readOnly={readOnly}
      />
      {readOnly && passages.map((passage, place) => <PassageView key={place} passage={passage} />)}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', minHeight: 52, marginStart: -12 },
  place: { flex: 1 },
});
