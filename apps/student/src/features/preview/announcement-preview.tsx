import type { PreviewScene } from '@icc/api';
import { useState } from 'react';
import { Header, Screen } from '../../ui';
import { Bubble } from '../messages/bubble';
import { useTimes } from '../messages/use-times';

type AnnouncementScene = Extract<PreviewScene, { type: 'announcement' }>;

export function AnnouncementPreview({ className, teacherName, body, voice }: AnnouncementScene) {
  const [sentAt] = useState(() => new Date().toISOString());
  const written = { teacherName, body, voice, sentAt };
  return (
    <Screen header={<Header title={className} />}>
      <Bubble
        line={{ ...written, id: '', kind: 'announcement', tag: null, opensDay: true }}
        classId=""
        times={useTimes()}
      />
    </Screen>
  );
}
