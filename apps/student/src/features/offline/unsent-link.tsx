import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingWork } from '../../offline';
import { Button } from '../../ui';

export function UnsentLink() {
  const { t } = useTranslation('offline', { keyPrefix: 'unsent' });
  return (
    <Button
      variant="plain"
      endIcon={ChevronRight}
      label={t(usePendingWork().length > 0 ? 'see' : 'allSent')}
      onPress={() => router.push('/unsent')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'space-between', paddingHorizontal: 0 },
});
