import type { TaughtClass } from '@icc/api';
import { formatClassCode } from '@icc/domain';
import { Button, CopyButton, Group, Menu, Text } from '@mantine/core';
import { Ban, Check, Copy, QrCode, RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient } from '../../platform';
import { ActionsMenu, confirmAction, Cover, useWrite } from '../../ui';
import styles from './class-code.module.css';
import { CodeBoardButton } from './code-board';

export function ClassCode({ taught: { id: classId, name, code } }: { taught: TaughtClass }) {
  const { t } = useTranslation('classes');
  const { api } = useClient();
  const writes = {
    generate: useWrite(() => api.classes.generateCode({ classId })),
    revoke: useWrite(() => api.classes.revokeCode({ classId })),
  };
  const askTo = (verb: keyof typeof writes) =>
    confirmAction({
      title: t(`code.${verb}.question`),
      message: t(`code.${verb}.help`),
      action: t(`code.${verb}.action`),
      onConfirm: () => writes[verb].mutate(),
    });
  const shown = code && formatClassCode(code);

  return (
    <Cover className={styles.cover}>
      <div>
        <Text size="sm">{t(shown ? 'code.label' : 'code.closedHelp')}</Text>
        <output
          aria-label={t('code.label')}
          dir="auto"
          className={shown ? styles.code : styles.closed}
        >
          {shown ?? t('code.closed')}
        </output>
      </div>
      <Group gap="xs" className={styles.actions}>
        {shown ? (
          <>
            <CopyButton value={shown} timeout={2_000}>
              {({ copied, copy }) => (
                <Button
                  leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
                  onClick={copy}
                >
                  {t(copied ? 'code.copied' : 'code.copy')}
                </Button>
              )}
            </CopyButton>
            <Button
              component={Link}
              to={`/classes/${classId}/card`}
              leftSection={<QrCode size={16} />}
            >
              {t('card.title')}
            </Button>
            <CodeBoardButton name={name} code={shown} />
            <ActionsMenu name={shown}>
              <Menu.Item leftSection={<RefreshCw size={16} />} onClick={() => askTo('generate')}>
                {t('code.generate.action')}
              </Menu.Item>
              <Menu.Item
                color="wrong"
                leftSection={<Ban size={16} />}
                onClick={() => askTo('revoke')}
              >
                {t('code.revoke.action')}
              </Menu.Item>
            </ActionsMenu>
          </>
        ) : (
          <Button
            leftSection={<RefreshCw size={16} />}
            loading={writes.generate.isPending}
            onClick={() => writes.generate.mutate()}
          >
            {t('code.generate.action')}
          </Button>
        )}
      </Group>
    </Cover>
  );
}
