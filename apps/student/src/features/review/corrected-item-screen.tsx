import type { CorrectedItem } from '@icc/api';
import { isKind, mediaIdsIn } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { usePendingWork } from '../../offline';
import { OutcomeBadge, UpdateNotice } from '../../players';
import { goBack, Header, Screen, useLocalise } from '../../ui';
import { DeliveryAction } from '../work/delivery';
import { CorrectedAnswer } from '../work/result/marked-answers';
import { RedoButton } from './feedback/teachers-feedback';
import { ItemGate } from './item-gate';

function Corrected({ item }: { item: CorrectedItem }) {
  const { t } = useTranslation('review');
  const localise = useLocalise();
  const { exercise, attempt, source } = item;
  const { feedback } = attempt;
  const upload = usePendingWork().filter(({ id }) => mediaIdsIn(attempt.answer).includes(id));

  return (
    <Screen
      ground="surface"
      header={
        <Header
          overline={t(`source.${source.type}`)}
          title={localise(source.title)}
          onBack={() => goBack('/corrections')}
        />
      }
      footer={
        feedback?.isHandedBack && <RedoButton attemptId={attempt.id} feedbackId={feedback.id} />
      }
    >
      <OutcomeBadge outcome={attempt.outcome} />
      <DeliveryAction unsent={upload} />
      {isKind(exercise.kind) ? (
        <CorrectedAnswer item={item} offersRedo={false} />
      ) : (
        <UpdateNotice />
      )}
    </Screen>
  );
}

export const CorrectedItemScreen = () => <ItemGate>{(item) => <Corrected item={item} />}</ItemGate>;
