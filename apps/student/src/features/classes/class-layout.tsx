import { useLocalSearchParams } from 'expo-router';
import { ScreenStack } from '../../ui';
import { ClassLook } from './class-look';
import { useSelectClass } from './selected-class';
import { useJoinedClass } from './use-joined-class';

export function ClassLayout() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const joined = useJoinedClass(classId);
  useSelectClass(joined?.id);

  return (
    <ClassLook of={joined}>
      <ScreenStack />
    </ClassLook>
  );
}
