import type { MarkedItem } from '@icc/api';
import { isKind } from '@icc/domain';
import { SPACE } from '@icc/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AnswerView,
  Correction,
  correctionFor,
  OutcomeBadge,
  Prompt,
  Slips,
  UpdateNotice,
} from '../../../players';
import { Column, List, makeStyles, Text } from '../../../ui';
import { EarlierTakes } from '../../review/feedback/earlier-takes';
import { TeachersFeedback } from '../../review/feedback/teachers-feedback';

interface ItemProps {
  item: MarkedItem;
  forTeacher?: boolean;
  offersRedo?: boolean;
}

export function CorrectedAnswer({
  item: { exercise, attempt },
  forTeacher,
  offersRedo,
}: ItemProps) {
  const { t } = useTranslation('players');
  const solution = correctionFor(exercise, attempt, forTeacher);
  return (
    <>
      <Prompt isCompact kind={exercise.kind} prompt={exercise.prompt} />
      <TeachersFeedback {...{ exercise, attempt, forTeacher, offersRedo }} />
      {(attempt.answer !== null || !solution) && (
        <>
          <Text variant="caption" tone="muted">
            {t(forTeacher ? 'studentsAnswer' : 'yourAnswer')}
          </Text>
          <AnswerView exercise={exercise} answer={attempt.answer} marks={attempt.parts} />
          <Slips parts={attempt.parts} />
        </>
      )}
      {solution && <Correction exercise={exercise} solution={solution} />}
      <EarlierTakes exercise={exercise} attempt={attempt} />
    </>
  );
}

function MarkedQuestion({ number, ...props }: ItemProps & { number: number }) {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const { exercise, attempt } = props.item;
  const title = t('question', { number });
  const isSkipped = attempt.answer === null && attempt.outcome === 'wrong';

  return (
    <Column tabIndex={0} role="group" aria-label={title}>
      <View style={[styles.question, number > 1 && styles.ruled]}>
        <View style={styles.heading}>
          <Text variant="caption" bold tone="muted" style={styles.title}>
            {title}
          </Text>
          {attempt.score !== null && exercise.points > 0 && (
            <Text variant="caption" bold tone="muted">
              {t('result.points', {
                score: Number(attempt.score.toFixed(2)),
                points: exercise.points,
              })}
            </Text>
          )}
          <OutcomeBadge
            outcome={attempt.outcome}
            label={isSkipped ? t('overview.unanswered') : undefined}
          />
        </View>
        {isKind(exercise.kind) ? <CorrectedAnswer {...props} /> : <UpdateNotice />}
      </View>
    </Column>
  );
}

interface MarkedAnswersProps {
  items: MarkedItem[];
  forTeacher?: boolean;
  header?: ReactElement;
  placeholder?: ReactElement;
}

export function MarkedAnswers({
  items,
  forTeacher = false,
  header,
  placeholder,
}: MarkedAnswersProps) {
  return (
    <List
      data={items}
      keyExtractor={({ exercise }) => exercise.revisionId}
      getItemType={({ exercise }) => exercise.kind}
      renderItem={({ item, index }) => (
        <MarkedQuestion item={item} number={index + 1} forTeacher={forTeacher} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Column>{placeholder}</Column>}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  question: { gap: 12, paddingTop: SPACE.lg, paddingBottom: SPACE.xl },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1 },
}));
