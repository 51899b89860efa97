import { citationOf, cite, linesOf, type Passage, type Pin, type RecitedWord } from '@icc/domain';
import { Box, Button, Divider } from '@mantine/core';
import { AudioLines, Play } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../../../i18n';
import { TappableLines } from './recited-words';
import type { Listening } from './listening';
import { useRecordingFile } from './use-recording-file';

interface RecitedPartsProps {
  parts: Passage[][];
  listening: Listening;
  pins: Pin[];
  onPin: (word: RecitedWord) => void;
}

/** A memorised portion, whose recordings play one after another. */
export function RecitedParts({ parts, listening, ...pinning }: RecitedPartsProps) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const lines = useMemo(() => parts.map(linesOf), [parts]);
  const heard = useStore(listening.store, (playback) => playback.part);
  useRecordingFile(listening.recordings[heard + 1]);

  const sections = parts.map((passages, part) => (
    <div key={part}>
      <Divider
        label={
          <Button
            variant={part === heard ? 'light' : 'subtle'}
            leftSection={part === heard ? <AudioLines size={16} /> : <Play size={16} />}
            aria-current={part === heard}
            onClick={() => listening.playPart(part)}
          >
            {cite(passages.map(citationOf), language)}
          </Button>
        }
      />
      <TappableLines {...pinning} isQuran label={t('pinHelp')} lines={lines[part] ?? []} />
    </div>
  ));

  // It scrolls by itself, or a whole juz would lie between a word and its correction.
  return (
    <Box mah="55dvh" style={{ overflowY: 'auto' }}>
      {sections}
    </Box>
  );
}
