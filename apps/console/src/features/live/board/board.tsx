import type { BoardSource, Course } from '@icc/api';
import { pointableLines, type Block, type Pointer } from '@icc/domain';
import { Button, Group, Text, Title } from '@mantine/core';
import { BookOpen, BookOpenText, Presentation } from 'lucide-react';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitation } from '../../../editors/quran/use-citation';
import { useClient } from '../../../platform';
import { DialogButton, EmptyState } from '../../../ui';
import styles from '../room/room.module.css';
import { useCommand } from '../room/use-command';
import { BlockPicker } from './block-picker';
import { BlockPreview } from './block-preview';
import { PassagePicker } from './passage-picker';
import { PointableText } from './pointable-text';

interface BoardProps {
  sessionId: string;
  course: Course;
  block: Block | null;
  pointer: Pointer | null;
}

/** What is on every student's screen. */
export function Board({ sessionId, course, block, pointer }: BoardProps) {
  const { t } = useTranslation('live', { keyPrefix: 'board' });
  const { api } = useClient();
  const cite = useCitation();
  const showOnBoard = useCommand(api.live.showOnBoard);
  const pointAt = useCommand(api.live.pointAt);
  const lines = useMemo(() => (block ? pointableLines(block) : []), [block]);
  const passage = block?.kind === 'quran' ? block.passage : undefined;

  const show = (onSuccess?: () => void) => (source: BoardSource) =>
    showOnBoard({ sessionId, source }, { onSuccess });
  const point = useCallback(
    (next: Pointer | null) => block && pointAt({ sessionId, boardId: block.id, pointer: next }),
    [sessionId, block, pointAt],
  );

  return (
    <section aria-label={t('label')} className={styles.sheet}>
      <Group gap="xs" className={styles.sheetHead}>
        <Title order={2} size="h5" flex="1 1 6rem">
          {passage ? cite(passage) : t('label')}
        </Title>
        {block && (
          <Button variant="subtle" color="gray" onClick={() => show()({ kind: 'nothing' })}>
            {t('clear')}
          </Button>
        )}
        <Group gap="xs">
          <DialogButton variant="light" icon={BookOpenText} label={t('passage')}>
            {(close) => <PassagePicker shown={passage} onPick={show(close)} />}
          </DialogButton>
          <DialogButton variant="light" icon={BookOpen} label={t('block')}>
            {(close) => <BlockPicker sessionId={sessionId} course={course} onPick={show(close)} />}
          </DialogButton>
        </Group>
      </Group>

      {!block && (
        <Group flex={1}>
          <EmptyState icon={Presentation} title={t('empty')} message={t('emptyHelp')} />
        </Group>
      )}
      {block && lines.length === 0 && <BlockPreview block={block} course={course} />}
      {block && lines.length > 0 && (
        <>
          <div key={block.id} className={styles.sheetBody}>
            <PointableText block={block} lines={lines} pointer={pointer} onPoint={point} />
          </div>
          <Text size="sm" c="dimmed" ta="center" p="xs">
            {t('pointHelp')}
          </Text>
        </>
      )}
    </section>
  );
}
