import type { Course, PreviewScene } from '@icc/api';
import { newLessonDraft, type Block } from '@icc/domain';
import { Box } from '@mantine/core';
import { useMemo } from 'react';
import { StudentPreview } from '../../../ui';

/** A block with no words to point at, drawn by the student app itself. */
export function BlockPreview({ block, course }: { block: Block; course: Course }) {
  const scene = useMemo(
    (): PreviewScene => ({
      type: 'lesson',
      draft: { ...newLessonDraft(course.title), blocks: [block] },
      focusId: null,
    }),
    [block, course.title],
  );
  return (
    <Box h="24rem" flex="1 1 auto">
      <StudentPreview frame="plain" scene={scene} courseLanguage={course.language} />
    </Box>
  );
}
