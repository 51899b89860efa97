import type { PreviewScene } from '@icc/api';
import type { Language } from '@icc/domain';
import { Divider, Stack, Tabs } from '@mantine/core';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StudentPreview } from '../../ui';
import { MarkButtons } from '../review/mark-buttons';

const COLUMN = { display: 'flex', flexDirection: 'column', flex: 1 } as const;

interface MarkedAnswersProps extends ComponentProps<typeof MarkButtons> {
  courseLanguage: Language;
  tabs: { value: string; label: string }[];
  tab: string;
  onTab: (tab: string | null) => void;
  /** Above the answers. */
  children: ReactNode;
}

/** One panel serves every tab, so that the framed student app loads once. */
export function MarkedAnswers(props: MarkedAnswersProps) {
  const { items, courseLanguage, tabs, tab, onTab, children } = props;
  const scene = useMemo((): PreviewScene => ({ type: 'answers', items }), [items]);

  return (
    <Tabs value={tab} onChange={onTab} style={COLUMN}>
      <Tabs.List px="xs">
        {tabs.map(({ value, label }) => (
          <Tabs.Tab key={value} value={value}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={tab} style={COLUMN}>
        <Stack gap="xs" p="md">
          {children}
          <MarkButtons items={items} />
        </Stack>
        <Divider />
        {items.length > 0 && (
          <StudentPreview frame="plain" scene={scene} courseLanguage={courseLanguage} />
        )}
      </Tabs.Panel>
    </Tabs>
  );
}
