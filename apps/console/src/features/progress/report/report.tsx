import { directionOf, localise, totalsOf } from '@icc/domain';
import { memo } from 'react';
import { useFormats, useInstitute } from '../../../platform';
import { Cover } from '../../../ui';
import { InstituteLogo } from '../../institute/institute-logo';
import { figuresOf } from '../figures';
import {
  AttendancePart,
  HomeworkPart,
  LessonsPart,
  MemorisationPart,
  Part,
  type PartProps,
} from './parts';
import styles from './report.module.css';
import { useReportFonts } from './use-report-fonts';
import { REPORT_WORDS } from './words';

/** One student's term, for their family. It says nothing of anyone else. */
export const Report = memo(function Report({ remark, ...term }: PartProps & { remark: string }) {
  const { record, student, language } = term;
  const { course, name: className } = record.class;
  const institute = useInstitute();
  const formats = useFormats(language);
  const fonts = useReportFonts(student.displayName + remark, language);
  const words = REPORT_WORDS[language];

  return (
    <article lang={language} dir={directionOf(language)} className={styles.report} style={fonts}>
      <Cover className={styles.cover}>
        <div className={styles.institute}>
          <InstituteLogo />
          <div>
            <b>
              <bdi>{institute.name}</bdi>
            </b>
            <div>
              {words.title} · {formats.date(record.asOf)}
            </div>
          </div>
        </div>
        <h2 className={styles.name}>
          <bdi>{student.displayName}</bdi>
        </h2>
        <bdi>{localise(course.title, { language, courseLanguage: course.language })}</bdi>
        {' · '}
        <bdi>{className}</bdi>
      </Cover>

      <dl className={styles.figures}>
        {figuresOf(totalsOf(student), formats.percent, words.share).map(({ name, text }) => (
          <div key={name}>
            <dt>{words.figures[name]}</dt>
            <dd>{text}</dd>
          </div>
        ))}
      </dl>

      <MemorisationPart {...term} />
      <LessonsPart {...term} />
      <HomeworkPart {...term} />
      <AttendancePart {...term} />

      <div className={styles.closing}>
        <Part title={words.remark}>
          <p dir="auto" className={styles.remark}>
            {remark.trim()}
          </p>
        </Part>
        <div className={styles.signatures}>
          <div>
            {words.teacher} · <bdi>{formats.list(record.teachers)}</bdi>
          </div>
          <div>{words.parentOf(`\u2068${student.displayName}\u2069`)}</div>
        </div>
      </div>
    </article>
  );
});
