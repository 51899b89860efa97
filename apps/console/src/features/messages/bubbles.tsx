import type { Message } from '@icc/api';
import type { Language } from '@icc/domain';
import { Divider, Group, Paper, Text } from '@mantine/core';
import { Megaphone } from 'lucide-react';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../platform';
import { AudioPlayer } from '../../ui/media';
import styles from './messages.module.css';
import { TagButton } from './tag-button';

interface BubblesProps {
  /** Newest first. */
  messages: Message[];
  courseLanguage: Language;
}

export function Bubbles({ messages, courseLanguage }: BubblesProps) {
  const { t } = useTranslation('messages');
  const formats = useFormats();
  const inOrder = [...messages].reverse();
  const days = inOrder.map(({ sentAt }) => formats.date(sentAt));

  return inOrder.map(({ id, kind, tag, voice, body, teacherName, sentAt }, index) => (
    <Fragment key={id}>
      {days[index] !== days[index - 1] && <Divider label={days[index]} my="xs" />}
      <article className={styles.bubble} data-kind={kind}>
        {kind === 'announcement' && (
          <Group gap={6} c="var(--icc-secondary-text)" fz="xs" fw={700}>
            <Megaphone size={14} />
            {t('toClass')}
          </Group>
        )}
        {tag && <TagButton tag={tag} courseLanguage={courseLanguage} />}
        {voice && (
          <Paper p={6} pe="xs" radius="sm">
            <AudioPlayer audio={voice} />
          </Paper>
        )}
        {body && (
          <Text dir="auto" ta="start">
            {body}
          </Text>
        )}
        <Text size="xs" c="dimmed" ta="end">
          {teacherName && (
            <>
              <bdi>{teacherName}</bdi>
              {' · '}
            </>
          )}
          <time dateTime={sentAt}>{formats.clock(sentAt)}</time>
        </Text>
      </article>
    </Fragment>
  ));
}
