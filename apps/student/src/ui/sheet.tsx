import { directionOf } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n';
import { IconButton } from './button';
import { Directed } from './direction';
import { Text } from './text';
import { MostTextScale } from './text-scale';
import { makeStyles } from './theme';
import { useIsTablet } from './use-is-tablet';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A panel at the foot of a phone, and a dialog in the middle of a tablet. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { top, bottom } = useSafeAreaInsets();
  const direction = directionOf(useLanguage());

  // It may be opened from a header, whose limit on text is not its own.
  const content = (
    <MostTextScale value={Infinity}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t('close')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </MostTextScale>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isTablet && styles.centred, { paddingTop: top + SPACE.xxl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Directed
          direction={direction}
          style={[styles.panel, isTablet ? styles.dialog : { paddingBottom: bottom }]}
        >
          {content}
        </Directed>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  dialog: { width: 460, marginBottom: SPACE.xxl, borderRadius: RADIUS.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 12,
    paddingStart: SPACE.lg,
    paddingEnd: 12,
  },
  title: { flex: 1, paddingTop: SPACE.sm },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
