import { RADIUS, SPACE } from '@icc/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Cover, Khatam, Row, Text } from '../../ui';
import { JoinButton } from './join-button';

const PROMISES = [
  { name: 'study', icon: BookOpen },
  { name: 'practise', icon: Mic },
  { name: 'private', icon: ShieldCheck },
] as const;

/** Home before any class is joined. */
export function FirstSteps() {
  const { t } = useTranslation('classes');
  return (
    <>
      <Cover style={styles.cover}>
        <Text role="heading" aria-level={2} variant="title" tone="onCover">
          {t('empty.title')}
        </Text>
        <Text tone="onCover">{t('empty.message')}</Text>
      </Cover>
      <JoinButton />

      {PROMISES.map(({ name, icon }) => (
        <Row
          key={name}
          ornament={<Khatam size={52} tone="secondary" icon={icon} />}
          style={styles.promise}
        >
          <Text variant="label">{t(`empty.${name}.title`)}</Text>
          <Text variant="caption" tone="muted">
            {t(`empty.${name}.message`)}
          </Text>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.lg },
  promise: { paddingVertical: 0, borderTopWidth: 0 },
});
