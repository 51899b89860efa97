import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useSettings } from '../../settings';
import { ErrorState, InterfaceRoot, Screen } from '../../ui';

/** It takes the place of the root layout, and so brings its own theme and direction. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportCrash } = useSettings();
  useEffect(() => reportCrash?.(error), [error, reportCrash]);

  return (
    <InterfaceRoot>
      <Screen>
        <ErrorState error={error} onRetry={() => void retry()} />
      </Screen>
    </InterfaceRoot>
  );
}
