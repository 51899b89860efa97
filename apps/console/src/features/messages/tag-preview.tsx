import type { MessageTag } from '@icc/api';
import type { HomeworkDraft, Language, LessonDraft } from '@icc/domain';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useQueries } from '../../platform';
import { Loaded, StudentPreview } from '../../ui';
import { useDraftScene } from '../courses/lesson-editor/draft/use-draft-scene';

export interface TagProps {
  tag: MessageTag;
  courseLanguage: Language;
}

/** Otherwise the editor could later open on this copy, after a colleague has changed it. */
const NOT_KEPT = { gcTime: 0 };

function Preview({
  draft,
  tag,
  courseLanguage,
}: TagProps & { draft: LessonDraft | HomeworkDraft }) {
  const { t } = useTranslation('messages');
  const scene = useDraftScene(draft, tag.exercise?.id ?? null);
  const editor = tag.type === 'lesson' ? `/lessons/${tag.id}` : `/homework/${tag.id}/edit`;
  return (
    <>
      <StudentPreview scene={scene} courseLanguage={courseLanguage} frame="plain" />

      <Button component={Link} to={editor} variant="default" m="sm">
        {t(`tag.edit.${tag.type}`)}
      </Button>
    </>
  );
}

function TaggedLesson(props: TagProps) {
  const input = { lessonId: props.tag.id };
  const query = useQuery(useQueries().courses.lessonDraft.queryOptions({ input, ...NOT_KEPT }));
  return <Loaded query={query}>{({ draft }) => <Preview draft={draft} {...props} />}</Loaded>;
}

function TaggedHomework(props: TagProps) {
  const input = { homeworkId: props.tag.id };
  const query = useQuery(useQueries().homework.homeworkDraft.queryOptions({ input, ...NOT_KEPT }));
  return <Loaded query={query}>{({ draft }) => <Preview draft={draft} {...props} />}</Loaded>;
}

/** What a question is about, as it now stands in its editor. */
export const TagPreview = (props: TagProps) =>
  props.tag.type === 'lesson' ? <TaggedLesson {...props} /> : <TaggedHomework {...props} />;
