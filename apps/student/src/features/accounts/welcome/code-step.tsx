import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '../../../ui';
import { FormScreen, useFailureMessage, type Submission } from '../../../ui/form';

export interface SentCode {
  email: string;
  sendAgain: () => Promise<unknown>;
  changeEmail: () => void;
}

interface CodeStepProps {
  sent: SentCode;
  submitLabel: string;
  submission: Submission;
  children: ReactNode;
}

/** The screen around a form that takes an emailed code. */
export function CodeStep({ sent, children, ...screen }: CodeStepProps) {
  const { t } = useTranslation('accounts');
  const describe = useFailureMessage();
  const [isSending, startSending] = useTransition();

  const sendAgain = () =>
    sent.sendAgain().then(
      () => showToast(t('code.sentAgain'), 'right'),
      (error: unknown) => showToast(describe(error), 'wrong'),
    );

  return (
    <FormScreen
      {...screen}
      title={t('code.title')}
      message={t('code.message', { email: sent.email })}
      onBack={sent.changeEmail}
    >
      {children}
      <Button
        variant="plain"
        label={t('code.sendAgain')}
        isBusy={isSending}
        onPress={() => startSending(sendAgain)}
      />
    </FormScreen>
  );
}
