import { LIMITS, PIN_CATEGORIES, TAJWEED_RULES, textDirection, type Pin } from '@icc/domain';
import { Button, Group, Menu, Stack, TextInput } from '@mantine/core';
import { Bookmark, BookmarkCheck, ChevronDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../../platform';
import { notifyError } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { useSavedCorrections } from './use-saved-corrections';
import type { Voice } from './use-voice';
import { VoiceNote } from './voice-note';

interface PinEditorProps {
  pin: Pin;
  voice: Voice;
  onChange: (changed: Partial<Pin>) => void;
  onDone: () => void;
}

function SaveButton({ pin: { category, rule, text, voice } }: { pin: Pin }) {
  const { t } = useTranslation('review');
  const desk = useDesk();
  const saved = useSavedCorrections();
  const isSaved = saved.some(
    (each) =>
      each.category === category &&
      each.rule === rule &&
      each.text === text &&
      each.voice?.mediaId === voice?.mediaId,
  );
  const isFull = saved.length >= LIMITS.savedCorrections;
  const save = () => desk.saveCorrection({ id: newId(), category, rule, text, voice });

  return (
    <Button
      variant="subtle"
      px="xs"
      disabled={isSaved || isFull}
      leftSection={isSaved ? <BookmarkCheck size={16} /> : <Bookmark size={16} />}
      onClick={() => void save().catch(notifyError)}
    >
      {isSaved ? t('saved.done') : t(isFull ? 'saved.full' : 'saved.save')}
    </Button>
  );
}

export function PinEditor({ pin, voice, onChange, onDone }: PinEditorProps) {
  const { t } = useTranslation(['review', 'editors']);

  return (
    <Stack gap="xs" py="xs">
      <Group gap={6}>
        {PIN_CATEGORIES.map((category) => (
          <Button
            key={category}
            variant={category === pin.category ? 'filled' : 'default'}
            radius="xl"
            px="sm"
            aria-pressed={category === pin.category}
            onClick={() => onChange({ category, rule: null })}
          >
            {t(`category.${category}`)}
          </Button>
        ))}
        {pin.category === 'tajweed' && (
          <Menu returnFocus={false} position="bottom-start">
            <Menu.Target>
              <Button variant="light" radius="xl" px="sm" rightSection={<ChevronDown size={16} />}>
                {pin.rule ? t(`editors:rules.${pin.rule}`) : t('whichRule')}
              </Button>
            </Menu.Target>
            <Menu.Dropdown>
              {TAJWEED_RULES.map((rule) => (
                <Menu.Item key={rule} onClick={() => onChange({ rule })}>
                  {t(`editors:rules.${rule}`)}
                </Menu.Item>
              ))}
            </Menu.Dropdown>
          </Menu>
        )}
      </Group>
      <TextInput
        aria-label={t('note')}
        placeholder={t('note')}
        dir={textDirection(pin.text) ?? undefined}
        maxLength={LIMITS.title}
        value={pin.text}
        onChange={({ currentTarget }) => onChange({ text: currentTarget.value })}
      />
      <VoiceNote
        hasKey
        {...voice.statusOf(pin.id)}
        label={t('recordPin')}
        value={pin.voice}
        onToggle={() => voice.toggle(pin.id, (note) => onChange({ voice: note }))}
        onRemove={() => onChange({ voice: null })}
      />
      <Group justify="space-between" gap="xs">
        <SaveButton pin={pin} />
        <Button variant="default" onClick={onDone}>
          {t('done')}
        </Button>
      </Group>
    </Stack>
  );
}
