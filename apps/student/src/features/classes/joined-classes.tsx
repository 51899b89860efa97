import type { JoinedClass } from '@icc/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery, useStudent } from '../../offline';
import { ConfirmSheet, Notice, PendingState, showToast, Text, WithAction } from '../../ui';
import { useFailureMessage } from '../../ui/form';
import { ClassLook } from './class-look';
import { ClassName } from './class-name';
import { homeRead, leaveClass } from './membership';

function Membership({ joined }: { joined: JoinedClass }) {
  const { t } = useTranslation('classes', { keyPrefix: 'leave' });
  const { id, name } = joined;
  const student = useStudent();
  const describe = useFailureMessage();
  const [isAsking, setAsking] = useState(false);
  const leaving = useMutation({
    mutationFn: () => leaveClass(student, id),
    onSuccess: () => showToast(t('done', { name })),
  });

  function ask() {
    leaving.reset();
    setAsking(true);
  }

  return (
    <>
      <WithAction tone="wrong" label={t('short')} aria-label={t('named', { name })} onPress={ask}>
        <ClassLook of={joined}>
          <ClassName joined={joined} />
        </ClassLook>
      </WithAction>
      <ConfirmSheet
        destructive
        isOpen={isAsking}
        title={t('title', { name })}
        message={t('message')}
        confirmLabel={t('confirm')}
        isBusy={leaving.isPending}
        onConfirm={leaving.mutate}
        onClose={() => setAsking(false)}
      >
        {leaving.isError && <Notice tone="wrong" message={describe(leaving.error)} />}
      </ConfirmSheet>
    </>
  );
}

/** The student's classes, each with the way to leave it. */
export function JoinedClasses() {
  const { t } = useTranslation('classes');
  const home = useCachedQuery(homeRead(useStudent()));
  if (!home.data) return <PendingState read={home} />;
  if (home.data.classes.length === 0) return <Text tone="muted">{t('noClasses')}</Text>;
  return home.data.classes.map((joined) => <Membership key={joined.id} joined={joined} />);
}
