import type { ReviewItem } from '@icc/api';
import { isFilled, localise, textDirection, type RecitedWord } from '@icc/domain';
import { Box, Text } from '@mantine/core';
import { Hourglass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../platform';
import { fontClasses, Notice } from '../../../ui';
import { AudioPlayer, MediaImage } from '../../../ui/media';
import { AutomaticAnswer } from './automatic-answer';
import styles from './marker.module.css';
import { RecitedParts } from './recited-parts';
import { RecitedWords } from './recited-words';
import { RecordingPlayer } from './recording-player';
import type { Listening } from './listening';
import type { MarkingInHand } from './use-marking';

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Box role="group" aria-label={label}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      {children}
    </Box>
  );
}

function Written({ text }: { text: string }) {
  const font = textDirection(text) === 'rtl' ? fontClasses.arabic : '';
  return (
    <div dir="auto" className={`${styles.written} ${font}`}>
      {text}
    </div>
  );
}

interface AnswerProps {
  item: ReviewItem;
  inHand: MarkingInHand;
  listening: Listening;
}

/** The question, and what the student made of it. */
export function Answer({ item, inHand, listening }: AnswerProps) {
  const { t } = useTranslation('review');
  const { exercise, attempt } = item;
  const { text, image, audio } = exercise.prompt;
  const prompt = localise(text, useReader(item.courseLanguage));
  const { takeKey } = inHand;
  const { pins } = inHand.marking;

  const question = (
    <>
      {prompt && (
        <Text fw={500}>
          <bdi>{prompt}</bdi>
        </Text>
      )}
      {image && <MediaImage image={image} alt="" mah={220} fit="contain" />}
      {audio && <AudioPlayer key={takeKey} audio={audio} />}
    </>
  );

  if (exercise.kind === 'writtenAnswer' && attempt.answer && 'text' in attempt.answer) {
    const model = exercise.key?.modelAnswer ?? '';
    return (
      <>
        {question}
        <Labelled label={t('answer')}>
          <Written text={attempt.answer.text} />
        </Labelled>
        {isFilled(model) && (
          <Labelled label={t('model')}>
            <Written text={model} />
          </Labelled>
        )}
      </>
    );
  }
  if (listening.recordings.length === 0) return <AutomaticAnswer key={takeKey} item={item} />;

  const parts = exercise.kind === 'recitation' && exercise.question.parts;
  const onPin = (word: RecitedWord) => inHand.pinWord(word, listening.heardUntilMs());
  const model = 'audio' in exercise.question && exercise.question.audio;
  return (
    <>
      {question}
      {attempt.status === 'draft' ? (
        <Notice tone="awaiting" icon={Hourglass} message={t('notArrived')} />
      ) : (
        <RecordingPlayer listening={listening} pins={pins} />
      )}
      {parts ? (
        <RecitedParts key={takeKey} {...{ parts, listening, pins, onPin }} />
      ) : (
        <RecitedWords {...{ exercise, pins, onPin }} />
      )}
      {model && (
        <Labelled label={t('model')}>
          <AudioPlayer key={takeKey} audio={model} />
        </Labelled>
      )}
    </>
  );
}
