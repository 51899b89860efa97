import { yupResolver } from '@hookform/resolvers/yup';
import type { JoinedClass } from '@icc/api';
import { classCodeSchema, formatClassCode, normaliseClassCode, record } from '@icc/domain';
import { useNetInfo } from '@react-native-community/netinfo';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStudent } from '../../offline';
import { Button, goBack, Notice } from '../../ui';
import { FormField, FormScreen, useSubmission } from '../../ui/form';
import { joinClass } from './membership';

const resolver = yupResolver(record({ code: classCodeSchema }));

const open = ({ id }: JoinedClass) => router.replace(`/classes/${id}`);

export function JoinScreen() {
  const { t } = useTranslation('classes', { keyPrefix: 'join' });
  const student = useStudent();
  const isOffline = useNetInfo().isConnected === false;
  const [alreadyIn, setAlreadyIn] = useState<JoinedClass>();
  const linked = useLocalSearchParams<{ code?: string }>();
  const form = useForm({
    resolver,
    values: { code: linked.code ? formatClassCode(normaliseClassCode(linked.code)) : '' },
    reValidateMode: 'onSubmit',
  });

  async function join({ code }: { code: string }) {
    const reply = await joinClass(student, code);
    if (reply.alreadyJoined) setAlreadyIn(reply.class);
    else open(reply.class);
  }

  const submission = useSubmission(form, join, {
    fields: { CODE_NOT_RECOGNISED: 'code', REMOVED_FROM_CLASS: 'code' },
    unreachable: t('offline'),
  });

  return (
    <FormScreen
      title={t('title')}
      message={t('message')}
      submitLabel={t('submit')}
      submission={isOffline ? { ...submission, failure: t('offline') } : submission}
      onBack={() => goBack('/')}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('code')}
        rule={t('codeRule')}
        variant="display"
        direction="ltr"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChange={() => {
          form.clearErrors();
          setAlreadyIn(undefined);
        }}
        onSubmitEditing={submission.submit}
        style={styles.code}
      />
      {alreadyIn && (
        <Notice message={t('alreadyJoined')}>
          <Button
            variant="outlined"
            label={t('open', { name: alreadyIn.name })}
            onPress={() => open(alreadyIn)}
          />
        </Notice>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 72, textAlign: 'center', letterSpacing: 4 },
});
