import type { PreviewScene, PreviewState } from '@icc/api';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { findConsoleFrame } from '../../device/console-frame';
import { showLanguage } from '../../i18n';
import { useSettings } from '../../settings';
import { CourseLanguage, Screen, ThemeProvider } from '../../ui';
import { LinkedMedia } from '../../ui/media';
import { CourseView } from '../courses/course-view';
import { Timetable, TimetableRow } from '../live/timetable';
import { MarkedAnswers } from '../work/result/marked-answers';
import { AnnouncementPreview } from './announcement-preview';
import { HomeworkPreview } from './homework-preview';
import { LessonPreview } from './lesson-preview';

function Scene({
  scene,
  institute,
}: {
  scene: PreviewScene;
  institute: PreviewState['institute'];
}) {
  switch (scene.type) {
    case 'lesson':
      return <LessonPreview draft={scene.draft} focusId={scene.focusId} />;
    case 'homework':
      return <HomeworkPreview {...scene} />;
    case 'announcement':
      return <AnnouncementPreview {...scene} />;
    case 'session':
      return (
        <Screen>
          <Timetable>
            {scene.startsAt && <TimetableRow {...scene} startsAt={scene.startsAt} />}
          </Timetable>
        </Screen>
      );
    case 'course':
      return <CourseView {...scene} institute={institute} />;
    case 'answers':
      return (
        <Screen ground="surface" scroll={false}>
          <MarkedAnswers forTeacher items={scene.items} />
        </Screen>
      );
  }
}

/** Draws what the console posts to it. It has no session, and stores and sends nothing. */
export function PreviewScreen() {
  const { consoleOrigin } = useSettings();
  const frame = findConsoleFrame();
  const [state, setState] = useState<PreviewState>();
  useEffect(() => frame?.listen(consoleOrigin, setState), [frame, consoleOrigin]);

  const language = state?.language;
  useEffect(() => {
    if (language) void showLanguage(language);
  }, [language]);

  if (!frame) return <Redirect href="/" />;
  if (!state) return null;

  return (
    <ThemeProvider brand={state.institute.brand} scheme={state.scheme}>
      <CourseLanguage value={state.courseLanguage}>
        <LinkedMedia links={state.mediaLinks}>
          <Scene scene={state.scene} institute={state.institute} />
        </LinkedMedia>
      </CourseLanguage>
    </ThemeProvider>
  );
}
