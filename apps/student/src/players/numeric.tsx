import { LIMITS, readNumber } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField, useLocalise } from '../ui';
import { GivenText } from './parts/answer-field';
import { UNASSISTED } from './parts/typed-fields';
import { verdictIn } from './parts/verdict';
import type { PlayerProps } from './player';

// An iPhone's decimal pad has no minus sign, in the app or in its browser.
const KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** The start of a number, such as a lone minus sign, is no mistake yet. */
const hasSubstance = (text: string) => /[\p{L}\p{N}]/u.test(text);

export function NumericPlayer(props: PlayerProps<'numeric'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const unit = useLocalise()(question.unit);
  const text = answer?.text ?? '';

  if (readOnly) {
    const value = text && `${text} ${unit}`.trim();
    return <GivenText value={value} verdict={verdictIn(marks, 'number')} />;
  }

  function problem() {
    const { status } = readNumber(text);
    if (status === 'invalid' && hasSubstance(text)) return t('numeric.invalid');
    if (status !== 'ambiguous') return undefined;
    const written = (separator: string) => text.trim().replace(/[,،]/, separator);
    return t('numeric.ambiguous', { whole: written(''), decimal: written('.') });
  }

  return (
    <TextField
      {...UNASSISTED}
      label={unit ? t('numeric.withUnit', { unit }) : t('yourAnswer')}
      variant="display"
      direction="ltr"
      keyboardType={KEYPAD}
      maxLength={LIMITS.tile}
      value={text}
      onChangeText={(typed) => onChange({ text: typed })}
      error={problem()}
      style={{ textAlign: 'center' }}
    />
  );
}
