import { ActionIcon, Button, Tooltip } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { Plus, X, type LucideIcon } from 'lucide-react';
import { memo, type MouseEventHandler } from 'react';
import { useTranslation } from 'react-i18next';

interface ActionProps {
  label: string;
  disabled?: boolean;
  onClick: () => void;
}

interface IconButtonProps extends ActionProps {
  icon: LucideIcon;
  isPressed?: boolean;
  onMouseDown?: MouseEventHandler;
}

/** A tooltip is costly to draw, so a new handler alone doesn't draw it again. */
export function IconButton({ onClick, ...button }: IconButtonProps) {
  return <TippedButton {...button} onClick={useCallbackRef(onClick)} />;
}

const TippedButton = memo(function TippedButton(props: IconButtonProps) {
  const { icon: Icon, label, isPressed, ...button } = props;
  return (
    <Tooltip label={label}>
      <ActionIcon
        aria-label={label}
        aria-pressed={isPressed}
        {...(isPressed && { variant: 'light', color: 'primary' })}
        {...(button.disabled && { bg: 'transparent', opacity: 0.5 })}
        {...button}
      >
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
});

export function RemoveButton({ name, ...button }: Omit<ActionProps, 'label'> & { name: string }) {
  const { t } = useTranslation('editors');
  return <IconButton icon={X} label={t('remove', { name })} {...button} />;
}

export function AddButton({ label, ...button }: ActionProps) {
  return (
    <Button variant="subtle" px="xs" w="fit-content" leftSection={<Plus size={16} />} {...button}>
      {label}
    </Button>
  );
}
