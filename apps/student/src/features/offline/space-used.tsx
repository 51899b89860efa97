import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery, useStudent, type HomeClass } from '../../offline';
import { bytesOfCopies } from '../../offline/media/shelves';
import { ConfirmSheet, Notice, Text, useLocalise, WithAction } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { homeRead } from '../classes/membership';
import { freeSpace } from './course-copy';
import { useSize } from './use-size';

const SPACE_USED = ['spaceUsed'];

/** Of one class or all of them, measured each time that the screen comes into view. */
function useBytesUsed(classId?: string) {
  const { id } = useStudent();
  return useQuery({
    queryKey: [...SPACE_USED, classId],
    queryFn: () => bytesOfCopies(id, classId),
    enabled: useIsFocused(),
    staleTime: 0,
  }).data;
}

function ClassSpace({ joined }: { joined: HomeClass }) {
  const { t } = useTranslation(['offline', 'common']);
  const student = useStudent();
  const name = useLocalise()(joined.course.title);
  const bytes = useBytesUsed(joined.id) ?? 0;
  const size = useSize()(bytes);
  const [isAsking, setAsking] = useState(false);
  const freeing = useMutation({
    mutationFn: () => freeSpace(student, joined.id),
    onSuccess: () => setAsking(false),
    onSettled: () => student.cache.queries.invalidateQueries({ queryKey: SPACE_USED }),
  });
  if (bytes === 0) return null;

  return (
    <>
      <WithAction
        label={t('space.free')}
        aria-label={t('space.freeNamed', { name })}
        onPress={() => setAsking(true)}
      >
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {size}
        </Text>
      </WithAction>
      <ConfirmSheet
        isOpen={isAsking}
        title={t('space.title', { size })}
        message={t('space.message')}
        confirmLabel={t('space.confirm')}
        isBusy={freeing.isPending}
        onConfirm={freeing.mutate}
        onClose={() => setAsking(false)}
      >
        {freeing.isError && <Notice tone="wrong" message={t('common:didNotWork')} />}
      </ConfirmSheet>
    </>
  );
}

/** What the student's copies of sounds, pictures and videos take up, and the way to free it. */
export function SpaceUsed() {
  const { t } = useTranslation('offline', { keyPrefix: 'space' });
  const size = useSize();
  const bytes = useBytesUsed();
  const home = useCachedQuery(homeRead(useStudent()), { passive: true });
  if (bytes === undefined) return null;

  return (
    <>
      <Text size={15} tone="muted">
        {bytes > 0 ? t('used', { size: size(bytes) }) : t('none')}
      </Text>
      {home.data?.classes.map((joined) => (
        <ClassLook key={joined.id} of={joined}>
          <ClassSpace joined={joined} />
        </ClassLook>
      ))}
    </>
  );
}
