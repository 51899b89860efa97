import { uuid } from '@icc/domain';
import { Drawer, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Eye, Unplug } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { useCourseTitle, useServices } from '../../../platform';
import { EmptyState, Loaded, notify, notifyError } from '../../../ui';
import { RequestBox } from '../request/request-box';
import { useRequest } from '../request/use-request';
import { Destination } from './destination';
import { DraftList } from './draft-list';
import { Examples } from './examples';

const isId = ([, value]: [string, unknown]) => uuid().isValidSync(value);

export function AssistantPanel({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { client, queries } = useServices();
  const navigate = useNavigate();
  const titleOf = useCourseTitle();
  const request = useRequest('new');
  const [draftId, setDraftId] = useState<string>();
  const input = Object.fromEntries(Object.entries(useParams()).filter(isId));
  const query = useQuery(queries.assistant.assistant.queryOptions({ input, enabled: isOpen }));

  async function ask() {
    const { courseId, classId, lessonId } = query.data?.inView ?? {};
    const asked = { courseId, classId, lessonId, words: request.words };
    const drafted = await request.send((options) =>
      client.api.assistant.createDraft(asked, options),
    );
    setDraftId(drafted?.draftId);
  }

  // A teacher who closed the panel meanwhile is told how it ended, and left where they are.
  const onDrafted = useEffectEvent((id: string) => {
    if (!isOpen) return notify(t('stages.done'));
    onClose();
    void navigate(`/drafts/${id}`);
  });
  const onFailed = useEffectEvent((error: unknown) => !isOpen && notifyError(error));
  useEffect(() => void (draftId && onDrafted(draftId)), [draftId]);
  useEffect(() => void (request.error && onFailed(request.error)), [request.error]);

  return (
    <Drawer
      opened={isOpen}
      onClose={onClose}
      title={t('common:nav.assistant')}
      position="right"
      size={480}
    >
      <Loaded query={query}>
        {({ inView, drafts, ...providers }) => (
          <Stack gap="xl">
            {providers.drafter ? (
              <Stack gap="sm">
                {inView && (
                  <Group
                    gap="xs"
                    wrap="nowrap"
                    px="sm"
                    py={6}
                    bdrs="md"
                    bg="var(--icc-primary-tint)"
                    c="var(--icc-primary-text)"
                  >
                    <Eye size={16} />
                    <Text size="sm" flex={1}>
                      {t('inView', {
                        name: [inView.className, titleOf(inView.course)]
                          .filter(Boolean)
                          .join(' · '),
                      })}
                    </Text>
                  </Group>
                )}
                <RequestBox
                  purpose="ask"
                  request={request}
                  providers={providers}
                  onSend={() => void ask()}
                />
                <Destination {...providers} />
              </Stack>
            ) : (
              <EmptyState
                icon={Unplug}
                title={t('failures.notSetUp')}
                message={t('setUp', {
                  settings: 'DRAFTER_URL, DRAFTER_MODEL',
                  page: 'docs/assistant.md',
                })}
              />
            )}
            <DraftList drafts={drafts} onOpen={onClose} />
            {providers.drafter && !request.words && !request.work && (
              <Examples onPick={request.setWords} />
            )}
          </Stack>
        )}
      </Loaded>
    </Drawer>
  );
}
