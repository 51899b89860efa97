import { KINDS, type Kind } from '@icc/domain';
import { Modal, NavLink, SimpleGrid, Stack, ThemeIcon, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { editors, KIND_GROUPS } from './table';

interface KindPickerProps {
  opened: boolean;
  onClose: () => void;
  onPick: (kind: Kind) => void;
}

export function KindPicker({ onPick, ...modal }: KindPickerProps) {
  const { t } = useTranslation('editors');

  function option(kind: Kind) {
    const Icon = editors[kind].icon;
    return (
      <NavLink
        key={kind}
        component="button"
        bdrs="md"
        px="xs"
        label={t(`kinds.${kind}`)}
        description={t(`kindHelp.${kind}`)}
        styles={{ label: { fontWeight: 500 } }}
        leftSection={
          <ThemeIcon variant="light" size={40}>
            <Icon size={20} />
          </ThemeIcon>
        }
        onClick={() => onPick(kind)}
      />
    );
  }

  return (
    <Modal title={t('pickKind')} size="62rem" {...modal}>
      <Stack>
        {KIND_GROUPS.map((group) => (
          <div key={group} role="group" aria-label={t(`groups.${group}`)}>
            <Title order={3} fz="sm" c="dimmed" mb={4}>
              {t(`groups.${group}`)}
            </Title>
            <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }} spacing={2} mx={-8}>
              {KINDS.filter((kind) => editors[kind].group === group).map(option)}
            </SimpleGrid>
          </div>
        ))}
      </Stack>
    </Modal>
  );
}
