import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ExercisePage, ExerciseView, isAnswered } from '../../../players';
import { Button, IconButton, Notice } from '../../../ui';
import { stopMedia } from '../../../ui/media';
import { StepHeader } from '../step-header';
import { useWorkInHand } from '../work-in-hand';
import { Countdown } from './countdown';
import { Overview } from './overview';
import { draftKey, type Sitting } from './sitting';

interface SittingViewProps {
  sitting: Sitting;
  onSend: () => void;
  onClose: () => void;
}

export function SittingView({ sitting, onSend, onClose }: SittingViewProps) {
  const { t } = useTranslation('work');
  const { drafts } = useWorkInHand();
  const { values, isUnsaved } = useStore(drafts.state);
  const items = sitting.exercises.map((exercise) => ({
    exercise,
    answer: values[draftKey(sitting, exercise)]?.answer ?? null,
  }));

  // A test that is taken up again opens at its first open question, or else at its overview.
  const [place, setPlace] = useState(() => {
    const index = items.findIndex(({ exercise, answer }) => !isAnswered(exercise, answer));
    return { index: index === -1 ? items.length - 1 : index, isOverview: index === -1 };
  });
  const { index } = place;
  const goTo = (target: number, isOverview = false) =>
    void stopMedia().then(() => setPlace({ index: target, isOverview }));

  const item = items[index];
  const countdown = sitting.minutes !== null && <Countdown sitting={sitting} />;

  if (place.isOverview || !item) {
    return <Overview {...{ items, countdown, onSend }} onOpen={goTo} onBack={() => goTo(index)} />;
  }

  const isLast = index === items.length - 1;
  const tools = (
    <>
      {countdown}
      <IconButton
        icon={ListChecks}
        label={t('test.allQuestions')}
        style={styles.inHeader}
        onPress={() => goTo(index, true)}
      />
    </>
  );
  const previous = index > 0 && (
    <IconButton
      variant="outlined"
      size={52}
      icon={ArrowLeft}
      label={t('test.previous')}
      onPress={() => goTo(index - 1)}
    />
  );

  return (
    <ExercisePage
      key={index}
      header={<StepHeader number={index + 1} total={items.length} onClose={onClose} end={tools} />}
      notice={isUnsaved && <Notice tone="wrong" message={t('notSaved')} />}
      lesserAction={previous}
      action={
        <Button
          variant={isAnswered(item.exercise, item.answer) ? 'filled' : 'tinted'}
          label={t(isLast ? 'test.review' : 'test.next')}
          endIcon={ArrowRight}
          onPress={() => (isLast ? goTo(index, true) : goTo(index + 1))}
        />
      }
    >
      <ExerciseView
        {...item}
        onChange={(answer) => void drafts.set(draftKey(sitting, item.exercise), { answer })}
      />
    </ExercisePage>
  );
}

const styles = StyleSheet.create({ inHeader: { marginEnd: -12 } });
