import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState, InterfaceRoot, Screen } from '../../ui';

/** It takes the place of the root layout, and so brings its own theme and direction. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <InterfaceRoot>
      <Screen>
        <ErrorState error={error} onRetry={() => void retry()} />
      </Screen>
    </InterfaceRoot>
  );
}
