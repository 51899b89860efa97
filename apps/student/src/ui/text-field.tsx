import { textDirection, type Direction } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { useDirection } from './direction';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { useTypeStyle, type TextVariant } from './typography';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers alone, where the screen already says what to type. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  variant?: TextVariant;
  /** By default it follows what is typed. */
  direction?: Direction;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, variant = 'body', direction: given, ...input } = props;
  const { t } = useTranslation();
  const { colours, scheme } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const layout = useDirection();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);

  const direction = given ?? textDirection(input.value ?? '') ?? layout;
  const { lineHeight, ...type } = useTypeStyle(variant, {
    isArabic: direction === 'rtl',
    words: input.value,
  });
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" bold aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={note && noteId}
          accessibilityHint={note}
          placeholderTextColor={colours.mutedText}
          cursorColor={colours.primary.border}
          keyboardAppearance={scheme}
          allowFontScaling={false}
          {...input}
          dir={direction}
          secureTextEntry={input.secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            type,
            // Unlike a text's, an input's left and right are the same on every platform.
            { textAlign: direction === 'rtl' ? 'right' : 'left' },
            // iOS sets a single line off centre when it is given a line height.
            input.multiline
              ? [styles.multiline, { lineHeight }]
              : { minHeight: Math.max(50, lineHeight + SPACE.md) },
            input.style,
          ]}
        />
        {input.secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hideTyping' : 'showTyping')}
            colour={colours.mutedText}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <Text
          id={noteId}
          variant="caption"
          tone={error ? 'wrong' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colours.surface,
    outlineColor: colours.primary.border,
  },
  focused: { borderColor: colours.primary.border, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colours.wrong.border, outlineColor: colours.wrong.border },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 144, paddingVertical: 12, textAlignVertical: 'top' },
}));
