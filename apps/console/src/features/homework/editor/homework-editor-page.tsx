import type { Outputs } from '@icc/api';
import { localise, type HomeworkDraft } from '@icc/domain';
import { Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useQueries, useReader, useRouteId, useServices } from '../../../platform';
import { Loaded, notify, SaveNotice, SaveStatus } from '../../../ui';
import { DraftEditor } from '../../courses/lesson-editor/draft-editor';
import { PublishButton } from '../../courses/lesson-editor/publish-button';
import { useSavedDraft } from '../../courses/lesson-editor/use-saved-draft';
import { StateBadge } from '../state-badge';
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
  const { t } = useTranslation(['homework', 'lesson']);
  const { client, queries } = useServices();
  const navigate = useNavigate();
  const { course } = stored;
  const reader = useReader(course.language);
  const [isPublishing, dialog] = useDisclosure();
  const { autosave, state } = useSavedDraft<HomeworkDraft>({
    key: `homework:${homeworkId}`,
    stored,
    queryKey: queries.homework.homeworkDraft.queryKey({ input: { homeworkId } }),
    listKey: queries.homework.homeworkList.key(),
    save: (draft, versions) =>
      client.api.homework.saveHomeworkDraft({ homeworkId, draft, ...versions }),
    load: () => client.api.homework.homeworkDraft({ homeworkId }),
  });

  async function publish(recipients: Stored['recipients']) {
    const version = await autosave.flush();
    if (version) await client.api.homework.publishHomework({ homeworkId, version, recipients });
    notify(t(version ? 'lesson:published' : 'lesson:notPublished'));
    dialog.close();
    if (version) await navigate(`/homework/${homeworkId}`);
  }

  return (
    <DraftEditor
      draft={autosave.value}
      onEdit={autosave.setValue}
      courseLanguage={course.language}
      title={localise(autosave.value.title, reader) || t('untitled')}
      back={{ to: '/homework', label: t('title') }}
      status={
        <>
          <StateBadge state={state} />
          <SaveStatus autosave={autosave} />
        </>
      }
      action={<PublishButton onPublish={dialog.open} />}
      notice={<SaveNotice autosave={autosave} />}
    >
      <HomeworkSurface course={course} />
      <Modal title={t('publish.title')} opened={isPublishing} onClose={dialog.close}>
        <PublishForm
          course={course}
          draft={autosave.value}
          recipients={stored.recipients}
          onPublish={publish}
          onCancel={dialog.close}
        />
      </Modal>
    </DraftEditor>
  );
}
