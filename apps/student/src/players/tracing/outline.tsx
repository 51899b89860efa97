import type { LetterForm } from '@icc/domain';
import { letterOutline } from '@icc/domain/letter-outline';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui';

export function Outline({ letter, form }: { letter: string; form: LetterForm }) {
  const { line, outline } = useTheme().colours;
  return <Path d={letterOutline(letter, form)} fill={line} stroke={outline} strokeWidth={0.8} />;
}
