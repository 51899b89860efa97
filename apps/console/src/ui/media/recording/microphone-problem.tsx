import { MicOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../notice';
import type { MicrophoneFault } from './microphone';

export function MicrophoneProblem({ problem }: { problem: MicrophoneFault | null }) {
  const { t } = useTranslation('media');
  if (!problem) return null;
  return (
    <Notice
      tone="awaiting"
      icon={MicOff}
      title={t(`microphone.${problem}`)}
      message={t(`microphone.${problem}Help`)}
    />
  );
}
