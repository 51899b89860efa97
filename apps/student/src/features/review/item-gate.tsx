import type { CorrectedItem } from '@icc/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCachedQuery, useStudent } from '../../offline';
import { goBack, Header, PendingState, Screen } from '../../ui';
import { useKeepMedia } from '../media';
import { useLoadWork } from '../work/work-in-hand';

/** Holds a screen back until the corrected answer in its address is at hand. */
export function ItemGate(props: { children: (item: CorrectedItem, classId: string) => ReactNode }) {
  const { classId, attemptId } = useLocalSearchParams<{ classId: string; attemptId: string }>();
  const read = useCachedQuery(useStudent().reads.correctedItem(classId, attemptId));
  const isWorkLoaded = useLoadWork();
  useKeepMedia(classId, read.data);

  if (read.data && isWorkLoaded) return props.children(read.data.item, classId);
  return (
    <Screen ground="surface" header={<Header onBack={() => goBack('/corrections')} />}>
      <PendingState read={read} />
    </Screen>
  );
}
