import { LIMITS } from '@icc/domain';
import { RADIUS, SIZE } from '@icc/theme';
import { use, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles, useTheme, useTypeStyle } from '../../ui';
import { useKeyboardField } from '../keyboard/use-keyboard-field';
import { ArabicVariant, ContentText, useContentType } from './content-text';
import { UNASSISTED, type TypedField } from './typed-fields';
import { usePartStyles, useVerdictName, VerdictCorner } from './verdict';

interface BlankProps extends TypedField {
  label: string;
}

function BlankInput({ label, value, onChange }: BlankProps) {
  const { colours, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const field = useKeyboardField({ value, onChange, maxLength: LIMITS.shortAnswer });
  const { variant, size } = useContentType(value);
  const { fontFamily, fontSize } = useTypeStyle(variant, { isArabic: variant !== 'body', size });

  return (
    <TextInput
      {...UNASSISTED}
      {...field}
      aria-label={label}
      cursorColor={colours.primary.border}
      keyboardAppearance={scheme}
      allowFontScaling={false}
      onFocus={() => {
        field.onFocus();
        setFocused(true);
      }}
      onBlur={() => setFocused(false)}
      style={[
        StyleSheet.absoluteFill,
        styles.input,
        { fontFamily, fontSize },
        isFocused && styles.focused,
      ]}
    />
  );
}

/** A gap to type in. All start at one width, and grow only with what the student types. */
export function Blank(props: BlankProps) {
  const { label, value, verdict, readOnly } = props;
  const styles = useStyles();
  const looks = usePartStyles();
  const nameOf = useVerdictName();
  const { lineHeight } = useTypeStyle(use(ArabicVariant), { isArabic: true });

  return (
    <View
      role={readOnly ? 'group' : undefined}
      aria-label={readOnly ? nameOf(label, verdict) : undefined}
      style={[looks.part, styles.blank, verdict && looks[verdict]]}
    >
      <View
        aria-hidden={!readOnly}
        style={[styles.text, { minHeight: lineHeight }, !readOnly && styles.unseen]}
      >
        <ContentText text={value} align="center" />
      </View>
      {!readOnly && <BlankInput {...props} />}
      {verdict && <VerdictCorner verdict={verdict} />}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  blank: {
    flexShrink: 1,
    minWidth: 96,
    minHeight: SIZE.target,
    borderColor: colours.outline,
    backgroundColor: colours.background,
  },
  text: { justifyContent: 'center', paddingHorizontal: 12 },
  unseen: { opacity: 0 },
  input: {
    width: '100%',
    padding: 0,
    borderRadius: RADIUS.md - 2,
    color: colours.text,
    textAlign: 'center',
  },
  focused: {
    backgroundColor: colours.primary.tint,
    outlineColor: colours.primary.border,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
}));
