import { typedPasswordSchema } from '@icc/api';
import { uuid } from '@icc/domain';
import { Button, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Download, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient, useQueries, useSession, useTeacher } from '../../platform';
import { DialogButton, Form, Loaded, Notice, notify, Panel, useServerForm } from '../../ui';
import { forgetUnsavedCopies } from '../../ui/autosave/unsaved-copy';
import { keptFilesOf } from '../../ui/media/uploading/kept-files';
import { useDesk } from '../desk/desk-provider';
import { needsSuccessor, SuccessorField, type Leaving } from '../staff/successor-field';
import { ConfirmPasswordForm } from './confirm-password-form';
import { PasswordField } from './fields';

function DeletionForm({ leaver, staff, onCancel }: Leaving & { onCancel: () => void }) {
  const { t } = useTranslation('staff');
  const { auth, session } = useClient();
  const desk = useDesk();
  const form = useServerForm({
    initialValues: { successorId: '', password: '' },
    schemas: {
      successorId: needsSuccessor(leaver) ? uuid() : undefined,
      password: typedPasswordSchema.required(),
    },
    refusals: { WRONG_CREDENTIALS: 'password' },
    async submit({ successorId, password }) {
      await auth.deleteAccount({
        email: leaver.email,
        password,
        successorId: successorId || undefined,
      });
      forgetUnsavedCopies(localStorage, leaver.id);
      useSession.setState({ account: null, wasCutShort: false });
      await Promise.allSettled([session.end(), desk.forget(), keptFilesOf(leaver.id).forget()]);
      notify(t('deletion.done'));
    },
  });

  if (staff.length === 1) {
    return (
      <Notice tone="awaiting" message={t('deletion.nobody')}>
        <Button component={Link} to="/staff">
          {t('invite.title')}
        </Button>
      </Notice>
    );
  }
  return (
    <Form form={form} action={t('deletion.confirm')} destructive onCancel={onCancel}>
      <Text>{t('deletion.help')}</Text>
      {needsSuccessor(leaver) && (
        <SuccessorField leaver={leaver} staff={staff} {...form.field('successorId')} />
      )}
      <PasswordField label={t('yourPassword')} size="sm" {...form.field('password')} />
    </Form>
  );
}

function Deletion({ onCancel }: { onCancel: () => void }) {
  const { id } = useTeacher();
  const query = useQuery(useQueries().staff.staff.queryOptions());
  return (
    <Loaded query={query}>
      {({ teachers }) => {
        const self = teachers.find((teacher) => teacher.id === id);
        return self && <DeletionForm leaver={self} staff={teachers} onCancel={onCancel} />;
      }}
    </Loaded>
  );
}

export function YourData() {
  const { t } = useTranslation('staff');
  const { api, serverUrl } = useClient();

  async function download(password: string) {
    location.assign(serverUrl + (await api.family.dataLink({ password })).path);
  }

  return (
    <Panel title={t('data.title')} help={t('data.help')}>
      <Group gap="sm">
        <DialogButton icon={Download} label={t('data.download')} variant="default">
          {(close) => (
            <ConfirmPasswordForm
              message={t('data.downloadHelp')}
              action={t('data.confirm')}
              onConfirm={download}
              onDone={close}
            />
          )}
        </DialogButton>
        <DialogButton icon={Trash2} label={t('deletion.title')} variant="default">
          {(close) => <Deletion onCancel={close} />}
        </DialogButton>
      </Group>
    </Panel>
  );
}
