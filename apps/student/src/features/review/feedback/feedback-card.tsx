import type { Feedback } from '@icc/api';
import { isFilled, recordingsIn, type AnswerOf, type PublishedExercise } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Text } from '../../../ui';
import { AudioPlayer } from '../../../ui/media';
import { Pins } from './pins';

interface FeedbackCardProps {
  exercise: PublishedExercise;
  answer: AnswerOf | null;
  feedback: Feedback;
}

/** What a teacher said about one take. It needs no student, so the console can frame it. */
export function FeedbackCard({ exercise, answer, feedback }: FeedbackCardProps) {
  const { t } = useTranslation(['review', 'work']);
  const styles = useStyles();
  const { teacherName, grade, isHandedBack, text, voice, pins } = feedback;
  const hasReply = isFilled(text) || voice !== null || pins.length > 0;

  return (
    <View role="group" aria-label={t('feedback')} style={styles.card}>
      <View style={styles.head}>
        <Icon icon={MessageSquareText} size={20} tone="primary" />
        <Text variant="label" tone="primary" style={styles.name}>
          {teacherName ?? t('yourTeacher')}
        </Text>
        <Text variant="label" tone="primary">
          {isHandedBack && t('handedBack')}
          {grade !== null && t('work:result.points', { score: grade, points: exercise.points })}
        </Text>
      </View>
      {hasReply && (
        <View style={styles.reply}>
          {isFilled(text) && <Text direction="auto">{text}</Text>}
          {voice && <AudioPlayer audio={voice} label={t('voiceReply')} />}
          {pins.length > 0 && (
            <Pins exercise={exercise} pins={pins} recordings={recordingsIn(answer)} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: { overflow: 'hidden', borderWidth: 1, borderColor: colours.line, borderRadius: RADIUS.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 12,
    backgroundColor: colours.primary.tint,
  },
  name: { flexGrow: 1, maxWidth: '88%' },
  reply: { gap: 12, padding: 12 },
}));
