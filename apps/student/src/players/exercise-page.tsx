import { SPACE } from '@icc/theme';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActionBar, Screen } from '../ui';
import { Dock } from './dock';
import { ArabicKeyboard } from './keyboard/arabic-keyboard';
import { activeField, useKeyboard } from './keyboard/keyboard-store';
import { KeyboardToggle } from './keyboard/keyboard-toggle';

/** The system does this for its own keyboard, but knows nothing of ours. */
function scrollToField(scroller: ScrollView | null, content: View | null) {
  if (!scroller || !content || !useKeyboard.getState().isChosen) return;
  scroller.getNativeScrollRef()?.measure((_x, _y, _width, room) => {
    activeField()?.input?.measureLayout(content, (_left, top, _fieldWidth, height) => {
      scroller.scrollTo({ y: Math.max(top + height + SPACE.xl - room, 0), animated: false });
    });
  });
}

interface ExercisePageProps {
  header: ReactNode;
  /** Above the action. */
  notice?: ReactNode;
  action: ReactNode;
  lesserAction?: ReactNode;
  children: ReactNode;
}

/** A screen for one exercise, with the Arabic keyboard docked above its pinned action. */
export function ExercisePage({
  header,
  notice,
  action,
  lesserAction,
  children,
}: ExercisePageProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [docked, dock] = useState<ReactNode>(null);
  const typedIn = useKeyboard(({ isChosen, active }) => isChosen && active);
  useEffect(() => scrollToField(scroller.current, content.current), [typedIn]);

  const footer = (
    <>
      {docked}
      {notice}
      <ArabicKeyboard />
      <ActionBar start={lesserAction} between={<KeyboardToggle />}>
        {action}
      </ActionBar>
    </>
  );

  return (
    <Screen ground="surface" header={header} footer={footer} scrollRef={scroller}>
      <View
        ref={content}
        onLayout={() => scrollToField(scroller.current, content.current)}
        style={styles.content}
      >
        <Dock value={dock}>{children}</Dock>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
