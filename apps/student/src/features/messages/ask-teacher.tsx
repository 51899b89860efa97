import type { MessageTag } from '@icc/api';
import { RADIUS, SPACE } from '@icc/theme';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Lesson } from '../../offline';
import { Button, IconButton, makeStyles } from '../../ui';
import { AskSheet } from './ask-sheet';

interface AskTeacherProps {
  lesson: Lesson;
  exercise?: MessageTag['exercise'];
}

/** Floats over a lesson. On an exercise, whose action is pinned there, it sits in the header. */
export function AskTeacher({ lesson, exercise = null }: AskTeacherProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  if (lesson.class.isArchived) return null;

  const topic = {
    classId: lesson.class.id,
    lessonRevisionId: lesson.revisionId,
    tag: { lessonId: lesson.id, title: lesson.title, exercise },
  };
  const opener = {
    icon: MessageCircleQuestionMark,
    label: t('ask.title'),
    onPress: () => setOpen(true),
  };

  return (
    <>
      {exercise ? (
        <IconButton {...opener} style={styles.inHeader} />
      ) : (
        <Button
          {...opener}
          variant="tinted"
          style={[styles.floating, { bottom: bottom + SPACE.md }]}
        />
      )}
      <AskSheet topic={topic} isOpen={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  inHeader: { marginEnd: -12 },
  floating: {
    position: 'absolute',
    end: SPACE.md,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderColor: colours.primary.border,
    borderRadius: RADIUS.round,
    boxShadow: `0 6px 16px -6px ${colours.scrim}`,
  },
}));
