import { refusalOf, type Course, type Recipient } from '@icc/api';
import type { HomeworkDraft } from '@icc/domain';
import { Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useWorkplace } from '../../../platform';
import { Form, Notice } from '../../../ui';
import { RecipientsField } from './recipients-field';

interface PublishFormProps {
  course: Course;
  draft: HomeworkDraft;
  /** Those who have it already. */
  recipients: Recipient[];
  /** These two replace the usual verb, and the line that gives the due time. */
  action?: string;
  summary?: ReactNode;
  onPublish: (recipients: Recipient[]) => Promise<void>;
  onCancel: () => void;
}

export function PublishForm(props: PublishFormProps) {
  const { course, draft, recipients, action, summary, onPublish, onCancel } = props;
  const { t } = useTranslation(['homework', 'lesson']);
  const formats = useFormats();
  const queryClient = useQueryClient();
  const { classes } = useWorkplace();
  const [chosen, setChosen] = useState(recipients);
  const [wasTried, setTried] = useState(false);
  const [isPast] = useState(() => draft.dueAt !== null && Date.parse(draft.dueAt) < Date.now());
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => onPublish(chosen),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  const isComplete =
    chosen.length > 0 && chosen.every(({ studentIds }) => studentIds?.length !== 0);
  const problems = refusalOf(error)?.data.problems;
  const numberOf = (id: string | null) => draft.exercises.findIndex((held) => held.id === id) + 1;

  function onSubmit(event: SyntheticEvent) {
    event.preventDefault();
    setTried(true);
    if (isComplete) mutate();
  }

  return (
    <Form
      form={{ onSubmit, isPending, failure: problems ? null : error }}
      action={action ?? t('lesson:publish')}
      onCancel={onCancel}
    >
      {summary}
      {!summary && draft.dueAt && (
        <Text size="sm" c="dimmed">
          {t('due', { time: formats.dateTime(draft.dueAt) })}
        </Text>
      )}
      {isPast && <Notice tone="awaiting" message={t('publish.past')} />}
      {!classes.some((taught) => taught.course.id === course.id) && (
        <Notice tone="awaiting" message={t('publish.noClass')} />
      )}
      <RecipientsField
        courseId={course.id}
        classes={classes}
        value={chosen}
        onChange={setChosen}
        error={wasTried && !isComplete && t('publish.nobody')}
      />
      {problems?.map(({ code, targetId }) => (
        <Notice
          key={code + String(targetId)}
          tone="wrong"
          title={t('exercise', { number: numberOf(targetId) })}
          message={t(`lesson:problems.${code}`)}
        />
      ))}
    </Form>
  );
}
