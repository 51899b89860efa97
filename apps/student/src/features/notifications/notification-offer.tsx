import { SPACE } from '@icc/theme';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../ui';
import { useNotifications } from './use-notifications';

/** Comes before the system's question, which can be put only once, and goes with either answer. */
export function NotificationOffer() {
  const { t } = useTranslation('notifications', { keyPrefix: 'offer' });
  const { isUnasked, choose } = useNotifications();
  if (!isUnasked) return null;

  return (
    <Notice icon={Bell} message={t('message')}>
      <View style={styles.answers}>
        <Button variant="plain" label={t('decline')} onPress={() => choose(false)} />
        <Button variant="outlined" label={t('accept')} onPress={() => choose(true)} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
});
