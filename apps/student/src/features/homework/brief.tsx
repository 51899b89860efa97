import type { HomeworkDraft } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withArabicEnlarged } from '../../players';
import { Text, useLocalise } from '../../ui';
import { AudioPlayer } from '../../ui/media';
import { DueLine } from './due-line';

interface BriefProps {
  homework: Omit<HomeworkDraft, 'exercises'>;
  isHandedIn?: boolean;
  timeZone?: string;
}

/** What the teacher asks for, and by when. */
export function Brief({ homework, isHandedIn, timeZone }: BriefProps) {
  const { title, dueAt, instructions, voice } = homework;
  const { t } = useTranslation('homework');
  const localise = useLocalise();
  const paragraphs = localise(instructions).split('\n').filter(Boolean);

  return (
    <View style={styles.brief}>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {localise(title)}
        </Text>
        {dueAt && <DueLine dueAt={dueAt} isMet={isHandedIn} timeZone={timeZone} />}
      </View>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} direction="auto">
          {withArabicEnlarged(paragraph)}
        </Text>
      ))}
      {voice && <AudioPlayer audio={voice} label={t('voice')} />}
    </View>
  );
}

const styles = StyleSheet.create({ brief: { gap: 12 }, heading: { gap: SPACE.xs } });
