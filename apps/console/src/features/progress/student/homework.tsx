import { localise, type HomeworkCell } from '@icc/domain';
import { Badge, Button } from '@mantine/core';
import { X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useReader } from '../../../platform';
import { Row, Rows } from '../../../ui';
import { StudentAnswers } from '../../homework/hand-ins/student-answers';
import { HandInBadges } from '../../homework/hand-ins/student-row';
import { StudentDrawer } from '../student-drawer';
import type { TermProps } from '../table';
import { Section, useOpened } from './section';

const AT_FIRST = 6;

function Standing({ cell: [status, percent, awaitsTeacher] }: { cell: NonNullable<HomeworkCell> }) {
  const { t } = useTranslation('progress');
  if (status === 'due') return <Badge color="gray">{t('handIn.due')}</Badge>;
  if (status === 'missing') {
    return (
      <Badge color="wrong" leftSection={<X size={14} />}>
        {t('handIn.missing')}
      </Badge>
    );
  }
  return <HandInBadges isLate={status === 'late'} score={{ percent, isFinal: !awaitsTeacher }} />;
}

export function Homework({ record, student }: TermProps) {
  const { t } = useTranslation(['homework', 'progress']);
  const formats = useFormats();
  const { course } = record.class;
  const reader = useReader(course.language);
  const [most, setMost] = useState(AT_FIRST);
  const newestFirst = record.homework
    .flatMap((homework, at) => {
      const cell = student.homework[at];
      return cell ? { ...homework, cell, title: localise(homework.title, reader) } : [];
    })
    .reverse();
  const handedIn = newestFirst.filter(({ cell }) => cell[0] === 'onTime' || cell[0] === 'late');
  const [opened, close] = useOpened('homework', handedIn);

  return (
    <Section
      title={t('title')}
      emptiness={newestFirst.length === 0 && t('progress:page.noHomework')}
    >
      <Rows label={t('title')}>
        {newestFirst.slice(0, most).map((homework) => (
          <Row
            key={homework.id}
            title={homework.title}
            to={handedIn.includes(homework) ? `?homework=${homework.id}` : undefined}
            facts={[t('due', { time: formats.date(homework.dueAt) })]}
            badge={<Standing cell={homework.cell} />}
          />
        ))}
      </Rows>
      {newestFirst.length > most && (
        <Button variant="subtle" onClick={() => setMost(Infinity)}>
          {t('more')}
        </Button>
      )}
      <StudentDrawer
        students={[student]}
        studentId={student.id}
        subtitle={opened?.title}
        isOpen={opened !== undefined}
        onClose={close}
      >
        {opened && <StudentAnswers homeworkId={opened.id} studentId={student.id} course={course} />}
      </StudentDrawer>
    </Section>
  );
}
