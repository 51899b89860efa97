import { splitWords } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { Hint } from './parts/hint';
import { TappableWords } from './parts/tappable-words';
import { toggled } from './parts/toggled';
import { verdictIn } from './parts/verdict';
import type { PlayerProps } from './player';

export function FindWordPlayer(props: PlayerProps<'findWord'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const positions = answer?.positions ?? [];
  const words = splitWords(question.text).map((text, position) => ({
    text,
    isSelected: positions.includes(position),
    verdict: verdictIn(marks, position),
  }));

  return (
    <>
      <TappableWords
        role="checkbox"
        label={t('words')}
        words={words}
        readOnly={readOnly}
        onTap={(position) => onChange({ positions: toggled(positions, position) })}
      />
      {!readOnly && <Hint text={t('hint.findWord')} />}
    </>
  );
}
