import { SIZE, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { openSettings } from '../../device/settings';
import { Button, Text, useTheme } from '../../ui';
import { useNotifications } from './use-notifications';

export function NotificationSwitch() {
  const { t } = useTranslation('notifications');
  const { outline, primary, surface } = useTheme().colours;
  const { isAvailable, isBlocked, isOn, choose } = useNotifications();
  const note = isBlocked ? 'blocked' : 'what';

  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text aria-hidden>{t('switch')}</Text>
          <Text variant="caption" tone="muted">
            {t(isAvailable ? note : 'unavailable')}
          </Text>
        </View>
        <Switch
          aria-label={t('switch')}
          value={isOn}
          disabled={!isAvailable || isBlocked}
          trackColor={{ false: outline, true: primary.border }}
          thumbColor={surface}
          activeThumbColor={surface}
          hitSlop={12}
          onValueChange={choose}
          style={styles.switch}
        />
      </View>
      {isAvailable && isBlocked && openSettings && (
        <Button variant="outlined" label={t('settings')} onPress={() => void openSettings?.()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.target },
  words: { flex: 1 },
  switch: { height: 28 },
});
