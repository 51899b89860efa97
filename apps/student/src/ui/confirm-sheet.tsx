import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmLabel, cancelLabel, destructive, isBusy, onConfirm, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      {sheet.children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          tone={destructive ? 'wrong' : 'primary'}
          isBusy={isBusy}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.sm, marginTop: SPACE.sm } });
