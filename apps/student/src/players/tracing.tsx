import { checkTrace, glyphText, LIMITS, type TraceCheck } from '@icc/domain';
import { SIZE, SPACE } from '@icc/theme';
import Eraser from 'lucide-react-native/icons/eraser';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../device/motion';
import { Button, Text, useAnnouncement, useTheme } from '../ui';
import type { PlayerProps } from './player';
import { Guide } from './tracing/guide';
import { Ink } from './tracing/ink';
import { letterWindow } from './tracing/letter-window';
import { MissingParts } from './tracing/missing-parts';
import { ModelReplay } from './tracing/model-replay';
import { Slate } from './tracing/slate';

function NextStep({ check, strokeCount }: { check: TraceCheck; strokeCount: number }) {
  const { t } = useTranslation('media', { keyPrefix: 'tracing' });

  function word({ fault, missingDots }: TraceCheck) {
    if (strokeCount === 0) return t('hint.start');
    if (!fault) return t('hint.complete');
    if (strokeCount >= LIMITS.strokes) return t('hint.full');
    return fault === 'dotsMissing' ? t(fault, { count: missingDots.length }) : t(`hint.${fault}`);
  }

  const hint = word(check);
  useAnnouncement(strokeCount > 0 ? hint : undefined);
  return (
    <View role="status" style={styles.hint}>
      <Text align="center" tone={strokeCount > 0 ? 'text' : 'muted'} bold={!check.fault}>
        {hint}
      </Text>
    </View>
  );
}

export function TracingPlayer(props: PlayerProps<'tracing'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('media', { keyPrefix: 'tracing' });
  const { colours } = useTheme();
  const { shape } = question;
  const strokes = answer?.strokes ?? [];
  const check = useMemo(() => checkTrace(shape, answer?.strokes ?? []), [shape, answer]);

  const isBlank = strokes.length === 0;
  const hasModel = question.model.length > 0 && !readOnly;
  const prefersStillness = useReducedMotion();
  const [isReplaying, setIsReplaying] = useState(isBlank && !prefersStillness);
  const showsModel = hasModel && isReplaying;
  const endReplay = () => setIsReplaying(false);

  const verdict = marks?.[0]?.verdict;
  const inkColour = colours[verdict === 'right' || verdict === 'wrong' ? verdict : 'primary'].text;

  return (
    <View style={styles.player}>
      <Slate
        label={t('canvas', { letter: glyphText(question) })}
        shown={letterWindow(shape)}
        inkColour={inkColour}
        canDraw={!readOnly && strokes.length < LIMITS.strokes}
        onTouch={endReplay}
        onStroke={(stroke) => onChange({ strokes: [...strokes, stroke] })}
      >
        <Guide letter={question.letter} form={question.form} shape={shape} />
        {showsModel ? (
          <ModelReplay model={question.model} onEnd={endReplay} />
        ) : (
          <>
            {!isBlank && <MissingParts check={check} />}
            <Ink strokes={strokes} stroke={inkColour} />
          </>
        )}
      </Slate>
      {!readOnly && (
        <>
          <NextStep check={check} strokeCount={strokes.length} />
          <View style={styles.tools}>
            <Button
              label={t('undo')}
              icon={Undo2}
              variant="plain"
              disabled={isBlank}
              onPress={() => onChange({ strokes: strokes.slice(0, -1) })}
            />
            <Button
              label={t('clear')}
              icon={Eraser}
              variant="plain"
              disabled={isBlank}
              onPress={() => onChange({ strokes: [] })}
            />
            {hasModel && (
              <Button
                label={t('showMe')}
                icon={Play}
                variant="plain"
                onPress={() => setIsReplaying(true)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: SPACE.xs },
  hint: { minHeight: SIZE.target, justifyContent: 'center' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.sm },
});
