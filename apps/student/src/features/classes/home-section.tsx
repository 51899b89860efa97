import { RADIUS, SIZE, SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, makeStyles, Text } from '../../ui';

/** More would push the classes far down a small phone. */
export const ROWS_ON_HOME = 2;

interface HomeSectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

/** Something that waits for the student, above their classes. */
export function HomeSection({ title, onSeeAll, children }: HomeSectionProps) {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  return (
    <Column style={styles.column}>
      <View role="group" aria-label={title} style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          {onSeeAll && (
            <Button
              variant="plain"
              label={t('home.seeAll')}
              onPress={onSeeAll}
              style={styles.all}
            />
          )}
        </View>
        {children}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  column: { paddingVertical: SPACE.sm },
  card: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: SIZE.target },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 12, paddingEnd: SPACE.sm },
  all: { marginHorizontal: -SPACE.sm },
}));
