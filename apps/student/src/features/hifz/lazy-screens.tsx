import { lazy, Suspense } from 'react';
import { LoadingState, Screen } from '../../ui';

/** Their code is fetched when one is first opened, since most students never do. */
function lazyScreen(name: keyof typeof import('./screens')) {
  const Loaded = lazy(async () => ({ default: (await import('./screens'))[name] }));
  const skeleton = (
    <Screen>
      <LoadingState />
    </Screen>
  );
  return () => (
    <Suspense fallback={skeleton}>
      <Loaded />
    </Suspense>
  );
}

export const WeekScreen = lazyScreen('WeekScreen');
export const PracticeScreen = lazyScreen('PracticeScreen');
export const RecordScreen = lazyScreen('RecordScreen');
export const MapScreen = lazyScreen('MapScreen');
