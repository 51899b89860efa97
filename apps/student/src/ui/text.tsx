import { hasArabic, type Direction } from '@icc/domain';
import { Children, createContext, isValidElement, memo, use, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { sentenceDirection } from '../i18n';
import { useDirection } from './direction';
import { inkColour, type Ink } from './ink';
import { useTheme } from './theme';
import { isArabicVariant, useTypeStyle, type TextVariant } from './typography';

type Align = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  /** For text on a fill, in place of `tone`. */
  colour?: string;
  bold?: boolean;
  size?: number;
  align?: Align;
  /**
   * Makes it a paragraph that starts at its own edge, as the Arabic variants do. Without it, the
   * words still run their own way, but line up with the layout around them.
   */
  direction?: Direction | 'auto';
}

/** Text inside text takes on whatever it doesn't set itself. */
const OuterVariant = createContext<TextVariant | null>(null);

const wordsOf = (node: ReactNode): string =>
  Children.toArray(node)
    .map((child) => {
      if (isValidElement<{ children?: ReactNode }>(child)) return wordsOf(child.props.children);
      return typeof child === 'string' ? child : '';
    })
    .join('');

function textAlign(align: Align, paragraph: Direction, layout: Direction) {
  if (align === 'center') return align;
  // To a phone, "left" means the start of the layout. To a browser it means left.
  const startsLeft = paragraph === (Platform.OS === 'web' ? 'ltr' : layout);
  return startsLeft === (align === 'start') ? 'left' : 'right';
}

function Paragraph(props: TextProps) {
  const { variant = 'body', tone = 'text', align = 'start', ...others } = props;
  const { colour, bold, size, direction: given, style, children, ...native } = others;
  const theme = useTheme();
  const layout = useDirection();
  const words = wordsOf(children);
  const mostScale = native.maxFontSizeMultiplier;
  const type = useTypeStyle(variant, { isArabic: hasArabic(words), words, bold, size, mostScale });

  const own = given ?? (isArabicVariant(variant) ? 'rtl' : undefined);
  const direction = own && own !== 'auto' ? own : (sentenceDirection(words) ?? layout);
  const look = {
    color: colour ?? inkColour(theme, tone),
    textAlign: textAlign(align, own ? direction : layout, layout),
    writingDirection: direction,
  } as const;

  return (
    <OuterVariant value={variant}>
      <NativeText {...native} dir={direction} allowFontScaling={false} style={[type, look, style]}>
        {children}
      </NativeText>
    </OuterVariant>
  );
}

function Span({ outer, ...props }: TextProps & { outer: TextVariant }) {
  const { variant, tone, colour, bold, size, style, ...native } = props;
  const theme = useTheme();
  const words = wordsOf(native.children);
  const type = useTypeStyle(variant ?? outer, { isArabic: hasArabic(words), words, bold, size });
  const color = colour ?? (tone && inkColour(theme, tone));

  return (
    <NativeText
      {...native}
      allowFontScaling={false}
      style={[
        bold !== undefined && { fontFamily: type.fontFamily },
        (variant ?? size) !== undefined && { ...type, top: 0 },
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

export const Text = memo(function Text(props: TextProps) {
  const outer = use(OuterVariant);
  return outer ? <Span {...props} outer={outer} /> : <Paragraph {...props} />;
});
