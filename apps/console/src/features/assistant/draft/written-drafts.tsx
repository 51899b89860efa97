import { localise } from '@icc/domain';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Edit } from '../../../editors';
import { useReader } from '../../../platform';
import { FormDialog } from '../../../ui';
import { DraftEditor } from '../../courses/lesson-editor/draft-editor';
import type { Draft } from '../../courses/lesson-editor/draft/draft';
import { LessonSurface } from '../../courses/lesson-editor/lesson-surface';
import { PublishButton } from '../../courses/lesson-editor/publish-button';
import { HomeworkSurface } from '../../homework/editor/homework-surface';
import { PublishForm } from '../../homework/editor/publish-form';
import { ApprovalForm, MisquoteWarning, Recipients, When } from './approval';
import { Assisted } from './assisted';
import { NotSentBadge } from './draft-controls';
import type { DraftProps } from './draft-props';
import type { OpenDraft } from './use-open-draft';

interface WrittenDraftProps<D> {
  draft: OpenDraft;
  written: D;
  onEdit: Edit<D>;
  approval: (close: () => void) => ReactNode;
  children: ReactNode;
}

function WrittenDraft<D extends Draft>(props: WrittenDraftProps<D>) {
  const { draft, written, onEdit, approval, children } = props;
  const { course } = draft;
  const { t } = useTranslation('assistant');
  const reader = useReader(course.language);
  const [isApproving, dialog] = useDisclosure();
  const { kind } = draft.content;

  return (
    <DraftEditor
      draft={written}
      onEdit={onEdit}
      courseLanguage={course.language}
      autosave={draft.autosave}
      untitled={t(`kinds.${kind}`)}
      back={{ to: `/courses/${course.id}`, label: localise(course.title, reader) }}
      badge={<NotSentBadge />}
      action={<PublishButton label={t('approve')} onPublish={dialog.open} />}
    >
      <Assisted draft={draft}>{children}</Assisted>
      <FormDialog title={t(`approval.title.${kind}`)} opened={isApproving} onClose={dialog.close}>
        {approval(dialog.close)}
      </FormDialog>
    </DraftEditor>
  );
}

export function HomeworkDraft({ draft, content }: DraftProps<'homework'>) {
  const { t } = useTranslation('assistant');
  const edit = draft.editing(content);
  return (
    <WrittenDraft
      draft={draft}
      written={content.homework}
      onEdit={(update) => edit((held) => ({ ...held, homework: update(held.homework) }))}
      approval={(close) => (
        <PublishForm
          course={draft.course}
          draft={content.homework}
          recipients={content.recipients}
          action={t('approval.action')}
          summary={
            <>
              <MisquoteWarning draft={draft} />
              <When label={t('approval.due')} instant={content.homework.dueAt} />
            </>
          }
          onCancel={close}
          onPublish={(recipients) => {
            if (recipients !== content.recipients) edit((held) => ({ ...held, recipients }));
            return draft.approve();
          }}
        />
      )}
    >
      <HomeworkSurface course={draft.course} />
    </WrittenDraft>
  );
}

export function LessonDraft({ draft, content, classes }: DraftProps<'lesson'>) {
  const edit = draft.editing(content);
  return (
    <WrittenDraft
      draft={draft}
      written={content.lesson}
      onEdit={(update) => edit((held) => ({ ...held, lesson: update(held.lesson) }))}
      approval={(close) => (
        <ApprovalForm draft={draft} onCancel={close}>
          <Recipients
            classes={classes.filter(({ course }) => course.id === draft.course.id)}
            otherCount={draft.otherClassCount}
          />
          <When />
        </ApprovalForm>
      )}
    >
      <LessonSurface />
    </WrittenDraft>
  );
}
