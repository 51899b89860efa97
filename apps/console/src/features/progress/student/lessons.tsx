import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { Khatam, Row, Rows } from '../../../ui';
import { StandingMark, standingOf, STARS } from '../standing';
import { useColumns, type TermProps } from '../table';
import { WorkDrawer } from '../work-drawer';
import { Section, useOpened } from './section';

export function Lessons({ record, student }: TermProps) {
  const { t } = useTranslation('progress');
  const formats = useFormats();
  const lessons = useColumns(record);
  const [opened, close] = useOpened('lesson', lessons);

  return (
    <Section title={t('page.lessons')} emptiness={lessons.length === 0 && t('noLessons')}>
      <Rows label={t('page.lessons')}>
        {lessons.map(({ id, title }, at) => {
          const cell = student.cells[at] ?? null;
          const [status, score] = cell ?? (['notStarted', null] as const);
          return (
            <Row
              key={id}
              title={title}
              to={cell ? `?lesson=${id}` : undefined}
              facts={[t(`standing.${standingOf(cell)}`)]}
              leading={<Khatam variant={STARS[status]}>{at + 1}</Khatam>}
            >
              {score !== null && (
                <StandingMark standing={standingOf(cell)} score={formats.percent(score)} />
              )}
            </Row>
          );
        })}
      </Rows>
      <WorkDrawer
        classId={record.class.id}
        students={[student]}
        studentId={student.id}
        lesson={opened}
        isOpen={opened !== undefined}
        onClose={close}
      />
    </Section>
  );
}
