import type { Verdict } from '@icc/domain';
import { SIZE, SPACE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TextField } from '../../ui';
import { useKeyboardField } from '../keyboard/use-keyboard-field';
import { ContentText, useContentType } from './content-text';
import { UNASSISTED, type TypedField } from './typed-fields';
import { usePartStyles, useVerdictName, VerdictTab } from './verdict';

/** A typed answer that can no longer change. */
export function GivenText({ value, verdict }: { value: string; verdict?: Verdict }) {
  const { t } = useTranslation('players');
  const looks = usePartStyles();
  const nameOf = useVerdictName();
  return (
    <View
      role="group"
      aria-label={nameOf(t('answer'), verdict)}
      style={[looks.part, styles.given, verdict && looks[verdict]]}
    >
      <ContentText text={value || t('noAnswer')} tone={value ? 'text' : 'muted'} />
      {verdict && <VerdictTab verdict={verdict} />}
    </View>
  );
}

interface AnswerFieldProps extends TypedField {
  maxLength: number;
  minHeight: number;
}

function AnswerInput({ value, onChange, maxLength, minHeight }: AnswerFieldProps) {
  const { t } = useTranslation('players');
  const [textHeight, setTextHeight] = useState(0);
  return (
    <TextField
      {...UNASSISTED}
      {...useKeyboardField({ value, onChange, maxLength })}
      multiline
      // A browser would start with two rows. On a phone, this would be the most it shows.
      numberOfLines={Platform.select({ web: 1 })}
      hideLabel
      placeholder={t('writeHere')}
      label={t('yourAnswer')}
      variant={useContentType(value).variant}
      hint={value.length >= maxLength ? t('full', { limit: maxLength }) : undefined}
      onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
      style={{ minHeight: Math.max(minHeight, textHeight) }}
    />
  );
}

/** Room for a sentence or more. */
export function AnswerField(props: AnswerFieldProps) {
  return props.readOnly ? <GivenText {...props} /> : <AnswerInput {...props} />;
}

const styles = StyleSheet.create({
  given: {
    justifyContent: 'center',
    minHeight: SIZE.answerRow,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
