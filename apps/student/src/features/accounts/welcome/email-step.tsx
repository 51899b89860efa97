import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, type Inputs } from '@icc/api';
import { record } from '@icc/domain';
import { useState, type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { goBack } from '../../../ui';
import { FormField, FormScreen, useSubmission } from '../../../ui/form';
import { useAccountKeeper } from '../account-provider';
import { useAccountFields } from '../use-account-fields';
import type { SentCode } from './code-step';
import { typedEmail, useUnavailableWording } from './use-sign-in';

const resolver = yupResolver(record({ email: emailSchema.trim() }));

interface EmailStepProps {
  purpose: Inputs['accounts']['requestCode']['purpose'];
  title: string;
  message: string;
  /** Shown once the code is on its way. */
  next: ComponentType<{ sent: SentCode }>;
}

/** The first step of whatever needs proof of an address: asks for it, and has a code sent there. */
export function EmailStep({ purpose, title, message, next: Next }: EmailStepProps) {
  const { t } = useTranslation('accounts');
  const { auth } = useAccountKeeper().client;
  const language = useLanguage();
  const fields = useAccountFields();
  const [sent, setSent] = useState<SentCode>();
  const form = useForm({ resolver, defaultValues: { email: typedEmail.getState() } });

  async function start({ email }: { email: string }) {
    const send = () => auth.requestCode({ email, purpose, language });
    await send();
    typedEmail.setState(email);
    setSent({ email, sendAgain: send, changeEmail: () => setSent(undefined) });
  }

  const submission = useSubmission(form, start, useUnavailableWording());

  if (sent) return <Next sent={sent} />;
  return (
    <FormScreen
      title={title}
      message={message}
      submitLabel={t('code.send')}
      submission={submission}
      onBack={() => goBack('/welcome')}
    >
      <FormField
        control={form.control}
        {...fields.email}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
