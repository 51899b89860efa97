import type { Outputs } from '@icc/api';
import type { HomeworkDraft } from '@icc/domain';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useQueries, useRouteId, useServices } from '../../../platform';
import { FormDialog, Loaded } from '../../../ui';
import { DraftEditor } from '../../courses/lesson-editor/draft-editor';
import { PublishButton } from '../../courses/lesson-editor/publish-button';
import { useSavedDraft } from '../../courses/lesson-editor/use-saved-draft';
import { StateBadge } from '../../courses/state-badge';
import { HomeworkSurface } from './homework-surface';
import { PublishForm } from './publish-form';

type Stored = Outputs['homework']['homeworkDraft'];

export function HomeworkEditorPage() {
  const homeworkId = useRouteId('homeworkId');
  const query = useQuery(
    useQueries().homework.homeworkDraft.queryOptions({ input: { homeworkId } }),
  );
  return (
    <Loaded query={query}>
      {(stored) => <HomeworkEditor key={homeworkId} homeworkId={homeworkId} stored={stored} />}
    </Loaded>
  );
}

function HomeworkEditor({ homeworkId, stored }: { homeworkId: string; stored: Stored }) {
  const { t } = useTranslation('homework');
  const { client, queries } = useServices();
  const navigate = useNavigate();
  const { course } = stored;
  const [isPublishing, dialog] = useDisclosure();
  const { autosave, state, publishWith } = useSavedDraft<HomeworkDraft>({
    key: `homework:${homeworkId}`,
    stored,
    queryKey: queries.homework.homeworkDraft.queryKey({ input: { homeworkId } }),
    listKey: queries.homework.homeworkList.key(),
    save: (draft, versions) =>
      client.api.homework.saveHomeworkDraft({ homeworkId, draft, ...versions }),
    load: () => client.api.homework.homeworkDraft({ homeworkId }),
  });

  async function publish(recipients: Stored['recipients']) {
    const isPublished = await publishWith((version) =>
      client.api.homework.publishHomework({ homeworkId, version, recipients }),
    );
    dialog.close();
    if (isPublished) await navigate(`/homework/${homeworkId}`);
  }

  return (
    <DraftEditor
      draft={autosave.value}
      onEdit={autosave.setValue}
      courseLanguage={course.language}
      autosave={autosave}
      untitled={t('untitled')}
      back={{ to: '/homework', label: t('title') }}
      badge={<StateBadge state={state} />}
      action={<PublishButton onPublish={dialog.open} />}
    >
      <HomeworkSurface course={course} />
      <FormDialog title={t('publish.title')} opened={isPublishing} onClose={dialog.close}>
        <PublishForm
          course={course}
          draft={autosave.value}
          recipients={stored.recipients}
          onPublish={publish}
          onCancel={dialog.close}
        />
      </FormDialog>
    </DraftEditor>
  );
}
