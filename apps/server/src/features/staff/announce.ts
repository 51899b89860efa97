import { teachersOfInstitute } from '../../platform/audiences';
import type { Services } from '../../platform/services';

export async function announceStaff({ db, bus }: Services, instituteId: string) {
  bus.announce(await teachersOfInstitute(db, instituteId), { topic: 'staff' });
}
