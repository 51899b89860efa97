import { useQuery } from '@tanstack/react-query';
import { useQueries, useRouteId, useWorkplace } from '../../../platform';
import { Loaded } from '../../../ui';
import { MessageDraft } from './message-draft';
import { SessionDraft } from './session-draft';
import { useOpenDraft, type StoredDraft } from './use-open-draft';
import { HomeworkDraft, LessonDraft } from './written-drafts';

export function DraftPage() {
  const draftId = useRouteId('draftId');
  const query = useQuery(
    useQueries().assistant.assistantDraft.queryOptions({ input: { draftId } }),
  );
  return (
    <Loaded query={query}>
      {(stored) => <Draft key={draftId} draftId={draftId} stored={stored} />}
    </Loaded>
  );
}

function Draft(props: { draftId: string; stored: StoredDraft }) {
  const draft = useOpenDraft(props.draftId, props.stored);
  const { content } = draft;
  const shared = { draft, classes: useWorkplace().classes };
  switch (content.kind) {
    case 'homework':
      return <HomeworkDraft {...shared} content={content} />;
    case 'lesson':
      return <LessonDraft {...shared} content={content} />;
    case 'session':
      return <SessionDraft {...shared} content={content} />;
    case 'message':
      return <MessageDraft {...shared} content={content} />;
  }
}
