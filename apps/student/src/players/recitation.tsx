import { directionOf, passageText, recitationSource, type Citation } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../i18n';
import { Icon, makeStyles, Text } from '../ui';
import { PassageView } from '../ui/quran/passage-view';
import type { PlayerProps } from './player';
import { ModelAudio } from './recorder/model-audio';
import { Recorder } from './recorder/recorder';
import { WordsToSay } from './recorder/words-to-say';

/** About three lines of vowelled Arabic on a small phone. */
const LONGEST_SHORT_TEXT = 140;

function FromMemory({ citation }: { citation: Citation | undefined }) {
  const { t } = useTranslation('media', { keyPrefix: 'recitation' });
  const styles = useStyles();
  const script = directionOf(useLanguage()) === 'rtl' ? 'arabic' : 'latin';
  const cite = ({ suraName, from, to }: Citation) =>
    t(from === to ? 'aya' : 'ayat', { sura: suraName[script], from, to });

  return (
    <View style={styles.hidden}>
      <Icon icon={EyeOff} size={28} tone="secondary" />
      {citation && (
        <Text variant="heading" align="center">
          {cite(citation)}
        </Text>
      )}
      <Text align="center">{t('fromMemory')}</Text>
    </View>
  );
}

export function RecitationPlayer({ question, answerKey, ...answering }: PlayerProps<'recitation'>) {
  const { readOnly } = answering;
  // Practice carries its key, but hidden words show only once the recitation is sent.
  const { passage, text, audio } = recitationSource({ question, key: readOnly ? answerKey : null });
  const words = passage ? passageText(passage) : text;
  // Under a long text, the student would have to start recording and then scroll back up.
  const recordsFirst = words.length > LONGEST_SHORT_TEXT;

  const shown = passage ? <PassageView passage={passage} /> : <WordsToSay text={text} />;
  return (
    <>
      {words === '' && question.hideText && <FromMemory citation={question.citation} />}
      {words !== '' && !recordsFirst && shown}
      {audio && <ModelAudio audio={audio} readOnly={readOnly} />}
      <Recorder {...answering} />
      {recordsFirst && shown}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  hidden: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colours.secondary.tint,
  },
}));
