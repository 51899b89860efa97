import type { Feedback, MarkedItem } from '@icc/api';
import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork, useStudent } from '../../../offline';
import { Button, Notice } from '../../../ui';
import { ArchivedNotice } from '../../classes/archived';
import { useJoinedClass } from '../../classes/use-joined-class';
import { DeliveryAction } from '../../work/delivery';
import { KeepCorrectedItem } from '../keep-corrected-item';
import { FeedbackCard } from './feedback-card';

const useClassId = () => useLocalSearchParams<{ classId: string }>().classId;

function NoteSeen({ feedback: { id: feedbackId } }: { feedback: Feedback }) {
  const { outbox } = useStudent();
  const classId = useClassId();
  useEffect(() => {
    const write = { type: 'seeFeedback', payload: { classId, feedbackId } } as const;
    // On a full disk it merely stays new.
    outbox.add(write, { id: feedbackId }).catch(() => undefined);
  }, [outbox, classId, feedbackId]);
  return null;
}

export function RedoButton({ attemptId, feedbackId }: { attemptId: string; feedbackId: string }) {
  const { t } = useTranslation('review');
  const classId = useClassId();
  const isArchived = useJoinedClass(classId)?.isArchived;
  const unsent = usePendingWork().filter(
    (write) => write.type === 'redoAttempt' && write.payload.attemptId === attemptId,
  );

  if (unsent.length > 0) {
    return (
      <Notice tone="awaiting" message={t('redone')}>
        <DeliveryAction unsent={unsent} />
      </Notice>
    );
  }
  if (isArchived) return <ArchivedNotice />;
  return (
    <>
      <KeepCorrectedItem classId={classId} attemptId={attemptId} feedbackId={feedbackId} />
      <Button
        icon={Repeat}
        label={t('redo')}
        onPress={() => router.push(`/classes/${classId}/corrections/${attemptId}/redo`)}
      />
    </>
  );
}

interface TeachersFeedbackProps extends MarkedItem {
  /** In the console's frame, where nobody is signed in. */
  forTeacher?: boolean;
  /** False on a screen with its own way to answer again. */
  offersRedo?: boolean;
}

/** The teacher's mark and reply, wherever marked work is shown. */
export function TeachersFeedback(props: TeachersFeedbackProps) {
  const { exercise, attempt, forTeacher = false, offersRedo = !forTeacher } = props;
  const { id, answer, feedback } = attempt;
  if (!feedback) return null;

  return (
    <>
      <FeedbackCard exercise={exercise} answer={answer} feedback={feedback} />
      {!forTeacher && !feedback.isSeen && <NoteSeen feedback={feedback} />}
      {offersRedo && feedback.isHandedBack && (
        <RedoButton attemptId={id} feedbackId={feedback.id} />
      )}
    </>
  );
}
