import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { useIsCramped } from './text-scale';
import { makeStyles } from './theme';

interface RowParts {
  /** A star or a logo. It gives its room to large text, so the words must say all that it does. */
  ornament?: ReactNode;
  /** Before the words, or above them when text is large. */
  start?: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

function Parts({ ornament, start, end, children }: RowParts) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <>
      {!isCramped && (ornament ?? start)}
      <View style={styles.words}>
        {isCramped && start && <View style={styles.above}>{start}</View>}
        {children}
      </View>
      {end}
    </>
  );
}

/** One line of a list, under a hairline. */
export function Row({ ornament, start, end, children, ...view }: RowParts & ViewProps) {
  return (
    <View {...view} style={[useStyles().row, view.style]}>
      <Parts {...{ ornament, start, end }}>{children}</Parts>
    </View>
  );
}

const CHEVRON = <Icon icon={ChevronRight} size={20} tone="muted" />;

/** A row that is pressed. Unless told otherwise, it is a link and ends in a chevron. */
export function TappableRow(props: RowParts & TappableProps) {
  const { ornament, start, end = CHEVRON, children, ...tappable } = props;
  return (
    <Tappable role="link" {...tappable} style={[useStyles().row, tappable.style]}>
      <Parts {...{ ornament, start, end }}>{children}</Parts>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: 2 },
  above: { alignItems: 'flex-start' },
}));
