import type { TaughtClass } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useQueries, useRouteId } from '../../../platform';
import { Loaded } from '../../../ui';
import { MessageDraft } from './message-draft';
import { SessionDraft } from './session-draft';
import { useOpenDraft, type StoredDraft } from './use-open-draft';
import { HomeworkDraft, LessonDraft } from './written-drafts';

export function DraftPage() {
  const draftId = useRouteId('draftId');
  const queries = useQueries();
  const draft = useQuery(queries.assistant.assistantDraft.queryOptions({ input: { draftId } }));
  const taught = useQuery(queries.classes.classes.queryOptions());
  return (
    <Loaded query={draft}>
      {(stored) => (
        <Loaded query={taught}>
          {({ classes }) => (
            <Draft key={draftId} draftId={draftId} stored={stored} classes={classes} />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

function Draft(props: { draftId: string; stored: StoredDraft; classes: TaughtClass[] }) {
  const draft = useOpenDraft(props.draftId, props.stored);
  const { content } = draft;
  const shared = { draft, classes: props.classes };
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
