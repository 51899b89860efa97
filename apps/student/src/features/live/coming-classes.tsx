import type { LiveSession } from '@icc/api';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../device/calendar';
import type { HomeClass } from '../../offline';
import { useSettings } from '../../settings';
import { showToast, useLocalise } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { sessionsOf } from './sessions';
import { Timetable, TimetableRow } from './timetable';

const SHOWN = 3;

function ComingClass({ joined, session }: { joined: HomeClass; session: LiveSession }) {
  const { t } = useTranslation('live');
  const localise = useLocalise();
  const { serverUrl } = useSettings();
  const title = session.title || localise(joined.course.title);
  const startDate = new Date(session.startsAt);

  const add = () =>
    addToCalendar({
      id: session.id,
      title,
      notes: `${joined.institute.name}\n${joined.name}`,
      url: `${serverUrl}/classes/${joined.id}/live/${session.id}`,
      startDate,
      endDate: new Date(startDate.getTime() + session.minutes * 60_000),
    }).catch(() => showToast(t('calendarFailed'), 'wrong'));

  return <TimetableRow title={title} startsAt={session.startsAt} onAdd={() => void add()} />;
}

export function ComingClasses({ classes }: { classes: HomeClass[] }) {
  const coming = sessionsOf(classes, 'scheduled').slice(0, SHOWN);
  if (coming.length === 0) return null;

  return (
    <Timetable>
      {coming.map((next) => (
        <ClassLook key={next.session.id} of={next.joined}>
          <ComingClass {...next} />
        </ClassLook>
      ))}
    </Timetable>
  );
}
