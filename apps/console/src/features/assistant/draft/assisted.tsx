import { Group, Paper, Stack, Text } from '@mantine/core';
import { Sparkles } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { Notice, notifyUndo } from '../../../ui';
import { RequestBox } from '../request/request-box';
import { useRequest } from '../request/use-request';
import { DiscardButton } from './draft-controls';
import { MisquoteNotice } from './misquote-notice';
import type { OpenDraft } from './use-open-draft';

/** Puts the assistant above an ordinary editor, which rests while a change is being written. */
export function Assisted({ draft, children }: { draft: OpenDraft; children: ReactNode }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { api } = useClient();
  const { providers } = draft;
  const request = useRequest(draft.id);

  async function change() {
    const changed = await request.send(async (options) =>
      api.assistant.reviseDraft({ ...(await draft.onScreen()), words: request.words }, options),
    );
    await draft.reload();
    if (changed) notifyUndo(t('change.done'), () => draft.autosave.setValue(draft.content));
  }

  const leftOut = draft.omissions.map(({ part, excerpt }) =>
    excerpt ? t('leftOut.quoting', { part: t(`leftOut.${part}`), excerpt }) : t(`leftOut.${part}`),
  );

  return (
    <>
      <Paper
        component="section"
        aria-label={t('common:nav.assistant')}
        withBorder
        radius="lg"
        p="md"
      >
        <Group gap="xs" c="var(--icc-primary-text)">
          <Sparkles size={16} />
          <Text size="sm" fw={700} flex="1 1 auto">
            {t('youAsked')}
          </Text>
          <DiscardButton draft={draft} />
        </Group>
        <Text mb="sm" c="dimmed">
          <bdi>{draft.words}</bdi>
        </Text>
        {providers.drafter && (
          <RequestBox
            purpose="change"
            request={request}
            providers={providers}
            onSend={() => void change()}
          />
        )}
      </Paper>
      <Stack gap="xl" inert={request.work !== null} opacity={request.work ? 0.5 : undefined}>
        {leftOut.length + draft.misquotes.length > 0 && (
          <Stack gap="xs" mt="calc(-1 * var(--mantine-spacing-md))">
            {leftOut.length > 0 && (
              <Notice
                tone="awaiting"
                title={t('leftOut.heading')}
                message={[...new Set(leftOut)].join(' · ')}
              />
            )}
            {draft.misquotes.map((misquote) => (
              <MisquoteNotice key={misquote.written} draft={draft} misquote={misquote} />
            ))}
          </Stack>
        )}
        {children}
      </Stack>
    </>
  );
}
