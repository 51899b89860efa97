import { SPACE } from '@icc/theme';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../ui';
import { OptionList } from './parts/option-list';
import type { PlayerProps } from './player';

// A tick and a cross would read as verdicts.
const SIDES = [
  { id: 'true', icon: ThumbsUp },
  { id: 'false', icon: ThumbsDown },
] as const;

export function TrueFalsePlayer({ answer, onChange, marks, readOnly }: PlayerProps<'trueFalse'>) {
  const { t } = useTranslation('players');
  const options = SIDES.map(({ id, icon }) => ({
    id,
    name: t(id),
    view: (
      <View style={styles.side}>
        <Icon icon={icon} size={32} tone="muted" />
        <Text variant="heading">{t(id)}</Text>
      </View>
    ),
  }));

  return (
    <OptionList
      isGrid
      options={options}
      chosenIds={answer ? [String(answer.value)] : []}
      onChoose={(id) => onChange({ value: id === 'true' })}
      marks={marks}
      readOnly={readOnly}
    />
  );
}

const styles = StyleSheet.create({
  side: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.lg },
});
