import { RATINGS, type PortionKind, type Rating } from '@icc/domain';
import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import styles from '../../review/marker/marker.module.css';
import { LOOKS } from '../portion-badge';

interface RatingBarProps {
  kind: PortionKind;
  onRate: (rating: Rating) => void;
}

export function RatingBar({ kind, onRate }: RatingBarProps) {
  const { t } = useTranslation('hifz');
  return (
    <div role="group" aria-label={t('hear.rate')} className={styles.actions}>
      {kind === 'sabaq' && (
        <Text size="xs" c="dimmed" ta="center" w="100%">
          {t('hear.declares')}
        </Text>
      )}
      <SimpleGrid minColWidth="4.25rem" autoFlow="auto-fit" spacing={6} w="100%">
        {RATINGS.map((rating) => {
          const [colour, Icon] = LOOKS[rating];
          return (
            <Button
              key={rating}
              variant="light"
              color={colour}
              h={60}
              px={0}
              // The second half of a double tap would rate the next student unheard.
              onClick={({ detail }) => detail < 2 && onRate(rating)}
            >
              <Stack component="span" gap={4} align="center">
                <Icon size={20} />
                {t(`rating.${rating}`)}
              </Stack>
            </Button>
          );
        })}
      </SimpleGrid>
    </div>
  );
}
