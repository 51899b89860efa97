import { SPACE } from '@icc/theme';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Directed } from '../../ui';
import { directionRuns, useContentDirection } from './content-direction';

interface WordFlowProps extends ViewProps {
  words: { text: string; view: ReactNode }[];
}

/** A sentence whose words are views, so that each can be a control. */
export function WordFlow({ words, style, ...props }: WordFlowProps) {
  const direction = useContentDirection(words.map(({ text }) => text));
  const against = direction === 'rtl' ? 'ltr' : 'rtl';
  const keyed = words.map(({ text, view }, place) => ({
    text,
    view: <Fragment key={place}>{view}</Fragment>,
  }));

  return (
    <Directed {...props} direction={direction} style={[styles.flow, style]}>
      {directionRuns(keyed, direction).flatMap((run, index) => {
        const views = run.map(({ view }) => view);
        if (run.length === 1) return views;
        return (
          <Directed key={`run${index}`} direction={against} style={styles.flow}>
            {views}
          </Directed>
        );
      })}
    </Directed>
  );
}

const styles = StyleSheet.create({
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: 12,
    maxWidth: '100%',
  },
});
