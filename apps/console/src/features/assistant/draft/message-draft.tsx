import { Checkbox, Input, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useCourseTitle, useTeacher } from '../../../platform';
import { MessageFields } from '../../messages/message-fields';
import { Recipients, When } from './approval';
import type { DraftProps } from './draft-props';
import { ShortDraft } from './short-draft';

export function MessageDraft({ draft, content, classes }: DraftProps<'message'>) {
  const { t } = useTranslation(['assistant', 'common']);
  const { displayName: teacherName } = useTeacher();
  const titleOf = useCourseTitle();
  const { classIds, body, voice } = content;
  const change = (changes: Partial<typeof content>) =>
    draft.editing(content)((held) => ({ ...held, ...changes }));
  const chosen = classes.filter(({ id }) => classIds.includes(id));
  const saysSomething = body.trim() !== '' || voice !== null;

  return (
    <ShortDraft
      draft={draft}
      scene={{ type: 'announcement', className: chosen[0]?.name ?? '', teacherName, body, voice }}
      isComplete={saysSomething && chosen.length > 0}
      summary={
        <>
          <Recipients classes={chosen} />
          <When />
        </>
      }
    >
      {(showsProblems) => (
        <>
          <Stack gap="xs">
            <MessageFields value={content} label={t('kinds.message')} onChange={change} />
            {showsProblems && !saysSomething && (
              <Input.Error role="alert">{t('common:rules.required')}</Input.Error>
            )}
          </Stack>
          <Checkbox.Group
            label={t('approval.to')}
            error={showsProblems && chosen.length === 0 && t('chooseClass')}
            value={chosen.map(({ id }) => id)}
            onChange={(ids) => change({ classIds: ids })}
          >
            <Stack gap="sm" my="xs">
              {classes.map(({ id, name, course }) => (
                <Checkbox
                  key={id}
                  value={id}
                  label={<bdi>{name}</bdi>}
                  description={titleOf(course)}
                />
              ))}
            </Stack>
          </Checkbox.Group>
        </>
      )}
    </ShortDraft>
  );
}
