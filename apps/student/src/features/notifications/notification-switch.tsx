import { NEUTRALS, SIZE, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { openSettings } from '../../device/settings';
import { Button, Text, useTheme } from '../../ui';
import { useNotifications } from './use-notifications';

/** White in the dark too, as the system's own switches are. */
const THUMB = NEUTRALS.light.surface;

export function NotificationSwitch() {
  const { t } = useTranslation('notifications');
  const { outline, primary } = useTheme().colours;
  const { isAvailable, isBlocked, isOn, choose } = useNotifications();
  if (!isAvailable) return <Text tone="muted">{t('unavailable')}</Text>;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text aria-hidden>{t('switch')}</Text>
          <Text variant="caption" tone="muted">
            {t(isBlocked ? 'blocked' : 'what')}
          </Text>
        </View>
        <Switch
          aria-label={t('switch')}
          value={isOn}
          disabled={isBlocked}
          trackColor={{ false: outline, true: primary.border }}
          thumbColor={THUMB}
          activeThumbColor={THUMB}
          hitSlop={12}
          onValueChange={choose}
          style={styles.switch}
        />
      </View>
      {isBlocked && openSettings && (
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
