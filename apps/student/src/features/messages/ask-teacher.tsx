import type { MessageTag } from '@icc/api';
import { RADIUS, SPACE } from '@icc/theme';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Homework, Lesson } from '../../offline';
import { Button, IconButton, makeStyles, MostTextScale, PINNED_TEXT_SCALE } from '../../ui';
import { AskSheet } from './ask-sheet';
import type { Topic } from './use-question';

interface AskTeacherProps {
  about: Lesson | Homework;
  exercise?: MessageTag['exercise'];
}

function topicOf({ about, exercise = null }: AskTeacherProps): Topic {
  const { id, title, revisionId } = about;
  const classId = about.class.id;
  return 'dueAt' in about
    ? { classId, homeworkRevisionId: revisionId, tag: { type: 'homework', id, title, exercise } }
    : { classId, lessonRevisionId: revisionId, tag: { type: 'lesson', id, title, exercise } };
}

/** Floats over a lesson. Other screens have their own action pinned there, so it is in the header. */
export function AskTeacher(props: AskTeacherProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  if (props.about.class.isArchived) return null;

  const topic = topicOf(props);
  const opener = {
    icon: MessageCircleQuestionMark,
    label: t('ask.title'),
    onPress: () => setOpen(true),
  };

  return (
    <>
      {props.exercise || topic.homeworkRevisionId ? (
        <IconButton {...opener} style={styles.inHeader} />
      ) : (
        <MostTextScale value={PINNED_TEXT_SCALE}>
          <Button
            {...opener}
            variant="tinted"
            style={[styles.floating, { bottom: bottom + SPACE.md }]}
          />
        </MostTextScale>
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
