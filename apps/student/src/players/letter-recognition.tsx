import type { Cue } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directed, Text, useLocalise } from '../ui';
import { SoundButton } from '../ui/media';
import { ContentText } from './parts/content-text';
import { CuePicture } from './parts/cue-picture';
import { letterFace } from './parts/faces';
import { OptionList } from './parts/option-list';
import type { PlayerProps } from './player';

function LetterCue({ cue }: { cue: Cue }) {
  const { t } = useTranslation('players');
  const name = useLocalise()(cue.text);
  return (
    <View style={styles.cue}>
      {cue.image && <CuePicture image={cue.image} />}
      {name !== '' && <ContentText text={name} size={32} align="center" />}
      {cue.audio && <SoundButton audio={cue.audio} label={t('listenToLetter')} size={88} />}
    </View>
  );
}

export function LetterRecognitionPlayer(props: PlayerProps<'letterRecognition'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  return (
    <>
      {question.cue ? (
        <LetterCue cue={question.cue} />
      ) : (
        <Text variant="letter" align="center" maxFontSizeMultiplier={1} style={styles.shown}>
          {question.shown}
        </Text>
      )}
      <Directed direction="rtl">
        <OptionList
          isGrid
          options={question.choices.map((choice) => letterFace(choice, 48))}
          chosenIds={answer ? [answer.choiceId] : []}
          onChoose={(choiceId) => onChange({ choiceId })}
          marks={marks}
          readOnly={readOnly}
        />
      </Directed>
    </>
  );
}

const styles = StyleSheet.create({
  cue: { alignItems: 'center', gap: SPACE.sm },
  // The letter's tall line is margin enough.
  shown: { marginVertical: -SPACE.lg },
});
