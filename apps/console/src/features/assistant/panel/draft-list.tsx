import type { Outputs } from '@icc/api';
import { Stack, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { Khatam, Row, Rows } from '../../../ui';
import { KIND_ICONS } from '../kinds';

interface DraftListProps {
  drafts: Outputs['assistant']['assistant']['drafts'];
  onOpen: () => void;
}

const opening = (words: string) => words.replace(/^(.{100}\S*)\s.+/su, '$1…');

export function DraftList({ drafts, onOpen }: DraftListProps) {
  const { t } = useTranslation('assistant');
  const formats = useFormats();
  if (drafts.length === 0) return null;

  return (
    <Stack gap="xs">
      <Title order={3} size="h4">
        {t('pending')}
      </Title>
      <Rows label={t('pending')}>
        {drafts.map(({ id, kind, words, createdAt }) => {
          const Icon = KIND_ICONS[kind];
          return (
            <Row
              key={id}
              to={`/drafts/${id}`}
              title={opening(words)}
              facts={[t(`kinds.${kind}`), formats.dateTime(createdAt)]}
              leading={
                <Khatam>
                  <Icon size={16} />
                </Khatam>
              }
              onClick={onOpen}
            />
          );
        })}
      </Rows>
    </Stack>
  );
}
