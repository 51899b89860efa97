import { Group, Text } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { Providers } from '../request/request-box';

/** Says who will read a request, before it is sent. */
export function Destination({ drafter, transcriber }: Providers) {
  const { t } = useTranslation('assistant', { keyPrefix: 'destination' });
  const named = ({ name, host }: NonNullable<Providers['drafter']>) => ({
    provider: host ? `${name} (${host})` : name,
  });

  return (
    <Group gap="xs" wrap="nowrap" align="start" c="dimmed">
      <ShieldCheck size={16} style={{ marginTop: 2 }} />
      <Text size="xs" flex={1}>
        {drafter && t('words', named(drafter))} {transcriber && t('voice', named(transcriber))}
      </Text>
    </Group>
  );
}
