import { isFilled, LIMITS } from '@icc/domain';
import { Group, Stack, Text } from '@mantine/core';
import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, VersionInput } from '../../../editors';
import { LanguageTabs } from '../../../ui';
import { useDraft } from './draft/draft-provider';
import styles from './lesson-editor.module.css';

export const TITLE_FIELD_ID = 'lesson-title';

export function Heading({ label }: { label: string }) {
  const { t } = useTranslation('lesson');
  const title = useDraft(({ draft }) => draft.title);
  const language = useDraft((state) => state.language);
  const edit = useDraft((state) => state.edit);
  const writeIn = useDraft((state) => state.writeIn);

  return (
    <Stack gap="xs">
      <VersionInput
        id={TITLE_FIELD_ID}
        aria-label={label}
        placeholder={label}
        variant="unstyled"
        multiline
        classNames={{ input: styles.title }}
        maxLength={LIMITS.title}
        value={title}
        onChange={setter(edit, 'title')}
        onKeyDown={(event: KeyboardEvent) => event.key === 'Enter' && event.preventDefault()}
      />
      <Group gap="xs">
        <Text size="sm" c="dimmed" aria-hidden>
          {t('writingIn')}
        </Text>
        <LanguageTabs
          value={language}
          onChange={writeIn}
          isWritten={(code) => isFilled(title[code])}
        />
      </Group>
    </Stack>
  );
}
