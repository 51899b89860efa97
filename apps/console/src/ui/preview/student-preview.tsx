import type { InstituteLook, PreviewScene } from '@icc/api';
import { mediaIdsIn, type Language } from '@icc/domain';
import type { Scheme } from '@icc/theme';
import { useComputedColorScheme } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../i18n';
import { useInstitute } from '../../platform';
import { useMediaLinks } from '../media/use-media-links';
import { PreviewFrame } from './preview-frame';
import styles from './student-preview.module.css';

interface StudentPreviewProps {
  scene: PreviewScene;
  courseLanguage: Language;
  /** `plain` fills its parent, which needs a height. */
  frame: 'phone' | 'plain';
  /** These three default to the console's own. */
  institute?: InstituteLook;
  language?: Language;
  scheme?: Scheme;
}

/** The real student app, showing what the console posts to it. */
export function StudentPreview({ scene, courseLanguage, frame, ...chosen }: StudentPreviewProps) {
  const own = {
    institute: useInstitute(),
    language: useLanguage(),
    scheme: useComputedColorScheme(),
  };
  const { institute = own.institute, language = own.language, scheme = own.scheme } = chosen;
  const mediaLinks = useMediaLinks(mediaIdsIn([scene, institute.logo]));
  const [attempt, setAttempt] = useState(0);
  const state = useMemo(
    () => ({ scene, institute, scheme, language, courseLanguage, mediaLinks }),
    [scene, institute, scheme, language, courseLanguage, mediaLinks],
  );

  return (
    <div className={styles[frame]}>
      <PreviewFrame key={attempt} state={state} onRetry={() => setAttempt(attempt + 1)} />
    </div>
  );
}
