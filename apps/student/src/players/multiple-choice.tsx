import { useTranslation } from 'react-i18next';
import { useItemFaces } from './parts/faces';
import { Hint } from './parts/hint';
import { OptionList } from './parts/option-list';
import { toggled } from './parts/toggled';
import type { PlayerProps } from './player';

export function MultipleChoicePlayer(props: PlayerProps<'multipleChoice'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const { choices, several } = question;
  const chosenIds = answer?.choiceIds ?? [];

  return (
    <>
      <OptionList
        options={useItemFaces(choices)}
        role={several ? 'checkbox' : 'radio'}
        isGrid={choices.every(({ image, audio }) => image && !audio)}
        chosenIds={chosenIds}
        onChoose={(id) => onChange({ choiceIds: several ? toggled(chosenIds, id) : [id] })}
        marks={marks}
        readOnly={readOnly}
      />
      {several && !readOnly && <Hint text={t('hint.several')} />}
    </>
  );
}
