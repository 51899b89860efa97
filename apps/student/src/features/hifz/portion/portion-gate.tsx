import { refusal } from '@icc/api';
import { cite, isSamePortion, quote, type Passage } from '@icc/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useStudent } from '../../../offline';
import { goBack, Header, PendingState, Screen } from '../../../ui';
import { useBegun } from '../begun';
import { textOfJuz } from '../copies';
import { usePortions, type ShownPortion } from '../use-portions';

export interface OpenPortion {
  classId: string;
  portion: ShownPortion;
  passages: Passage[];
}

/** Holds a screen back until the portion in its address is at hand, with its text. */
export function PortionGate({ screen: Opened }: { screen: ComponentType<OpenPortion> }) {
  const { classId, ...named } = useLocalSearchParams<Record<'classId' | 'date' | 'kind', string>>();
  const student = useStudent();
  const { read, portions } = usePortions(classId);
  const { isLoaded } = useBegun();
  const portion = portions.find((each) => isSamePortion(each, named));

  async function textOf({ ranges, juz }: ShownPortion) {
    return quote(ranges, (await Promise.all(juz.map((each) => textOfJuz(student, each)))).flat());
  }
  const text = useQuery({
    queryKey: ['portion-text', portion?.ranges],
    queryFn: portion ? () => textOf(portion) : skipToken,
    staleTime: 'static',
  });

  if (isLoaded && portion && text.data)
    return (
      <Opened key={cite(portion.ranges, 'en')} {...{ classId, portion }} passages={text.data} />
    );
  const missing = isLoaded && read.data ? { ...read, error: refusal('NOT_FOUND') } : read;
  return (
    <Screen ground="surface" header={<Header onBack={() => goBack('/')} />}>
      <PendingState read={portion ? text : missing} />
    </Screen>
  );
}
