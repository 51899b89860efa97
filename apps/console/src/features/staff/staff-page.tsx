import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useInstitute, useQueries } from '../../platform';
import { Loaded, Page, Rows } from '../../ui';
import { Invitations } from './invitations';
import { InviteButton } from './invite';
import { TeacherRow } from './teacher-row';

export function StaffPage() {
  const { t } = useTranslation(['staff', 'common']);
  const { isOwner } = useInstitute();
  const query = useQuery(useQueries().staff.staff.queryOptions());

  return (
    <Page
      title={t('common:nav.staff')}
      subtitle={t(isOwner ? 'help' : 'helpForTeachers')}
      actions={isOwner && <InviteButton />}
    >
      <Loaded query={query}>
        {({ teachers, invitations }) => (
          <>
            <Rows label={t('teachers')}>
              {teachers.map((teacher) => (
                <TeacherRow key={teacher.id} teacher={teacher} staff={teachers} />
              ))}
            </Rows>
            {invitations.length > 0 && <Invitations invitations={invitations} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
