import { randomUUID } from 'node:crypto';
import type { Client } from '@icc/api';
import { createInstitute } from '../../apps/server/src/features/institute/create-institute';
import type { Services } from '../../apps/server/src/platform/services';
import { acceptInvitation, publishLesson } from '../people';
import type { SampleClass, SampleInstitute } from './institutes';
import { gatherMaterials, uploadDrawing, type Materials } from './materials';

async function openClass(
  teacher: Client,
  materials: Materials,
  { name, course, students, memorises }: SampleClass,
) {
  const { lessons, ...details } = course;
  const { id: courseId } = await teacher.api.courses.createCourse(details);
  const revisionIds: string[] = [];
  for (const write of lessons) {
    revisionIds.push((await publishLesson(teacher, courseId, write(materials))).revisionId);
  }
  const created = await teacher.api.classes.createClass({ courseId, name });
  return { ...created, name, teacher, courseId, revisionIds, students, memorises };
}

export type OpenClass = Awaited<ReturnType<typeof openClass>>;

/** Does what an owner does in the console, from the invitation to the class codes. */
export async function openInstitute(services: Services, institute: SampleInstitute) {
  const { name, timeZone, brand, owner } = institute;
  const link = await createInstitute(services, {
    name,
    timeZone,
    ownerEmail: owner.email,
    language: owner.language,
  });
  const teacher = await acceptInvitation(services.publicUrl, link, owner);

  const stored = await teacher.api.institute.institute();
  await teacher.api.institute.saveInstitute({
    ...stored,
    brand,
    logo: await uploadDrawing(teacher, 'logo', institute.logo),
    version: randomUUID(),
    basedOn: [stored.version],
  });

  const materials = await gatherMaterials(teacher, institute.shelf);
  const classes: OpenClass[] = [];
  for (const planned of institute.classes)
    classes.push(await openClass(teacher, materials, planned));
  return classes;
}
