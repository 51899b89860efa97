import type { TaughtClass } from '@icc/api';
import { Button, CopyButton, Group, Paper, Radio, Stack, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Ban, Check, Copy, Printer } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries, useRouteId, useServices } from '../../../platform';
import { EmptyState, LanguageSelect, Loaded, Page, Panel } from '../../../ui';
import { print, Printed } from '../../../ui/printed';
import { Sheet } from './sheet';

function JoinCard({ taught, code }: { taught: TaughtClass; code: string }) {
  const { t } = useTranslation('classes');
  const link = new URL(`/join/${code}`, useServices().studentUrl).href;
  const [language, setLanguage] = useState(taught.course.language);
  const [copies, setCopies] = useState('1');
  const sheet = <Sheet {...{ taught, code, link, language }} copies={Number(copies)} />;

  return (
    <Group align="start" gap="lg">
      <Paper withBorder radius="sm" p="min(4vw, 1.5rem)" bg="white" flex="3 1 22rem" maw="36rem">
        {sheet}
      </Paper>
      <Printed>{sheet}</Printed>

      <Stack gap="lg" flex="2 1 18rem">
        <Panel title={t('card.paper')}>
          <LanguageSelect label={t('card.language')} value={language} onChange={setLanguage} />
          <Radio.Group label={t('card.layout')} value={copies} onChange={setCopies}>
            <Radio value="1" label={t('card.poster')} mt="xs" />
            <Radio value="4" label={t('card.slips')} mt="sm" />
          </Radio.Group>
          <Button leftSection={<Printer size={18} />} onClick={() => void print()}>
            {t('card.print')}
          </Button>
        </Panel>
        <Panel title={t('card.link')} help={t('card.linkHelp')}>
          <TextInput
            readOnly
            dir="ltr"
            aria-label={t('card.link')}
            value={link}
            onFocus={({ target }) => target.select()}
          />
          <CopyButton value={link} timeout={2_000}>
            {({ copied, copy }) => (
              <Button
                variant="default"
                leftSection={copied ? <Check size={18} /> : <Copy size={18} />}
                onClick={copy}
              >
                {t(copied ? 'code.copied' : 'card.copyLink')}
              </Button>
            )}
          </CopyButton>
        </Panel>
      </Stack>
    </Group>
  );
}

export function JoinCardPage() {
  const { t } = useTranslation('classes');
  const classId = useRouteId('classId');
  const query = useQuery(useQueries().classes.roster.queryOptions({ input: { classId } }));

  return (
    <Loaded query={query}>
      {({ class: taught }) => (
        <Page
          title={t('card.title')}
          subtitle={t('card.help')}
          back={{ to: `/classes/${classId}`, label: taught.name }}
        >
          {taught.code && !taught.isArchived ? (
            <JoinCard taught={taught} code={taught.code} />
          ) : (
            <EmptyState icon={Ban} title={t('code.closed')} message={t('card.closed')} />
          )}
        </Page>
      )}
    </Loaded>
  );
}
