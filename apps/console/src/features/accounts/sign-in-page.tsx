import { Button } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Door } from './door';
import { EnterCodeForm } from './enter-code-form';
import { PasswordForm } from './password-form';
import { RequestCodeForm, type CodePurpose } from './request-code-form';

interface Step {
  email: string;
  purpose?: CodePurpose;
  isCodeSent?: boolean;
}

export function SignInPage() {
  const { t } = useTranslation('accounts');
  const [{ email, purpose, isCodeSent }, setStep] = useState<Step>({ email: '' });

  if (!purpose) {
    return (
      <Door>
        <PasswordForm email={email} onWantCode={setStep} />
      </Door>
    );
  }
  return (
    <Door>
      {isCodeSent ? (
        <EnterCodeForm email={email} purpose={purpose} />
      ) : (
        <RequestCodeForm
          email={email}
          purpose={purpose}
          onSent={(sentTo) => setStep({ email: sentTo, purpose, isCodeSent: true })}
        />
      )}
      <Button
        variant="subtle"
        color="gray"
        leftSection={<ArrowLeft size={16} />}
        onClick={() => setStep(isCodeSent ? { email, purpose } : { email })}
      >
        {t(isCodeSent ? 'code.otherAddress' : 'code.back')}
      </Button>
    </Door>
  );
}
